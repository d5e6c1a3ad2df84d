import { ASCII_DIGIT, countCharacters } from '../character-classes';
import type { Segment } from '../layout/draw-segment';
import { findMaxBy, sortBy, sumBy } from '../statistics';
import { snapToGlyphs } from '../layout/spans';
import { getMeanConfidence, type Word } from './word';
import { type ReadWords, REALIGNED, STRETCHED } from './word-reader';

const MIN_TRUSTED_CONFIDENCE = 0.85;
const MIN_TRUSTED_DATE_CONFIDENCE = 0.93;
const MIN_RIVAL_CONFIDENCE = 0.6;
const MIN_DIGIT_COUNT = 2;
const NUMERIC_DATE = /\d[/.-]\d{1,2}[/.-]\d/;

function getDigitGroups(word: Word): string {
  return word.text.replace(/\D+/g, ' ').trim();
}

function isDoubtfulNumber({ text, confidence }: Word): boolean {
  const minConfidence = NUMERIC_DATE.test(text) ? MIN_TRUSTED_DATE_CONFIDENCE : MIN_TRUSTED_CONFIDENCE;
  return confidence < minConfidence && countCharacters(text, ASCII_DIGIT) >= MIN_DIGIT_COUNT;
}

/**
 * Reads a doubtful number in ASCII digits a second time, and a third time when the two readings differ. It is
 * verified when two agree and the other is poor. Returns any other `word` unchanged.
 */
export async function verifyAsciiNumber(readWords: ReadWords, segment: Segment, word: Word): Promise<Word> {
  if (!isDoubtfulNumber(word)) return word;
  const readings = [word];
  const listAgreeing = (reading: Word) =>
    readings.filter((other) => getDigitGroups(other) === getDigitGroups(reading));
  for (const presentation of [STRETCHED, REALIGNED]) {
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
