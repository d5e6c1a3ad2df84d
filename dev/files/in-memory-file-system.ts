/** File contents by URI, shared by the stand-ins of one app. */
export interface InMemoryFileSystem {
  /** Stores `bytes` and returns the new file's URI, which an image view of the preview can load. */
  addFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): string;
  appendBytes(uri: string, bytes: Uint8Array): void;
  readFile(uri: string): Uint8Array<ArrayBuffer>;
  getFileName(uri: string): string;
  deleteFile(uri: string): void;
  listUris(): string[];
  /** Makes every write fail as on a full disk, once `writeCount` more writes have succeeded. */
  limitWrites(writeCount: number): void;
}

export function createInMemoryFileSystem(
  createUri: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => string,
): InMemoryFileSystem {
  const files = new Map<string, { fileName: string; chunks: Uint8Array[] }>();
  let remainingWriteCount = Infinity;

  function getFile(uri: string) {
    const file = files.get(uri);
    if (!file) throw new Error(`No file exists at uri ${uri}`);
    return file;
  }

  function countWrite(): void {
    if (remainingWriteCount <= 0) throw new Error('write failed: ENOSPC (No space left on device)');
    remainingWriteCount -= 1;
  }

  return {
    addFile(fileName, bytes) {
      countWrite();
      const uri = createUri(fileName, bytes);
      files.set(uri, { fileName, chunks: [bytes] });
      return uri;
    },
    appendBytes(uri, bytes) {
      countWrite();
      getFile(uri).chunks.push(bytes.slice());
    },
    readFile(uri) {
      const { chunks } = getFile(uri);
      const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
    getFileName: (uri) => getFile(uri).fileName,
    deleteFile(uri) {
      files.delete(uri);
    },
    listUris: () => [...files.keys()],
    limitWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
