import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { PdfPrinter } from '../../../src/services/paid/pdf-printer';

/** The bytes of each "PDF" are its HTML, so that a test can read what would be printed. */
export function createFakePdfPrinter(fileSystem: InMemoryFileSystem): PdfPrinter {
  return {
    loadFonts: async () => [],
    encodeImage: async ({ uri }) => Buffer.from(fileSystem.readFile(uri)).toString('base64'),
    printHtml: async (html) => new TextEncoder().encode(html),
  };
}
