import { ASCII_DIGIT, countCharacters } from '../character-classes';
import type { Span } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { splitWhere } from '../statistics';
import { readMrzLine } from './read-mrz-line';
import { findUncoveredSpans, getFullSpan } from './spans';
import { isLegible, type Word } from './word';
import type { ReadWords } from './word-reader';

const MIN_PHRASE_CONFIDENCE = 0.7;
/** The English model reads some Arabic digits confidently, but only a few in a row: ١٥ as 10. */
const MIN_NUMBER_CONFIDENCE = 0.85;
const MIN_NUMBER_DIGIT_COUNT = 4;

export interface EnglishReading {
  segment: Segment;
  words: Word[];
  /** The parts of the segment that may be in another script. */
  doubtfulSpans: Span[];
}

function isAsciiNumber({ text, confidence }: Word): boolean {
  return confidence >= MIN_NUMBER_CONFIDENCE && countCharacters(text, ASCII_DIGIT) >= MIN_NUMBER_DIGIT_COUNT;
}

/** Returns the words that are certainly Latin. A short word counts only beside a longer one. */
function selectLatinWords(words: Word[]): Word[] {
  const isWeak = (word: Word) => word.confidence < MIN_PHRASE_CONFIDENCE;
  return splitWhere(words, (previous, next) => isWeak(previous) || isWeak(next))
    .filter((phrase) => phrase.some((word) => isLegible(word) || isAsciiNumber(word)))
    .flat();
}

/** The first pass over a segment, and the only one on a page without Arabic script. */
export async function readEnglish(readWords: ReadWords, segment: Segment): Promise<EnglishReading> {
  const mrzLine = await readMrzLine(readWords, segment);
  if (mrzLine) return { segment, words: [mrzLine], doubtfulSpans: [] };
  const words = await readWords(segment.image, getFullSpan(segment), 'en');
  return { segment, words, doubtfulSpans: findUncoveredSpans(segment, selectLatinWords(words)) };
}
