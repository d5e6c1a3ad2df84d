export const LATIN_LETTER = /[a-z]/i;
export const ARABIC_LETTER = /[\u0621-\u064a\u0671-\u06d3]/;
/** An Arabic-Indic or Persian digit. */
export const ARABIC_DIGIT = /[٠-٩۰-۹]/;
export const ASCII_DIGIT = /\d/;
export const ANY_DIGIT = /[\d٠-٩۰-۹]/;

export function countCharacters(text: string, characterClass: RegExp): number {
  return [...text].filter((character) => characterClass.test(character)).length;
}

export function hasArabicScript(text: string): boolean {
  return ARABIC_LETTER.test(text) || ARABIC_DIGIT.test(text);
}
