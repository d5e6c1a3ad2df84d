import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import { createFakePurchases } from '../../../dev/paid/fake-purchases';
import { createFakeAnalyzer } from './fake-analyzer';
import { createFakePdfPrinter } from './fake-pdf-printer';
import { createFakeTextSharing } from './fake-text-sharing';

export function createFakePaidServices({ fileSystem }: { fileSystem: InMemoryFileSystem }) {
  return {
    purchases: createFakePurchases(),
    analyzer: createFakeAnalyzer(),
    pdfPrinter: createFakePdfPrinter(fileSystem),
    textSharing: createFakeTextSharing(),
  };
}
