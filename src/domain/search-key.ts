/**
 * A text matches a search term when the text's search key contains the term. A Latin term matches at the start of
 * a word, so "Ali" does not find "Nationality". Digits and Arabic script match anywhere, because people search for
 * the end of a number, and because Arabic and Persian attach prefixes and space compound words inconsistently.
 */
import { foldText } from './fold-text';

const HYPHENS = /\p{Pd}/gu;
const HYPHENATED_LATIN_WORD = /[a-z]\p{Pd}[a-z]/u;
const WORD_SEPARATORS = /[\s\p{Cc}]+/u;
/** A Latin word, or characters that keys omit: spaces, hyphens, commas and thousands separators. */
const LATIN_WORD_OR_SEPARATORS = /([a-z])([a-z]*)|[\s\p{Cc}\p{Pd},،٬]+/gu;

/** Separates the alternative forms of one text within a key. No term contains it. */
export const KEY_FORM_SEPARATOR = '\t';

/** The 28 letters that remain of the Arabic alphabet after folding. */
const ARABIC_ALPHABET = 'ابتثجحخدذرزسشصضطظعغفقكلمنهوي';
const ARABIC_LETTER = new RegExp(`[${ARABIC_ALPHABET}]`, 'g');

/**
 * Returns the control character that stands for `letter` in a key, because SQLite finds a one-byte character
 * several times faster. The codes 9 and 10 are skipped: tab and line feed are separators.
 */
function encodeArabicLetter(letter: string): string {
  const code = ARABIC_ALPHABET.indexOf(letter) + 1;
  return String.fromCharCode(code < 9 ? code : code + 2);
}

/** In the result, a capital letter marks the start of a Latin word: `id no. 784-1990` becomes `IdNo.7841990`. */
function compactText(foldedText: string): string {
  return foldedText
    .replace(LATIN_WORD_OR_SEPARATORS, (_match, initial?: string, remainder?: string) =>
      initial ? `${initial.toUpperCase()}${remainder}` : '',
    )
    .replace(ARABIC_LETTER, encodeArabicLetter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”«»]/g, '"')
    .replace(/٫/g, '.')
    .replace(/٪/g, '%');
}

export function createSearchKey(text: string): string {
  const foldedText = foldText(text);
  // `POL-MTR-26` must match both "mtr" and "polmtr26".
  const forms = HYPHENATED_LATIN_WORD.test(foldedText)
    ? [foldedText, foldedText.replace(HYPHENS, '')]
    : [foldedText];
  return forms.map(compactText).join(KEY_FORM_SEPARATOR);
}

/** Returns the distinct terms of `searchText`. A hyphen separates words, except within a number or code. */
export function parseSearchTerms(searchText: string): string[] {
  const words = foldText(searchText)
    .split(WORD_SEPARATORS)
    .flatMap((word) => (/\d/.test(word) ? word.replace(HYPHENS, '') : word.split(HYPHENS)));
  return [...new Set(words.map(compactText))].filter((term) => term !== '');
}
