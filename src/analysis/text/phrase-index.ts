import { groupBy } from '../group-by';
import { expandPhrases } from './expand-phrases';
import { createSimilarPhraseFinder, type Spelling } from './find-similar-phrase';
import type { TextRange } from './text-range';
import { splitWords, type Word } from './words';

interface Phrase<Value> extends Spelling {
  /** The value of each entry that lists the phrase. */
  values: readonly Value[];
}

type PhraseMatch<Value> = Phrase<Value> & TextRange;
type PhraseEntry<Value> = readonly [value: Value, phraseList: string];

interface SplitText {
  folded: string;
  words: readonly Word[];
}

const MAX_PHRASE_WORD_COUNT = 6;
const PHRASE_BREAK = /[\d:|]/;

function spellPhrase(phrase: string): Spelling {
  const words = splitWords(phrase);
  return { key: words.map((word) => word.key).join(''), shape: words.map((word) => word.shape).join('') };
}

function createLookup<Value>(entries: readonly PhraseEntry<Value>[]) {
  const spellings = entries.flatMap(([value, phraseList]) =>
    expandPhrases(phraseList).map((phrase) => ({ value, ...spellPhrase(phrase) })),
  );
  const phrasesByKey = new Map<string, Phrase<Value>>();
  for (const [key, group] of groupBy(spellings, (spelling) => spelling.key)) {
    phrasesByKey.set(key, {
      key,
      shape: group[0]?.shape ?? key,
      values: [...new Set(group.map(({ value }) => value))],
    });
  }
  return { phrasesByKey, findSimilarPhrases: createSimilarPhraseFinder([...phrasesByKey.values()]) };
}

/** Finds listed phrases at word boundaries, ignoring spaces and punctuation and tolerating recognition errors. */
export class PhraseIndex<Value> {
  /** Built on first use, which keeps it out of the app's launch. */
  private lookup: ReturnType<typeof createLookup<Value>> | undefined;

  constructor(private readonly entries: readonly PhraseEntry<Value>[]) {}

  /** Returns the phrases in `text` from first to last. Of those that start at one word, the longest wins. */
  findPhrases(text: SplitText): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    let matchedEnd = 0;
    text.words.forEach((word, wordIndex) => {
      const match = word.start < matchedEnd ? undefined : this.findLongestPhrase(text, wordIndex);
      if (!match) return;
      matches.push({ ...match.phrase, start: word.start, end: match.end });
      matchedEnd = match.end;
    });
    return matches;
  }

  private findLongestPhrase({ folded, words }: SplitText, firstIndex: number) {
    const { phrasesByKey, findSimilarPhrases } = (this.lookup ??= createLookup(this.entries));
    let longest: { phrase: Phrase<Value>; end: number } | undefined;
    const printed = { key: '', shape: '' };
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount++) {
      const index = firstIndex + wordCount - 1;
      const word = words[index];
      if (!word || (wordCount > 1 && PHRASE_BREAK.test(folded.slice(words[index - 1]?.end, word.start))))
        break;
      printed.key += word.key;
      printed.shape += word.shape;
      const phrase = phrasesByKey.get(printed.key) ?? findUnambiguous(findSimilarPhrases(printed, wordCount));
      if (phrase && (phrase.key === printed.key || phrase.key.length > (longest?.phrase.key.length ?? 0)))
        longest = { phrase, end: word.end };
    }
    return longest;
  }
}

/** Returns the first of `phrases`, unless they have different values. */
function findUnambiguous<Value>(phrases: readonly Phrase<Value>[]): Phrase<Value> | undefined {
  const first = phrases[0];
  return first && phrases.every(({ values }) => values[0] === first.values[0]) ? first : undefined;
}

/** Returns a function that tells whether a text contains a phrase of `phraseList`. */
export function createPhraseTest(phraseList: string): (text: SplitText) => boolean {
  const index = new PhraseIndex([[true, phraseList]]);
  return (text) => index.findPhrases(text).length > 0;
}
