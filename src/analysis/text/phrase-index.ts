import { distance as getEditDistance } from 'fastest-levenshtein';

import { expandPhrases } from './expand-phrases';
import { splitWords, type TextRange, type Word } from './words';

export interface PhraseMatch<Value> extends TextRange {
  /** The key of the listed phrase: the same for all its spellings. */
  key: string;
  /** The value of each entry that lists the phrase. */
  values: readonly Value[];
}

interface SplitText {
  folded: string;
  words: readonly Word[];
}

/** Letters that recognition confuses. The Arabic ones differ only in dots, which covers Persian read as Arabic. */
const SIMILAR_LETTERS = [
  'بپتثني',
  'حجچخ',
  'دذ',
  'رزژ',
  'سش',
  'صض',
  'طظ',
  'عغ',
  'فق',
  'كگ',
  'il1',
  'o0',
  's5',
];
const LETTER_SHAPES = new Map(
  SIMILAR_LETTERS.flatMap((letters) => [...letters].map((letter) => [letter, letters.charAt(0)] as const)),
);

const MIN_LENGTH_FOR_SIMILAR_LETTERS = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 18;
const MAX_PHRASE_WORD_COUNT = 7;
/** A misspelt phrase is looked up by this many letters from its start and from its end. */
const AFFIX_LENGTH = 3;
const PHRASE_BREAK = /[\d:|]/;

function getShape(key: string): string {
  let shape = '';
  for (const letter of key) shape += LETTER_SHAPES.get(letter) ?? letter;
  return shape;
}

function getAffixes(shape: string): string[] {
  return [`${shape.slice(0, AFFIX_LENGTH)}-`, `-${shape.slice(-AFFIX_LENGTH)}`];
}

function getMaxEditCount(length: number, wordCount: number): number {
  if (length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  // One edit often turns a single word into another, such as "contract" into "contact".
  return length >= MIN_LENGTH_FOR_ONE_EDIT && wordCount > 1 ? 1 : 0;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Finds listed phrases at word boundaries, ignoring spaces and punctuation and tolerating recognition errors. */
export class PhraseIndex<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();
  private readonly phrasesByAffix = new Map<string, { key: string; shape: string }[]>();

  constructor(entries: Iterable<readonly [value: Value, phraseList: string]>) {
    for (const [value, phraseList] of entries) {
      const keys = expandPhrases(phraseList).map((phrase) =>
        splitWords(phrase).reduce((key, word) => key + word.key, ''),
      );
      for (const key of new Set(keys)) appendValue(this.valuesByKey, key, value);
    }
    for (const key of this.valuesByKey.keys()) {
      const shape = getShape(key);
      for (const affix of getAffixes(shape)) appendValue(this.phrasesByAffix, affix, { key, shape });
    }
  }

  /** Returns the phrases in `text` from first to last. Of those that start at one word, the longest wins. */
  findPhrases(text: SplitText): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    const shapes = text.words.map((word) => getShape(word.key));
    text.words.forEach((word, wordIndex) => {
      if (word.start < (matches.at(-1)?.end ?? 0)) return;
      const match = this.findLongestPhrase(text, shapes, wordIndex);
      if (match) matches.push({ ...match, start: word.start, values: this.valuesByKey.get(match.key) ?? [] });
    });
    return matches;
  }

  private findLongestPhrase({ folded, words }: SplitText, shapes: readonly string[], firstIndex: number) {
    let longest: { key: string; end: number } | undefined;
    let printedKey = '';
    let shape = '';
    for (let index = firstIndex; index < firstIndex + MAX_PHRASE_WORD_COUNT; index++) {
      const word = words[index];
      if (!word) break;
      if (index > firstIndex && PHRASE_BREAK.test(folded.slice(words[index - 1]?.end, word.start))) break;
      printedKey += word.key;
      shape += shapes[index];
      if (this.valuesByKey.has(printedKey)) {
        longest = { key: printedKey, end: word.end };
      } else {
        const key = this.findSimilarKey(shape, index - firstIndex + 1);
        if (key && key.length > (longest?.key.length ?? 0)) longest = { key, end: word.end };
      }
    }
    return longest;
  }

  /** Returns the key nearest to `shape`, unless keys with different values are equally near. */
  private findSimilarKey(shape: string, wordCount: number): string | undefined {
    if (shape.length < MIN_LENGTH_FOR_SIMILAR_LETTERS) return undefined;
    let minEditCount = getMaxEditCount(shape.length, wordCount);
    let nearestKeys: string[] = [];
    for (const affix of getAffixes(shape)) {
      for (const phrase of this.phrasesByAffix.get(affix) ?? []) {
        if (Math.abs(phrase.shape.length - shape.length) > minEditCount) continue;
        const editCount = getEditDistance(phrase.shape, shape);
        if (editCount > minEditCount) continue;
        nearestKeys = editCount < minEditCount ? [phrase.key] : [...nearestKeys, phrase.key];
        minEditCount = editCount;
      }
    }
    const isAmbiguous =
      nearestKeys.length > 1 && new Set(nearestKeys.map((key) => this.valuesByKey.get(key)?.[0])).size > 1;
    return isAmbiguous ? undefined : nearestKeys[0];
  }
}

/** Returns a function that tells whether a text contains a phrase of `phraseList`. */
export function createPhraseTest(phraseList: string): (text: SplitText) => boolean {
  const index = new PhraseIndex([[true, phraseList]]);
  return (text) => index.findPhrases(text).length > 0;
}
