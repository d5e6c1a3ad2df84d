import { ANY_DIGIT, ARABIC_LETTER, countCharacters, LATIN_LETTER } from '../character-classes';
import type { Span } from '../image/box';
import { sumBy } from '../statistics';

/** Text in the wrong script or orientation rarely yields a word of this confidence and length. */
const MIN_LEGIBLE_CONFIDENCE = 0.75;
const MIN_LEGIBLE_LETTER_COUNT = 3;
const MIN_PLAUSIBLE_CONFIDENCE = 0.55;
/** "And", and the mark of the Gregorian era. */
const ONE_LETTER_WORDS = ['و', 'م'];

/** A word with its position in a segment's image. */
export interface Word extends Span {
  text: string;
  confidence: number;
  hasUnverifiedDigits?: boolean;
}

export function isArabicWord({ text }: Word): boolean {
  // A lone alef is no word but the digit 1.
  return ARABIC_LETTER.test(text) && !ANY_DIGIT.test(text) && text !== 'ا';
}

/** Returns whether `word` shows that its model suits the text. */
export function isLegible({ text, confidence }: Word): boolean {
  const letterCount = countCharacters(text, LATIN_LETTER) + countCharacters(text, ARABIC_LETTER);
  return (
    confidence >= MIN_LEGIBLE_CONFIDENCE && letterCount >= MIN_LEGIBLE_LETTER_COUNT && !ANY_DIGIT.test(text)
  );
}

/** Returns the mean confidence of the characters of `words`, or 0 when there is none. */
export function getMeanConfidence(words: Word[]): number {
  const characterCount = sumBy(words, (word) => word.text.length);
  return characterCount === 0
    ? 0
    : sumBy(words, (word) => word.confidence * word.text.length) / characterCount;
}

/** Returns whether `word` explains its glyphs. A poor word or a stray letter is often a misread digit. */
export function isPlausibleWord({ text, confidence }: Word): boolean {
  return confidence >= MIN_PLAUSIBLE_CONFIDENCE && (text.length > 1 || ONE_LETTER_WORDS.includes(text));
}
