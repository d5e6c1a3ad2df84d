import { findMatches, getMatchRange, type TextRange } from '../text/text-range';

/**
 * `inv-2027/0042`, `1.12345678`, `784 1990 1234567 6`; a word that only touches a number, as in `no.42`, is
 * left out
 */
const IDENTIFIER = /\d+(?: ?- ?\d+| \d+)+(?![\w/-]|[.:,]\d)|[a-z\d]+(?:(?:[/_-]|(?<=\d)\.(?=\d))[a-z\d]+)*/g;
const MIN_IDENTIFIER_LENGTH = 3;
/** More digits in a row than a house number, a year or a price has. */
export const LONG_CODE = /\d{6}/;
/** `11.50` */
const PRICE_CELL = /^\d+\.\d{2,3}$/;
/** What precedes the `644` of `49,644,000` */
const PREVIOUS_PRICE_GROUP = /^\d[,٬،]$/;

/** Returns the numbers and codes in `foldedText`. */
export function findIdentifiers(foldedText: string): TextRange[] {
  if (!/\d/.test(foldedText) || PRICE_CELL.test(foldedText)) return [];
  return findMatches(foldedText, IDENTIFIER)
    .filter(
      ({ 0: text, index }) =>
        text.length >= MIN_IDENTIFIER_LENGTH &&
        /\d/.test(text) &&
        foldedText[index - 2] !== '•' &&
        !PREVIOUS_PRICE_GROUP.test(foldedText.slice(index - 2, index)),
    )
    .map(getMatchRange);
}
