import { ASCII_DIGIT, countCharacters, LATIN_LETTER } from '../character-classes';
import { detectScript } from '../digits/detect-script';
import { getCenterX, getOverlapX, getWidth, type Span } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { findUncoveredSpans, isCoveredBy } from '../layout/spans';
import { sortBy } from '../statistics';
import type { PageLanguage } from './detect-language';
import { findArabicNumbers } from './find-arabic-numbers';
import type { EnglishReading } from './read-english';
import { readWithRetry } from './read-with-retry';
import { verifyArabicNumber } from './verify-arabic-number';
import { isArabicWord, isPlausibleWord, type Word } from './word';
import type { ReadWords } from './word-reader';

const MIN_LONG_WORD_LENGTH = 3;
// Added to the English model's confidence before it is compared with another model's.
const LONG_NUMBER_BONUS = 0.1;
const LONG_WORD_BONUS = -0.1;
const SHORT_WORD_BONUS = -0.3;
/** A reading below this score counts only when the digit model sees the same script. */
const MIN_CONVINCING_SCORE = 0.55;
const MIN_SHARED_WIDTH_FRACTION = 0.4;

/** The English model turns Arabic into short words, and the Arabic model turns ASCII numbers into letters. */
function scoreLatinWord({ text, confidence }: Word): number {
  if (countCharacters(text, ASCII_DIGIT) >= MIN_LONG_WORD_LENGTH) return confidence + LONG_NUMBER_BONUS;
  return (
    confidence +
    (countCharacters(text, LATIN_LETTER) >= MIN_LONG_WORD_LENGTH ? LONG_WORD_BONUS : SHORT_WORD_BONUS)
  );
}

/** Returns the best score of the `englishWords` at `span`. */
function getLatinScore(englishWords: Word[], span: Span): number {
  const rivals = englishWords.filter(
    (word) => getOverlapX(word, span) > MIN_SHARED_WIDTH_FRACTION * getWidth(span),
  );
  return Math.max(0, ...rivals.map(scoreLatinWord));
}

/** Reads `spans` concurrently, and returns their words in the order of `spans`. */
async function readSpans(spans: Span[], readSpan: (span: Span) => Promise<Word[]>): Promise<Word[]> {
  return (await Promise.all(spans.map(readSpan))).flat();
}

async function readArabicWords(
  readWords: ReadWords,
  reading: EnglishReading,
  span: Span,
  page: PageLanguage,
): Promise<Word[]> {
  const { image } = reading.segment;
  const words = await readWithRetry(readWords, reading.segment, span, page.language);
  return words.filter(isArabicWord).filter((word) => {
    if (word.confidence < getLatinScore(reading.words, word)) return detectScript(image, word) === 'arabic';
    return word.confidence >= MIN_CONVINCING_SCORE || detectScript(image, word) !== 'latin';
  });
}

async function readLatinWords(readWords: ReadWords, segment: Segment, span: Span): Promise<Word[]> {
  const words = await readWithRetry(readWords, segment, span, 'en');
  return words.filter(
    (word) => scoreLatinWord(word) >= MIN_CONVINCING_SCORE || detectScript(segment.image, word) === 'latin',
  );
}

/** Text that a model cannot read also spoils the words beside it, so each step reads only what the last one left. */
async function readDoubtfulSpan(
  readWords: ReadWords,
  reading: EnglishReading,
  span: Span,
  page: PageLanguage,
): Promise<Word[]> {
  const { segment } = reading;
  const engineWords = await readWords(segment, span, page.language);
  const numbers = findArabicNumbers(segment, span, engineWords, page.language).filter(
    (number) => number.meanProbability >= getLatinScore(reading.words, number),
  );

  const arabicWords = await readSpans(findUncoveredSpans(segment, numbers, span), (textSpan) =>
    readArabicWords(readWords, reading, textSpan, page),
  );
  const latinWords = await readSpans(
    findUncoveredSpans(segment, [...numbers, ...arabicWords], span),
    (latinSpan) => readLatinWords(readWords, segment, latinSpan),
  );
  const words = [...arabicWords, ...latinWords];

  const unreadSpans = findUncoveredSpans(segment, [...numbers, ...words.filter(isPlausibleWord)], span);
  const context = { segment, page, engineWords, unreadSpans };
  const numberWords = await Promise.all(
    numbers.map((number) => verifyArabicNumber(readWords, number, context)),
  );
  return [...words, ...numberWords];
}

/** Replaces the doubtful parts of `reading` with the Arabic or Persian words and numbers printed there. */
export async function readArabicScript(
  readWords: ReadWords,
  reading: EnglishReading,
  page: PageLanguage,
): Promise<Word[]> {
  const latinWords = reading.words.filter((word) => !isCoveredBy(reading.doubtfulSpans, word));
  const otherWords = await readSpans(reading.doubtfulSpans, (span) =>
    readDoubtfulSpan(readWords, reading, span, page),
  );
  return sortBy([...latinWords, ...otherWords], getCenterX);
}
