import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../../services/files';

export const OWN_DIRECTORY_NAME = 'Temporary';

/** The subdirectories of the cache directory that can hold a document's content. */
const TEMPORARY_DIRECTORY_NAMES = [
  OWN_DIRECTORY_NAME,
  'Camera',
  'CloudDownloads',
  'DocumentPicker',
  'ImageManipulator',
  'Print',
  'react-native-image-crop-picker',
];

export const platformTemporaryFiles: TemporaryFiles = {
  createFile(fileName) {
    const file = new File(Paths.cache, OWN_DIRECTORY_NAME, randomUUID(), fileName);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return { uri: file.uri, writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  openFile(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      readBytes: (maxByteCount) => handle.readBytes(maxByteCount),
      close: () => handle.close(),
    };
  },

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteStaleFiles() {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
