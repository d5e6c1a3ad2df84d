import type { ImageFile } from '../image-store';

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 40 } as const;

export interface EmbeddedFont {
  family: 'Inter' | 'Vazirmatn';
  weight: 400 | 600;
  /** A TrueType file. */
  base64: string;
}

/** The system's HTML renderer. It cannot read the app's files, so the HTML must embed its fonts and images. */
export interface PdfPrinter {
  loadFonts(): Promise<EmbeddedFont[]>;
  /** Returns `image` as a Base64 JPEG, reduced to the resolution that a printed page needs. */
  encodeImage(image: ImageFile): Promise<string>;
  /** Returns the bytes of a PDF with pages of the size `PDF_PAGE`. Leaves no file. */
  printHtml(html: string): Promise<Uint8Array>;
}
