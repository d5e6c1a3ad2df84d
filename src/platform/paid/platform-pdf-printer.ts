import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import { PDF_PAGE, type PdfPrinter } from '../../services/paid/pdf-printer';
import { saveManipulatedImage } from '../files/save-manipulated-image';

const FONTS = [
  { family: 'Inter', weight: 400, assetId: Inter_400Regular },
  { family: 'Inter', weight: 600, assetId: Inter_600SemiBold },
  { family: 'Vazirmatn', weight: 400, assetId: Vazirmatn_400Regular },
  { family: 'Vazirmatn', weight: 600, assetId: Vazirmatn_600SemiBold },
] as const;

/** About 180 dpi on the page. Android's WebView loads at most 15 MB of HTML, which 20 full-size scans exceed. */
const MAX_IMAGE_SIDE = 1600;
const IMAGE_QUALITY = 0.65;

async function readAssetBase64(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}

async function readAndDeleteFile<Content>(
  uri: string,
  read: (file: File) => Promise<Content>,
): Promise<Content> {
  const file = new File(uri);
  try {
    return await read(file);
  } finally {
    file.delete();
  }
}

export const platformPdfPrinter: PdfPrinter = {
  loadFonts: () =>
    Promise.all(
      FONTS.map(async ({ assetId, ...font }) => ({ ...font, base64: await readAssetBase64(assetId) })),
    ),

  async encodeImage({ uri, width, height }) {
    const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
    const context = ImageManipulator.manipulate(uri).resize({ width: Math.round(width * scale) });
    const savedImage = await saveManipulatedImage(context, IMAGE_QUALITY);
    return readAndDeleteFile(savedImage.uri, (file) => file.base64());
  },

  async printHtml(html) {
    const { width, height, margin } = PDF_PAGE;
    // Only iOS reads `margins`. Android reads the @page rule of `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return readAndDeleteFile(uri, (file) => file.bytes());
  },
};
