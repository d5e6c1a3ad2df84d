import type { GrayImage } from '../../services/recognition/gray-image';
import type { Span } from '../image/box';
import { cropColumns } from '../image/edit-image';
import { classifyFrames } from './classify-frames';
import { ARABIC_WORD, LATIN_WORD } from './frame-classes';

/** A few letters are enough. In line heights. */
const MAX_SAMPLE_WIDTH = 2.5;
const MIN_FRAME_FRACTION = 0.45;

/** Returns the script of the letters at the right end of `span`, or null when the digit model sees no word. */
export function detectScript(image: GrayImage, span: Span): 'arabic' | 'latin' | null {
  const left = Math.max(span.left, span.right - Math.round(MAX_SAMPLE_WIDTH * image.height));
  const frames = classifyFrames(cropColumns(image, { left, right: span.right }));
  const isDominant = (wordClass: string) =>
    frames.filter(({ label }) => label === wordClass).length > MIN_FRAME_FRACTION * frames.length;
  if (isDominant(ARABIC_WORD)) return 'arabic';
  return isDominant(LATIN_WORD) ? 'latin' : null;
}
