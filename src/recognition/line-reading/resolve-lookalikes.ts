import { getQuantile } from '../statistics';

const LOOKALIKE_LETTERS = 'OIZSB';
const LOOKALIKE_DIGITS = '01258';
const UNMISTAKABLE_LETTER = /[AC-HJ-NPRT-Y]/;
const UNMISTAKABLE_DIGIT = /[34679]/;
/** A smaller difference in pixels is within the error of measuring a glyph. */
const MIN_HEIGHT_DIFFERENCE = 2;

/**
 * Decides between O and 0, Z and 2 and the like by the `heights` of the characters of `text`. In OCR-B, the font
 * of machine-readable zones, digits are taller than letters. Returns `text` unchanged for any other font.
 */
export function resolveLookalikes(text: string, heights: number[]): string {
  const getMedianHeight = (characterClass: RegExp) =>
    getQuantile(
      heights.filter((_, index) => characterClass.test(text.charAt(index))),
      0.5,
    );
  const letterHeight = getMedianHeight(UNMISTAKABLE_LETTER);
  const digitHeight = getMedianHeight(UNMISTAKABLE_DIGIT);
  if (letterHeight === 0 || digitHeight - letterHeight < MIN_HEIGHT_DIFFERENCE) return text;

  return heights
    .map((height, index) => {
      const character = text.charAt(index);
      if (height <= letterHeight) return LOOKALIKE_LETTERS[LOOKALIKE_DIGITS.indexOf(character)] ?? character;
      if (height >= digitHeight) return LOOKALIKE_DIGITS[LOOKALIKE_LETTERS.indexOf(character)] ?? character;
      return character;
    })
    .join('');
}
