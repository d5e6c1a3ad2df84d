import { classifyFrames } from '../digits/classify-frames';
import { type DecodedNumber, decodeNumbers } from '../digits/decode-numbers';
import { getCenterX, getOverlapX, getWidth, type Span, uniteSpans } from '../image/box';
import { cropColumns } from '../image/edit-image';
import type { Segment } from '../layout/draw-segment';
import { sortBy, splitWhere, sumBy } from '../statistics';
import type { PageLanguage } from './detect-language';
import type { EnglishReading } from './read-english';
import { readWithRetry } from './read-with-retry';
import { findUncoveredSpans, isCoveredBy, snapToGlyphs } from './spans';
import { verifyArabicNumber } from './verify-arabic-number';
import { isArabicWord, type Word } from './word';
import type { ReadWords } from './word-reader';

const MIN_WORD_CONFIDENCE = 0.6;
/** A word wider than this, in letter heights for each letter, covers digits that the engine skipped. */
const MAX_LETTER_WIDTH = 0.9;
/** The digit model sees this many letter heights beyond a stretch that may hold a number. */
const CONTEXT_WIDTH = 1.5;
/** Many letters resemble one or two digits, so so short a number needs more confidence. */
const MIN_UNAMBIGUOUS_LENGTH = 3;
const MIN_SHORT_NUMBER_CONFIDENCE = 0.8;
const MAX_SHARED_WIDTH_FRACTION = 0.4;

function isPlainWord(word: Word, segment: Segment): boolean {
  return (
    isArabicWord(word) &&
    word.text.length > 1 &&
    word.confidence >= MIN_WORD_CONFIDENCE &&
    getWidth(word) <= MAX_LETTER_WIDTH * segment.letterHeight * word.text.length
  );
}

/** Runs the digit model on the parts of `span` that `words` do not explain. */
function findNumbers(segment: Segment, span: Span, words: Word[]): DecodedNumber[] {
  const plainWords = words.filter((word) => isPlainWord(word, segment));
  const suspectSpans = findUncoveredSpans(segment, plainWords, span);
  const margin = Math.round(CONTEXT_WIDTH * segment.letterHeight);
  const windows = suspectSpans.map(({ left, right }) => ({
    left: Math.max(left - margin, span.left),
    right: Math.min(right + margin, span.right),
  }));
  return splitWhere(windows, (previous, next) => getOverlapX(previous, next) < 0)
    .map(uniteSpans)
    .flatMap((window) => readNumbers(segment.image, window))
    .filter((number) => suspectSpans.some((suspectSpan) => getOverlapX(suspectSpan, number) > 0))
    .filter(
      ({ text, confidence }) =>
        text.length >= MIN_UNAMBIGUOUS_LENGTH || confidence >= MIN_SHORT_NUMBER_CONFIDENCE,
    )
    .map((number) => ({ ...number, ...snapToGlyphs(segment, number) }));
}

function readNumbers(image: Segment['image'], window: Span): DecodedNumber[] {
  return decodeNumbers(classifyFrames(cropColumns(image, window))).map((number) => ({
    ...number,
    left: window.left + number.left,
    right: window.left + number.right,
  }));
}

/** Keeps the most confident word at each position. */
function selectBestWords(candidates: Word[]): Word[] {
  const selected: Word[] = [];
  for (const word of sortBy(candidates, (candidate) => -candidate.confidence)) {
    const sharedWidth = sumBy(selected, (other) => Math.max(getOverlapX(word, other), 0));
    if (sharedWidth <= MAX_SHARED_WIDTH_FRACTION * getWidth(word)) selected.push(word);
  }
  return selected;
}

async function readDoubtfulSpan(
  readWords: ReadWords,
  { segment, words: englishWords }: EnglishReading,
  span: Span,
  page: PageLanguage,
): Promise<Word[]> {
  const engineWords = await readWords(segment.image, span, page.language);
  const numbers = findNumbers(segment, span, engineWords).filter(
    (number) =>
      !englishWords.some(
        (word) =>
          isCoveredBy([word], number) && word.confidence > number.confidence + 0.1 && word.confidence > 0.7,
      ),
  );
  const words: Word[] = [];
  for (const number of numbers)
    words.push(await verifyArabicNumber(readWords, segment, number, engineWords, page));
  // Digits that the engine cannot read also spoil the words beside them, so those are read again alone.
  for (const textSpan of findUncoveredSpans(segment, numbers, span)) {
    const arabicWords = await readWithRetry(readWords, segment.image, textSpan, page.language);
    const latinWords = englishWords.filter(
      (word) => isCoveredBy([textSpan], word) && !numbers.some((number) => isCoveredBy([word], number)),
    );
    words.push(...mergeScripts(arabicWords.filter(isArabicWord), latinWords));
  }
  return words;
}

function mergeScripts(arabicWords: Word[], latinWords: Word[]): Word[] {
  const overlaps = (first: Word, second: Word) =>
    getOverlapX(first, second) > MAX_SHARED_WIDTH_FRACTION * Math.min(getWidth(first), getWidth(second));
  const score = (word: Word) =>
    word.confidence - (word.text.length < 3 ? 0.35 : 0.15) + (/\d{3}/.test(word.text) ? 0.3 : 0);
  const kept = latinWords.filter((latin) =>
    arabicWords.every((arabic) => !overlaps(latin, arabic) || score(latin) > arabic.confidence),
  );
  return [...kept, ...arabicWords.filter((arabic) => !kept.some((latin) => overlaps(latin, arabic)))];
}

/** Replaces the doubtful parts of `reading` with the Arabic or Persian words and numbers printed there. */
export async function readArabicScript(
  readWords: ReadWords,
  reading: EnglishReading,
  page: PageLanguage,
): Promise<Word[]> {
  const words = reading.words.filter((word) => !isCoveredBy(reading.doubtfulSpans, word));
  for (const span of reading.doubtfulSpans)
    words.push(...(await readDoubtfulSpan(readWords, reading, span, page)));
  return sortBy(words, getCenterX);
}
