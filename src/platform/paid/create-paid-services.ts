import { documentAnalyzerModule } from '../../../modules/document-analyzer';
import { UNSUPPORTED_ANALYZER } from '../../services/paid/analyzer';
import type { PaidServices } from '../../services/paid/paid-services';
import { platformPdfPrinter } from './platform-pdf-printer';
import { platformPurchases } from './platform-purchases';
import { platformTextSharing } from './platform-text-sharing';

export function createPlatformPaidServices(): PaidServices {
  return {
    purchases: platformPurchases,
    analyzer: documentAnalyzerModule ?? UNSUPPORTED_ANALYZER,
    pdfPrinter: platformPdfPrinter,
    textSharing: platformTextSharing,
  };
}
