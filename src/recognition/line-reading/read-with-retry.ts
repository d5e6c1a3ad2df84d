import type { Language } from '../../domain/language';
import type { GrayImage } from '../../services/recognition/gray-image';
import type { Span } from '../image/box';
import { sumBy } from '../statistics';
import { getMeanConfidence, type Word } from './word';
import { RAW, type ReadWords, STRETCHED } from './word-reader';

const MIN_CONFIDENCE = 0.6;

function countExpectedCorrectCharacters(words: Word[]): number {
  return sumBy(words, (word) => word.confidence * word.text.length);
}

/** Reads `span`, and presents it in other ways while the reading is poor. */
export async function readWithRetry(
  readWords: ReadWords,
  image: GrayImage,
  span: Span,
  language: Language,
): Promise<Word[]> {
  let bestWords = await readWords(image, span, language);
  for (const presentation of [STRETCHED, RAW]) {
    if (getMeanConfidence(bestWords) >= MIN_CONFIDENCE) break;
    const words = await readWords(image, span, language, presentation);
    if (countExpectedCorrectCharacters(words) > countExpectedCorrectCharacters(bestWords)) bestWords = words;
  }
  return bestWords;
}
