import { ASCII_DIGIT, countCharacters } from '../character-classes';
import type { Span } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { findUncoveredSpans, getFullSpan } from '../layout/spans';
import { splitWhere } from '../statistics';
import { readMrzLine } from './read-mrz-line';
import { isLegible, type Word } from './word';
import type { ReadWords } from './word-reader';

const MIN_CERTAIN_CONFIDENCE = 0.88;
const MIN_PHRASE_CONFIDENCE = 0.7;
/** The English model reads some Arabic digits confidently, but only a few in a row: ١٥ as 10. */
const MIN_NUMBER_DIGIT_COUNT = 4;

export interface EnglishReading {
  segment: Segment;
  words: Word[];
  /** The parts of the segment that may be in another script. */
  doubtfulSpans: Span[];
  isMrzLine: boolean;
}

function isCertainlyLatin(word: Word): boolean {
  const isLongNumber = countCharacters(word.text, ASCII_DIGIT) >= MIN_NUMBER_DIGIT_COUNT;
  return word.confidence >= MIN_CERTAIN_CONFIDENCE && (isLegible(word) || isLongNumber);
}

/** Returns the Latin words. A short or less confident word counts only in a phrase with a certain one. */
function selectLatinWords(words: Word[]): Word[] {
  const isWeak = (word: Word) => word.confidence < MIN_PHRASE_CONFIDENCE;
  return splitWhere(words, (previous, next) => isWeak(previous) || isWeak(next))
    .filter((phrase) => phrase.some(isCertainlyLatin))
    .flat();
}

/** The first pass over a segment, and the only one on a page without Arabic script. */
export async function readEnglish(readWords: ReadWords, segment: Segment): Promise<EnglishReading> {
  const mrzLine = await readMrzLine(readWords, segment);
  if (mrzLine) return { segment, words: [mrzLine], doubtfulSpans: [], isMrzLine: true };
  const words = await readWords(segment, getFullSpan(segment), 'en');
  return {
    segment,
    words,
    doubtfulSpans: findUncoveredSpans(segment, selectLatinWords(words)),
    isMrzLine: false,
  };
}
