import { fromByteArray as encodeBase64 } from 'base64-js';

import { UNSUPPORTED_ANALYZER } from '../../src/services/paid/analyzer';
import type { PdfPrinter } from '../../src/services/paid/pdf-printer';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { createFakePurchases } from './fake-purchases';

const SAMPLE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 93>> stream
BT /F 12 Tf 40 780 Td (The preview cannot print. It opens the export in a browser tab.) Tj ET
endstream endobj
trailer <</Root 1 0 R>>`;

/** A page cannot print to a file, so the HTML opens in a tab and the file holds `SAMPLE_PDF`. */
function createPreviewPdfPrinter(fileSystem: InMemoryFileSystem): PdfPrinter {
  return {
    loadFonts: async () => [],
    encodeImage: async ({ uri }) => encodeBase64(fileSystem.readFile(uri)),
    async printHtml(html) {
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })), 'export');
      return new TextEncoder().encode(SAMPLE_PDF);
    },
  };
}

export function createDevPaidServices({ fileSystem }: { fileSystem: InMemoryFileSystem }) {
  const copyText = (text: string) => navigator.clipboard.writeText(text);
  return {
    purchases: createFakePurchases(),
    analyzer: UNSUPPORTED_ANALYZER,
    pdfPrinter: createPreviewPdfPrinter(fileSystem),
    textSharing: { copyText, shareText: copyText },
  };
}
