import type { GrayImage } from '../../services/recognition/gray-image';
import type { Checkpoint } from '../checkpoint';
import { chainLetters } from './chain-letters';
import { estimateSlope } from './estimate-slope';
import { estimateTextStyle, findGlyphs, type Glyph, type TextStyle } from './find-glyphs';
import { isLetter } from './group-glyphs';

/** The letters of a word are nearer to each other than this many letter heights, and lines are not. */
const MAX_LETTER_GAP = 0.4;
const MIN_WORD_LENGTH = 3;
/** About 14 degrees. */
const MAX_SLOPE = 0.25;
const MIN_SLOPE_GAIN = 1.02;

export interface TextGeometry {
  style: TextStyle;
  /** The clockwise tilt of the lines. */
  skewDegrees: number;
  /** The number of letters that form words. */
  letterCount: number;
  /** True when most words run vertically. `style` and `skewDegrees` describe only horizontal words. */
  isVertical: boolean;
}

function listWordLetters(glyphs: Glyph[]): Glyph[] {
  const style = estimateTextStyle(glyphs);
  const letters = glyphs.filter((glyph) => isLetter(glyph, style));
  return chainLetters(letters, MAX_LETTER_GAP)
    .filter((chain) => chain.length >= MIN_WORD_LENGTH)
    .flat();
}

function transposeBox(glyph: Glyph): Glyph {
  return { ...glyph, left: glyph.top, right: glyph.bottom, top: glyph.left, bottom: glyph.right };
}

/** Measures the dark text of `image`. */
export async function measureTextGeometry(image: GrayImage, checkpoint: Checkpoint): Promise<TextGeometry> {
  const glyphs = await findGlyphs(image, checkpoint);
  await checkpoint();
  const letters = listWordLetters(glyphs);
  const verticalLetterCount = listWordLetters(glyphs.map(transposeBox)).length;
  return {
    style: estimateTextStyle(letters),
    skewDegrees: (Math.atan(estimateSlope(letters, MAX_SLOPE, MIN_SLOPE_GAIN)) * 180) / Math.PI,
    letterCount: Math.max(letters.length, verticalLetterCount),
    isVertical: verticalLetterCount > letters.length,
  };
}
