import { ASCII_DIGIT, countCharacters } from '../character-classes';
import type { Segment } from '../layout/draw-segment';
import { snapToGlyphs } from '../layout/spans';
import { findMaxBy, sortBy, sumBy } from '../statistics';
import { getMeanConfidence, type Word } from './word';
import { type ReadWords, REALIGNED, STRETCHED } from './word-reader';

const MIN_DIGIT_COUNT = 2;
const MIN_TRUSTED_CONFIDENCE = 0.85;
/** Dates, identifiers and large amounts. */
const MIN_LONG_DIGIT_COUNT = 5;
const MIN_TRUSTED_LONG_CONFIDENCE = 0.93;
/** In smaller print, in pixels, the engine drops decimal points without losing confidence. */
const MIN_TRUSTED_HEIGHT = 15;
/** 12967 for 129.67, but not a year. */
const POSSIBLE_AMOUNT = /^(?!(19|20)\d\d$)[$€£]?\d{3,6}$/;
const MIN_RIVAL_CONFIDENCE = 0.6;

function getDigitGroups(word: Word): string {
  return word.text.replace(/\D+/g, ' ').trim();
}

function isDoubtfulNumber({ text, confidence }: Word): boolean {
  const digitCount = countCharacters(text, ASCII_DIGIT);
  const minConfidence =
    digitCount >= MIN_LONG_DIGIT_COUNT ? MIN_TRUSTED_LONG_CONFIDENCE : MIN_TRUSTED_CONFIDENCE;
  return digitCount >= MIN_DIGIT_COUNT && confidence < minConfidence;
}

/**
 * Reads a doubtful number in ASCII digits a second time, and a third time when the two readings differ. It is
 * verified when two agree and the other is poor. Returns any other `word` unchanged.
 */
export async function verifyAsciiNumber(readWords: ReadWords, segment: Segment, word: Word): Promise<Word> {
  if (segment.letterHeight < MIN_TRUSTED_HEIGHT && POSSIBLE_AMOUNT.test(word.text)) {
    return { ...word, hasUnverifiedDigits: true };
  }
  if (!isDoubtfulNumber(word)) return word;
  const readings = [word];
  const listAgreeing = (reading: Word) =>
    readings.filter((other) => getDigitGroups(other) === getDigitGroups(reading));
  for (const presentation of [REALIGNED, STRETCHED]) {
    const parts = await readWords(segment, snapToGlyphs(segment, word), 'en', presentation);
    readings.push({
      ...word,
      text: parts.map((part) => part.text).join(' '),
      confidence: getMeanConfidence(parts),
    });
    if (listAgreeing(word).length > 1) break;
  }

  const getSupport = (reading: Word) => sumBy(listAgreeing(reading), (other) => other.confidence);
  const best =
    findMaxBy(
      sortBy(readings, (reading) => -reading.confidence),
      getSupport,
    ) ?? word;
  const agreeing = listAgreeing(best);
  const isContested = readings.some(
    (other) => !agreeing.includes(other) && other.confidence >= MIN_RIVAL_CONFIDENCE,
  );
  return agreeing.length > 1 && !isContested ? best : { ...best, hasUnverifiedDigits: true };
}
