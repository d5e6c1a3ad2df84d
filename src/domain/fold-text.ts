import { toAsciiDigits } from './digits';

const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
/** Combining marks, format characters (bidirectional controls, ZWNJ) and tatweel. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640]/gu;

const LETTER_FOLDS: Record<string, string> = { ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه', ە: 'ه', ھ: 'ه', ٱ: 'ا' };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/**
 * Returns the copy of `text` that is used for matching, never for display: lower case, ASCII digits, no
 * diacritics or invisible characters, and one form of each letter that Arabic and Persian write differently.
 * Each character folds independently of its neighbours.
 */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII_TEXT.test(text)) return text.toLowerCase();
  // NFKD resolves presentation forms and splits hamza and madda from their base letters.
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}
