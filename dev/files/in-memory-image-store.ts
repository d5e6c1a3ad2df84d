import type { ImageStore } from '../../src/services/image-store';
import type { InMemoryFileSystem } from './in-memory-file-system';

export interface InMemoryImageStore extends ImageStore {
  listFileNames(): string[];
}

/** Each image is its own thumbnail. */
export function createInMemoryImageStore(fileSystem: InMemoryFileSystem): InMemoryImageStore {
  const uriByFileName = new Map<string, string>();
  const getImageUri = (fileName: string) => uriByFileName.get(fileName) ?? `missing:${fileName}`;
  const readBytes = (fileName: string) => fileSystem.readFile(getImageUri(fileName));
  const listFileNames = () => [...uriByFileName.keys()];

  async function writeImage(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const uri = fileSystem.addFile(fileName, bytes);
    fileSystem.deleteFile(getImageUri(fileName));
    uriByFileName.set(fileName, uri);
  }

  return {
    addImage: async (fileName, sourceUri) => writeImage(fileName, fileSystem.readFile(sourceUri)),
    writeImage,
    readImage: async (fileName) => readBytes(fileName),
    hasImage: (fileName) => uriByFileName.has(fileName),
    getImageUri,
    getThumbnailUri: getImageUri,
    deleteImage(fileName) {
      fileSystem.deleteFile(getImageUri(fileName));
      uriByFileName.delete(fileName);
    },
    listFileNames,
    listEarlierFileNames: async () => listFileNames(),
  };
}
