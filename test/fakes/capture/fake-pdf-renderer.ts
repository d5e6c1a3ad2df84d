import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import { CaptureError } from '../../../src/domain/capture/capture-problem';
import type { PdfRenderer } from '../../../src/services/capture/pdf-renderer';
import { type FakePdf, parseFakeFile, writeFakeImage } from './fake-image';

export function createFakePdfRenderer(fileSystem: InMemoryFileSystem): PdfRenderer {
  return {
    async countPages(uri) {
      const { pageCount, isLocked } = parseFakeFile<FakePdf>(fileSystem.readFile(uri), 'damaged_pdf');
      if (isLocked) throw new CaptureError('locked_pdf');
      return pageCount;
    },
    renderPage: async (_uri, pageIndex, longSide) =>
      writeFakeImage(fileSystem, { name: `PDF page ${pageIndex + 1}`, height: longSide }),
  };
}
