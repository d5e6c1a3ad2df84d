import type { ImageFile } from '../image-store';

export const PDF_MIME_TYPE = 'application/pdf';

/** Both methods reject with the CaptureError `locked_pdf` or `damaged_pdf` when the file cannot be opened. */
export interface PdfRenderer {
  countPages(uri: string): Promise<number>;
  /** Returns a temporary JPEG whose long side is `longSide` pixels. */
  renderPage(uri: string, pageIndex: number, longSide: number): Promise<ImageFile>;
}
