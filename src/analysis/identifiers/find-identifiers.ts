import { findMatches, getMatchRange, type TextRange } from '../text/text-range';

/**
 * `inv-2027/0042`, `1.12345678`, `784 1990 1234567 6`; a word that only touches a number, as in `no.42`, is
 * left out
 */
const IDENTIFIER = /\d+(?: ?- ?\d+| \d+)+(?![\w/-]|[.:,]\d)|[a-z\d]+(?:(?:[/_-]|(?<=\d)\.(?=\d))[a-z\d]+)*/g;
const MIN_IDENTIFIER_LENGTH = 3;

/** Returns the numbers and codes in `foldedText`. */
export function findIdentifiers(foldedText: string): TextRange[] {
  if (!/\d/.test(foldedText)) return [];
  return findMatches(foldedText, IDENTIFIER)
    .filter(
      ({ 0: text, index }) =>
        text.length >= MIN_IDENTIFIER_LENGTH && /\d/.test(text) && foldedText[index - 2] !== '•',
    )
    .map(getMatchRange);
}
