import { distance as getEditDistance } from 'fastest-levenshtein';

import { groupBy } from '../group-by';

/** The keys and the shapes of a phrase's words, joined without spaces. */
export interface Spelling {
  key: string;
  shape: string;
}

const MIN_LENGTH_FOR_SIMILAR_LETTERS = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 7;
/** A shorter phrase can have an edit or similar letters, but not both. */
const MIN_LENGTH_FOR_EDIT_AND_SIMILAR_LETTERS = 12;
const MIN_LENGTH_FOR_TWO_EDITS = 18;
/** One edit leaves either the first or the last letters intact, so phrases are looked up by both. */
const AFFIX_LENGTH = 3;

function getMaxEditCount(length: number, wordCount: number): number {
  if (length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  // One edit often turns a single word into another, such as "contract" into "contact".
  return length >= MIN_LENGTH_FOR_ONE_EDIT && wordCount > 1 ? 1 : 0;
}

function findNearest<Phrase extends Spelling>(
  phrases: readonly Phrase[],
  printed: Spelling,
  maxEditCount: number,
) {
  const property = printed.key.length >= MIN_LENGTH_FOR_EDIT_AND_SIMILAR_LETTERS ? 'shape' : 'key';
  const text = printed[property];
  // n edits leave at least one of n + 1 parts intact, which is much quicker to test than the distance.
  const partLength = Math.ceil(text.length / (maxEditCount + 1));
  const [head, middle, tail] = [
    text.slice(0, partLength),
    text.slice(partLength, 2 * partLength),
    text.slice(maxEditCount * partLength),
  ];

  let nearest: Phrase[] = [];
  let minEditCount = maxEditCount;
  for (const phrase of phrases) {
    const listed = phrase[property];
    if (listed.length > text.length + maxEditCount || listed.length < text.length - maxEditCount) continue;
    if (!listed.startsWith(head) && !listed.includes(middle) && !listed.endsWith(tail)) continue;
    const editCount = getEditDistance(listed, text);
    if (editCount > minEditCount) continue;
    nearest = editCount < minEditCount ? [phrase] : [...nearest, phrase];
    minEditCount = editCount;
  }
  return nearest;
}

/** Returns a function that finds those of `phrases` nearest to a misread text of `wordCount` words. */
export function createSimilarPhraseFinder<Phrase extends Spelling>(phrases: readonly Phrase[]) {
  const byShape = groupBy(phrases, ({ shape }) => shape);
  const byPrefix = groupBy(phrases, ({ shape }) => shape.slice(0, AFFIX_LENGTH));
  const bySuffix = groupBy(phrases, ({ shape }) => shape.slice(-AFFIX_LENGTH));

  return (printed: Spelling, wordCount: number): readonly Phrase[] => {
    const { shape } = printed;
    if (shape.length < MIN_LENGTH_FOR_SIMILAR_LETTERS) return [];
    const sameShape = byShape.get(shape);
    const maxEditCount = getMaxEditCount(shape.length, wordCount);
    if (sameShape || maxEditCount === 0) return sameShape ?? [];
    const candidates = (byPrefix.get(shape.slice(0, AFFIX_LENGTH)) ?? []).concat(
      bySuffix.get(shape.slice(-AFFIX_LENGTH)) ?? [],
    );
    return candidates.length === 0 ? candidates : findNearest(candidates, printed, maxEditCount);
  };
}
