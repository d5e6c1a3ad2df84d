import { loadAsync as loadFonts } from 'expo-font';

import type { RecognizedLine } from '../../src/domain/recognized-line';
import { FONT_ASSETS } from '../../src/ui/theme/fonts';
import { getFontStyle, hasArabicScript } from '../../src/ui/theme/get-font-style';
import type { FontWeight } from '../../src/ui/theme/tokens';
import type { SampleDocument } from './sample-documents';

const PAGE_SIZES = { sheet: { width: 1200, height: 1560 }, card: { width: 1200, height: 760 } };
const MARGIN = 70;
const VALUE_COLUMN_X = 430;

export interface RenderedSample {
  jpegBytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
  /** The text that was drawn, as a faultless recognizer would return it. */
  lines: RecognizedLine[];
}

export async function renderSample(sample: SampleDocument): Promise<RenderedSample> {
  await loadFonts(FONT_ASSETS);
  // expo-font resolves as soon as a face is declared by an earlier call, but a canvas needs it downloaded.
  await Promise.all(Array.from(document.fonts, (fontFace) => fontFace.load()));
  const { width, height } = PAGE_SIZES[sample.shape];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const lines: RecognizedLine[] = [];

  /** `startX` is measured from the side on which the sample's lines start. Null aligns to the other side. */
  const drawText = (text: string, startX: number | null, y: number, fontSize: number, weight: FontWeight) => {
    context.font = `${fontSize}px ${getFontStyle(text, 'body', weight).fontFamily}`;
    context.direction = hasArabicScript(text) ? 'rtl' : 'ltr';
    const textWidth = context.measureText(text).width;
    const offset = startX ?? width - MARGIN - textWidth;
    const x = sample.direction === 'rtl' ? width - offset - textWidth : offset;
    context.fillText(text, x, y + fontSize * 0.86);
    const boundingBox = { x: x / width, y: y / height, width: textWidth / width, height: fontSize / height };
    lines.push({ text, confidence: 1, boundingBox });
  };

  const isCard = sample.shape === 'card';
  context.textAlign = 'left';
  context.fillStyle = isCard ? `color-mix(in srgb, ${sample.color} 16%, white)` : 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = sample.color;
  context.fillRect(0, 0, width, isCard ? 28 : 56);

  let y = isCard ? 80 : 150;
  for (const [index, heading] of sample.headings.entries()) {
    drawText(heading, MARGIN, y, index === 0 ? 50 : 40, 'bold');
    y += 76;
  }
  context.fillStyle = '#1B1F1E';
  y += isCard ? 40 : 70;
  for (const [label, value, translatedLabel] of sample.rows) {
    drawText(label, MARGIN, y, 32, 'regular');
    drawText(value, VALUE_COLUMN_X, y, 34, 'semibold');
    if (translatedLabel) drawText(translatedLabel, null, y, 32, 'regular');
    y += isCard ? 88 : 110;
  }
  for (const footnote of sample.footnotes ?? []) {
    y += 70;
    drawText(footnote, MARGIN, y, 30, 'regular');
  }

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { jpegBytes: new Uint8Array(await jpeg.arrayBuffer()), width, height, lines };
}
