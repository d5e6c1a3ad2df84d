import { getHeight, getWidth } from '../image/box';
import type { Glyph, TextStyle } from './find-glyphs';
import { type GlyphGroup, isLetter } from './group-glyphs';

const MAX_SHORT_LINE_LETTER_COUNT = 2;
// Fractions of the page's text style.
const MIN_SHORT_LINE_CONTRAST = 0.7;
const MIN_SHORT_LINE_HEIGHT = 0.65;
const MIN_BAR_HEIGHT = 1.3;

const MIN_BAR_ASPECT_RATIO = 2;
const MIN_BAR_DENSITY = 0.6;
const MAX_BAR_FRACTION = 0.7;

function isBar(glyph: Glyph, style: TextStyle): boolean {
  const [width, height] = [getWidth(glyph), getHeight(glyph)];
  return (
    height >= Math.max(MIN_BAR_ASPECT_RATIO * width, MIN_BAR_HEIGHT * style.height) &&
    glyph.area >= MIN_BAR_DENSITY * width * height
  );
}

/** Returns whether `line` is a barcode, a wood grain or a few faint specks. */
export function isNoise(line: GlyphGroup, style: TextStyle): boolean {
  const letters = line.glyphs.filter((glyph) => isLetter(glyph, style));
  if (letters.filter((letter) => isBar(letter, style)).length > MAX_BAR_FRACTION * letters.length)
    return true;
  if (letters.length > MAX_SHORT_LINE_LETTER_COUNT) return false;
  return (
    line.letterHeight < MIN_SHORT_LINE_HEIGHT * style.height ||
    letters.every((letter) => letter.contrast < MIN_SHORT_LINE_CONTRAST * style.contrast)
  );
}
