import type { Analyzer } from './analyzer';
import type { PdfPrinter } from './pdf-printer';
import type { Purchases } from './purchases';
import type { TextSharing } from './text-sharing';

export interface PaidServices {
  purchases: Purchases;
  analyzer: Analyzer;
  pdfPrinter: PdfPrinter;
  textSharing: TextSharing;
}
