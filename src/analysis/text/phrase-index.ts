import { groupBy } from '../group-by';
import { expandPhrases } from './expand-phrases';
import { createMisspellingFinder, type Spelling } from './find-misspelt-phrases';
import type { TextRange } from './text-range';
import { splitWords, type Word } from './words';

interface Phrase<Value> extends Spelling {
  /** The value of each entry that lists the phrase. */
  values: readonly Value[];
}

interface PhraseMatch<Value> extends TextRange, Pick<Phrase<Value>, 'key' | 'values'> {
  wordCount: number;
}

type PhraseEntry<Value> = readonly [value: Value, phraseList: string];

interface SplitText {
  words: readonly Word[];
}

const MAX_PHRASE_WORD_COUNT = 6;
const MIN_LENGTH_FOR_SIMILAR_LETTERS = 5;
/**
 * A misspelt English phrase also needs one correct word, because an edit turns "contract" into "contact".
 * Persian writes many phrases as one word, so a single Arabic-script word may be misspelt.
 */
const MAX_MISSPELT_WORD_COUNT = 2;

function createLookup<Value>(entries: readonly PhraseEntry<Value>[]) {
  const spellings = entries.flatMap(([value, phraseList]) =>
    expandPhrases(phraseList).map((phrase) => ({ value, words: splitWords(phrase) })),
  );
  const phrases = [...groupBy(spellings, ({ words }) => words.map((word) => word.key).join(''))].map(
    ([key, group]): Phrase<Value> => ({
      key,
      shape: group[0]?.words.map((word) => word.shape).join('') ?? key,
      values: [...new Set(group.map(({ value }) => value))],
    }),
  );
  const shapePrefixes = new Set<string>();
  for (const { shape } of phrases) {
    for (let length = 1; length <= shape.length; length++) shapePrefixes.add(shape.slice(0, length));
  }
  return {
    byKey: new Map(phrases.map((phrase) => [phrase.key, phrase])),
    byShape: groupBy(phrases, (phrase) => phrase.shape),
    shapePrefixes,
    wordKeys: new Set(spellings.flatMap(({ words }) => words.map((word) => word.key))),
    findMisspeltPhrases: createMisspellingFinder(phrases),
  };
}

/** Returns the first of `phrases`, unless they have different values. */
function findUnambiguous<Value>(phrases: readonly Phrase<Value>[] | undefined): Phrase<Value> | undefined {
  const first = phrases?.[0];
  return first && phrases.every(({ values }) => values[0] === first.values[0]) ? first : undefined;
}

/**
 * Finds listed phrases at word boundaries, ignoring spaces, punctuation and the difference between similar
 * letters. With `allowsEdits`, a long phrase may also have a wrong, missing or extra letter.
 */
export class PhraseIndex<Value> {
  /** Built on first use, which keeps it out of the app's launch. */
  private lookup: ReturnType<typeof createLookup<Value>> | undefined;

  constructor(
    private readonly entries: readonly PhraseEntry<Value>[],
    private readonly options = { allowsEdits: false },
  ) {}

  /** Returns the phrases in `text` from first to last. Of those that start at one word, the longest wins. */
  findPhrases({ words }: SplitText): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let index = 0; index < words.length; index++) {
      const match = this.findLongestPhrase(words, index);
      if (!match) continue;
      matches.push(match);
      index += match.wordCount - 1;
    }
    return matches;
  }

  private findLongestPhrase(words: readonly Word[], firstIndex: number): PhraseMatch<Value> | undefined {
    const lookup = (this.lookup ??= createLookup(this.entries));
    const { allowsEdits } = this.options;
    let longest: PhraseMatch<Value> | undefined;
    let key = '';
    let shape = '';
    let unknownWordCount = 0;
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount++) {
      const word = words[firstIndex + wordCount - 1];
      if (!word || (wordCount > 1 && word.followsBreak)) break;
      key += word.key;
      shape += word.shape;
      if (allowsEdits && !lookup.wordKeys.has(word.key)) unknownWordCount++;

      let phrase: Phrase<Value> | undefined;
      if (lookup.shapePrefixes.has(shape)) {
        const similarPhrases =
          shape.length >= MIN_LENGTH_FOR_SIMILAR_LETTERS ? lookup.byShape.get(shape) : undefined;
        phrase = lookup.byKey.get(key) ?? findUnambiguous(similarPhrases);
      } else if (!allowsEdits || unknownWordCount > MAX_MISSPELT_WORD_COUNT) {
        break;
      }
      const isMisspelt =
        unknownWordCount > 0 &&
        (unknownWordCount < wordCount || (wordCount === 1 && word.script === 'arabic'));
      if (!phrase && isMisspelt) {
        phrase = findUnambiguous(lookup.findMisspeltPhrases({ key, shape }));
      }
      // A stray letter after a phrase is no misspelling of it.
      if (!phrase || (phrase.key !== key && phrase.key.length <= (longest?.key.length ?? 0))) continue;
      longest = {
        key: phrase.key,
        values: phrase.values,
        start: words[firstIndex]?.start ?? 0,
        end: word.end,
        wordCount,
      };
    }
    return longest;
  }
}

/** Returns a function that tells whether a text contains a phrase of `phraseList`. */
export function createPhraseTest(phraseList: string): (text: SplitText) => boolean {
  const index = new PhraseIndex([[true, phraseList]]);
  return (text) => index.findPhrases(text).length > 0;
}
