export type Script = 'latin' | 'arabic';

const ARABIC_LETTERS = /[\u0621-\u064a\u066e-\u06d3\ufb50-\ufdfb\ufe70-\ufefc]/g;
const LATIN_LETTERS = /[a-z]/gi;

export function countLetters(text: string, script: Script): number {
  return text.match(script === 'arabic' ? ARABIC_LETTERS : LATIN_LETTERS)?.length ?? 0;
}

/** Returns the script of most letters in `text`. Text without letters counts as Latin. */
export function detectScript(text: string): Script {
  const arabicLetterCount = countLetters(text, 'arabic');
  return arabicLetterCount > 0 && arabicLetterCount >= countLetters(text, 'latin') ? 'arabic' : 'latin';
}
