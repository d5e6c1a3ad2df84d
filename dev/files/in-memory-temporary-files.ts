import type { TemporaryFiles } from '../../src/services/files';
import type { InMemoryFileSystem } from './in-memory-file-system';
import type { InMemoryImageStore } from './in-memory-image-store';

/** Every file of `fileSystem` that is not in `imageStore` is temporary. */
export function createInMemoryTemporaryFiles(
  fileSystem: InMemoryFileSystem,
  imageStore: InMemoryImageStore,
): TemporaryFiles & { listUris(): string[] } {
  function listUris(): string[] {
    const imageUris = new Set(imageStore.listFileNames().map((fileName) => imageStore.getImageUri(fileName)));
    return fileSystem.listUris().filter((uri) => !imageUris.has(uri));
  }

  return {
    listUris,
    createFile(fileName) {
      const uri = fileSystem.addFile(fileName, new Uint8Array());
      return { uri, writeBytes: (bytes) => fileSystem.appendBytes(uri, bytes), close: () => undefined };
    },
    getByteCount: (uri) => fileSystem.readFile(uri).length,
    deleteFile: (uri) => fileSystem.deleteFile(uri),
    deleteStaleFiles() {
      for (const uri of listUris()) fileSystem.deleteFile(uri);
    },
  };
}
