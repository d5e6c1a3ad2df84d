import type { Script } from './script';
import { findMatches, type TextRange } from './text-range';

export interface Word extends TextRange {
  /** The form in which words are compared. */
  key: string;
  /** `key` with one letter for each group of similar letters. */
  shape: string;
  script: Script;
  /** True when a number, a colon or a table rule separates the word from the one before it. */
  followsBreak: boolean;
}

/** The letters of folded text, as the content of a character class. */
export const LETTERS = 'a-z\\u0621-\\u064a\\u066e-\\u06d3';

/** `expiry`, `t0tal` (a digit read for a letter), `تاريخ`, `#` */
const WORD = /[a-z]+(?:[015][a-z]+)?|[\u0621-\u064a\u066e-\u06d3]+|#/g;

/**
 * Letters that recognition confuses. The Arabic ones differ only in dots, which covers Persian read as
 * Arabic.
 */
const SIMILAR_LETTERS = 'بپتثني حجچخ دذ رزژ سش صض طظ عغ فق كگ il1 o0 s5'.split(' ');
const LETTER_SHAPES = new Map(
  SIMILAR_LETTERS.flatMap((group) => [...group.slice(1)].map((letter) => [letter, group.charAt(0)] as const)),
);
const LETTER_WITH_SHAPE = new RegExp(`[${[...LETTER_SHAPES.keys()].join('')}]`, 'g');

/** Removes the Arabic article, also where a lam-alef ligature was decoded in the wrong order. */
function getArabicWordKey(word: string): string {
  const key = word.replaceAll('لا', 'ال').replaceAll('ال', '').replaceAll('ء', '');
  return key.length < 2 ? word : key;
}

export function splitWords(foldedText: string): Word[] {
  let previousEnd = 0;
  return findMatches(foldedText, WORD).map(({ 0: word, index }) => {
    const script = word < '\u0621' ? 'latin' : 'arabic';
    const key = script === 'latin' ? word : getArabicWordKey(word);
    const shape = key.replace(LETTER_WITH_SHAPE, (letter) => LETTER_SHAPES.get(letter) ?? letter);
    const followsBreak = /[\d:|]/.test(foldedText.slice(previousEnd, index));
    previousEnd = index + word.length;
    return { start: index, end: previousEnd, key, shape, script, followsBreak };
  });
}
