import type { InMemoryFileSystem } from '../../dev/files/in-memory-file-system';
import type { FileDialogs } from '../../src/services/files';

interface FakeFileDialogs extends FileDialogs {
  sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }[];
  /** The content of the file that the user picks, or null when the user cancels. */
  pickedBytes: Uint8Array<ArrayBuffer> | null;
}

export function createFakeFileDialogs(fileSystem: InMemoryFileSystem): FakeFileDialogs {
  const dialogs: FakeFileDialogs = {
    sharedFiles: [],
    pickedBytes: null,
    async shareFile(uri, mimeType) {
      dialogs.sharedFiles.push({
        fileName: fileSystem.getFileName(uri),
        mimeType,
        bytes: fileSystem.readFile(uri),
      });
      fileSystem.deleteFile(uri);
    },
    pickFile: async () => dialogs.pickedBytes && fileSystem.addFile('picked-file', dialogs.pickedBytes),
  };
  return dialogs;
}
