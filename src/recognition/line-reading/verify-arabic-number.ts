import { distance } from 'fastest-levenshtein';

import { toAsciiDigits } from '../../domain/digits';
import type { GrayImage } from '../../services/recognition/gray-image';
import { ARABIC_DIGIT } from '../character-classes';
import { haveSameDigits, localizeDigits } from '../digits/compare-readings';
import type { DecodedNumber } from '../digits/decode-numbers';
import { getImageBox, getOverlapX, type Span } from '../image/box';
import { createWhiteImage, cropColumns, pasteImage } from '../image/edit-image';
import { measureInkRows } from '../image/measure-ink-rows';
import type { Segment } from '../layout/draw-segment';
import type { PageLanguage } from './detect-language';
import type { Word } from './word';
import type { ReadWords } from './word-reader';

const MAX_ATTEMPT_COUNT = 3;
const MIN_CONFIRMATION_CONFIDENCE = 0.5;
/** A digit that the model can hardly decide is one that the engine also gets wrong, and in the same way. */
const MIN_VERIFIED_CONFIDENCE = 0.7;

/** The engine's confidence tops out this far below the digit model's. */
const ENGINE_CONFIDENCE_OFFSET = 0.04;
const MIN_CORRECTION_CONFIDENCE = 0.8;
const MAX_CORRECTED_FRACTION = 0.25;
/** 2,849,000 or 12٫50 */
const AMOUNT = /^\d{1,3}[,.٫]/;
/** 1405/01/01 or 0012345679 */
const PLAIN_NUMBER = /^\d+(\/\d+)*$/;

// Lengths in letter heights.
const MAX_DIGIT_GAP = 0.6;
const WORD_GAP = 0.5;
/** The ink of a word lies near the baseline, and that of a number higher. */
const WORD_DROP = 0.25;

interface NumberContext {
  segment: Segment;
  page: PageLanguage;
  /** The engine's reading of the line around the number. */
  engineWords: Word[];
  /** The glyphs of that line that no model could read. */
  unreadSpans: Span[];
}

/** Draws `word` before `number`, which is to its right. */
function prependWord(number: GrayImage, word: GrayImage, letterHeight: number): GrayImage {
  const wordLeft = number.width + Math.round(WORD_GAP * letterHeight);
  const wordOffset = Math.round(
    measureInkRows(number).mean + WORD_DROP * letterHeight - measureInkRows(word).mean,
  );
  const [numberTop, wordTop] = [Math.max(-wordOffset, 0), Math.max(wordOffset, 0)];
  const image = createWhiteImage(
    wordLeft + word.width,
    Math.max(numberTop + number.height, wordTop + word.height),
  );
  pasteImage(image, number, 0, numberTop);
  pasteImage(image, word, wordLeft, wordTop);
  return image;
}

function isConfirmedBy(readings: Word[], number: DecodedNumber): boolean {
  return readings.some(
    (word) => word.confidence >= MIN_CONFIRMATION_CONFIDENCE && haveSameDigits(number.text, word.text),
  );
}

/** The engine often skips or repeats digits, so only a reading of the same length counts against `number`. */
function isContestedBy(readings: Word[], number: DecodedNumber): boolean {
  return readings.some(
    ({ text, confidence }) =>
      confidence >= MIN_CORRECTION_CONFIDENCE &&
      text.length === number.text.length &&
      ARABIC_DIGIT.test(text) &&
      !haveSameDigits(number.text, text),
  );
}

/** Collects the engine's readings of `number`, up to the first that agrees with it. */
async function readWithEngine(
  readWords: ReadWords,
  number: DecodedNumber,
  context: NumberContext,
): Promise<Word[]> {
  const { segment, page, engineWords } = context;
  // No Tesseract model reads the Arabic-Indic 4, 5 and 6.
  if (page.language === 'ar' && number.language === 'ar') return [];
  const readings = engineWords.filter((word) => getOverlapX(word, number) > 0);
  // The Persian model reads a number only after a word, so one is borrowed from the page.
  for (const wordImage of page.legibleWordImages.slice(0, MAX_ATTEMPT_COUNT)) {
    if (isConfirmedBy(readings, number)) break;
    const image = prependWord(cropColumns(segment.image, number), wordImage, segment.letterHeight);
    readings.push(...(await readWords({ ...segment, image }, getImageBox(image), 'fa')));
  }
  return readings;
}

/** Returns a confident engine reading that is probably better than the digit model's doubtful `number`. */
function findCorrection(number: DecodedNumber, readings: Word[]): string | undefined {
  // The engine reads the separators of an amount as digits.
  if (AMOUNT.test(number.text)) return undefined;
  const minConfidence = Math.max(MIN_CORRECTION_CONFIDENCE, number.confidence - ENGINE_CONFIDENCE_OFFSET);
  const texts = readings
    .filter((word) => word.confidence >= minConfidence)
    .map((word) => toAsciiDigits(word.text));
  return texts.find(
    (text) => PLAIN_NUMBER.test(text) && distance(text, number.text) <= MAX_CORRECTED_FRACTION * text.length,
  );
}

/** Returns the digit model's `number` as a word, unverified unless the engine reads the same digits. */
export async function verifyArabicNumber(
  readWords: ReadWords,
  number: DecodedNumber,
  context: NumberContext,
): Promise<Word> {
  const { segment, page, unreadSpans } = context;
  const readings = await readWithEngine(readWords, number, context);
  const isConfirmed = isConfirmedBy(readings, number);
  const mayLackDigit = unreadSpans.some(
    (span) => -getOverlapX(span, number) < MAX_DIGIT_GAP * segment.letterHeight,
  );
  const isVerified =
    isConfirmed &&
    !isContestedBy(readings, number) &&
    !mayLackDigit &&
    number.confidence >= MIN_VERIFIED_CONFIDENCE;
  const text = isConfirmed ? number.text : (findCorrection(number, readings) ?? number.text);
  return {
    left: number.left,
    right: number.right,
    text: localizeDigits(text, page.language),
    confidence: number.meanProbability,
    hasUnverifiedDigits: !isVerified,
  };
}
