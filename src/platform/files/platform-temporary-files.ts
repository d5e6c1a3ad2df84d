import { applicationId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { pageScannerModule } from '../../../modules/page-scanner';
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

/** The subdirectories of `getPickerDirectoryUri`. */
const PICKER_DIRECTORY_NAMES = [
  // The iOS document picker
  `${String(applicationId)}-Inbox`,
  // The iOS photo picker
  'react-native-image-crop-picker',
  // The Android photo picker
  'temp',
];

function deleteDirectories(parent: Directory | string, directoryNames: readonly string[]): void {
  for (const directoryName of directoryNames) {
    const directory = new Directory(parent, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const platformTemporaryFiles: TemporaryFiles = {
  createFile(fileName) {
    const file = new File(Paths.cache, OWN_DIRECTORY_NAME, randomUUID(), fileName);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return { uri: file.uri, writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  getByteCount: (uri) => new File(uri).size,

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteStaleFiles() {
    deleteDirectories(Paths.cache, TEMPORARY_DIRECTORY_NAMES);
    const pickerDirectoryUri = pageScannerModule.getPickerDirectoryUri();
    if (pickerDirectoryUri !== null) deleteDirectories(pickerDirectoryUri, PICKER_DIRECTORY_NAMES);
  },
};
