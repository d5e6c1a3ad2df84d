import type { Language } from '../../domain/language';
import type { Span } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { sumBy } from '../statistics';
import { getMeanConfidence, type Word } from './word';
import { type ReadWords, REALIGNED } from './word-reader';

const MIN_CONFIDENCE = 0.6;

function countExpectedCorrectCharacters(words: Word[]): number {
  return sumBy(words, (word) => word.confidence * word.text.length);
}

/** Reads `span`, and presents it another way when the reading is poor. */
export async function readWithRetry(
  readWords: ReadWords,
  segment: Segment,
  span: Span,
  language: Language,
): Promise<Word[]> {
  const words = await readWords(segment, span, language);
  if (getMeanConfidence(words) >= MIN_CONFIDENCE) return words;
  const otherWords = await readWords(segment, span, language, REALIGNED);
  return countExpectedCorrectCharacters(otherWords) > countExpectedCorrectCharacters(words)
    ? otherWords
    : words;
}
