import { pageScannerModule } from '../../../modules/page-scanner';
import type { PdfRenderer } from '../../services/capture/pdf-renderer';
import { rethrowNativeError } from './native-errors';
import { writeCaptureFile } from './write-capture-file';

export const platformPdfRenderer: PdfRenderer = {
  countPages: (uri) => pageScannerModule.countPdfPages(uri).catch(rethrowNativeError),
  renderPage: (uri, pageIndex, longSide) =>
    writeCaptureFile('jpg', (file) => pageScannerModule.renderPdfPage(uri, pageIndex, longSide, file.uri)),
};
