import type { Script } from './script';

/** Offsets into folded text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Word extends TextRange {
  /** The form in which words are compared. */
  key: string;
  script: Script;
}

/** The letters of folded text, as the content of a character class. */
export const LETTERS = 'a-z\\u0621-\\u064a\\u066e-\\u06d3';

/** `expiry`, `t0tal` (a digit read for a letter), `تاريخ`, `#` */
const WORD = /[a-z]+(?:[015][a-z]+)?|[\u0621-\u064a\u066e-\u06d3]+|#/g;

/** Removes the Arabic article, also where a lam-alef ligature was decoded in the wrong order. */
function getArabicWordKey(word: string): string {
  const key = word.replaceAll('لا', 'ال').replaceAll('ال', '').replaceAll('ء', '');
  return key.length < 2 ? word : key;
}

export function splitWords(foldedText: string): Word[] {
  return [...foldedText.matchAll(WORD)].map(({ 0: word, index }) => {
    const script = word < '\u0621' ? 'latin' : 'arabic';
    return {
      start: index,
      end: index + word.length,
      key: script === 'latin' ? word : getArabicWordKey(word),
      script,
    };
  });
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function rangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}
