import { Zip, ZipPassThrough } from 'fflate';

import type { WriteBytes } from './write-temporary-file';

export interface ZipWriter {
  addFile(fileName: string, bytes: Uint8Array): void;
  /** Writes the central directory. */
  end(): void;
}

/** Streams a ZIP archive to `writeBytes`. Entries are stored without compression, which suits JPEG and PDF. */
export function createZipWriter(writeBytes: WriteBytes): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });
  return {
    addFile(fileName, bytes) {
      const entry = new ZipPassThrough(fileName);
      zip.add(entry);
      entry.push(bytes, true);
    },
    end: () => zip.end(),
  };
}
