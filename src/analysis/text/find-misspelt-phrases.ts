import { distance as getEditDistance } from 'fastest-levenshtein';

import { groupBy } from '../group-by';

/** The keys and the shapes of a phrase's words, joined without spaces. */
export interface Spelling {
  key: string;
  shape: string;
}

const MIN_LENGTH_FOR_ONE_EDIT = 6;
/** A shorter phrase can have an edit or similar letters, but not both. */
const MIN_LENGTH_FOR_EDIT_AND_SIMILAR_LETTERS = 12;

function getComparedText({ key, shape }: Spelling, printedLength: number): string {
  return printedLength >= MIN_LENGTH_FOR_EDIT_AND_SIMILAR_LETTERS ? shape : key;
}

/**
 * One edit leaves either half of a text intact. Returns a lookup key for each half of a text of
 * `printedLength`.
 */
function getHalves(shape: string, printedLength: number): string[] {
  const halfLength = Math.floor((printedLength - 1) / 2);
  return [`${shape.slice(0, halfLength)}${printedLength}`, `${printedLength}${shape.slice(-halfLength)}`];
}

/** Returns a function that finds those of `phrases` that are one edit away from a printed text. */
export function createMisspellingFinder<Phrase extends Spelling>(phrases: readonly Phrase[]) {
  const entries = phrases.flatMap((phrase) =>
    [-1, 0, 1]
      .flatMap((lengthChange) => getHalves(phrase.shape, phrase.shape.length + lengthChange))
      .map((half) => ({ half, phrase })),
  );
  const entriesByHalf = groupBy(entries, (entry) => entry.half);

  return (printed: Spelling): Phrase[] => {
    const { length } = printed.shape;
    const matches: Phrase[] = [];
    if (length < MIN_LENGTH_FOR_ONE_EDIT) return matches;
    for (const half of getHalves(printed.shape, length)) {
      entriesByHalf.get(half)?.forEach(({ phrase }) => {
        if (getEditDistance(getComparedText(phrase, length), getComparedText(printed, length)) === 1)
          matches.push(phrase);
      });
    }
    return matches;
  };
}
