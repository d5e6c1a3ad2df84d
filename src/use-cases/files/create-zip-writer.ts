import { Zip, ZipPassThrough } from 'fflate';

import type { WriteBytes } from './write-temporary-file';

/** fflate writes no ZIP64 records, so a larger archive would be corrupt. */
const MAX_BYTE_COUNT = 2 ** 32 - 1;

interface ZipWriter {
  addFile(fileName: string, bytes: Uint8Array): void;
  /** Writes the central directory. */
  end(): void;
}

/** Streams a ZIP archive to `writeBytes`. Entries are stored without compression, which suits JPEG and PDF. */
export function createZipWriter(writeBytes: WriteBytes): ZipWriter {
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`byteCount must be at most ${MAX_BYTE_COUNT}, got ${byteCount}`);
    }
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
