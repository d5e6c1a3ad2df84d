import { ASCII_DIGIT, countCharacters } from '../character-classes';
import type { Segment } from '../layout/draw-segment';
import { findMaxBy } from '../statistics';
import { snapToGlyphs } from './spans';
import { getMeanConfidence, type Word } from './word';
import { CONDENSED, type ReadWords, STRETCHED } from './word-reader';

const MIN_TRUSTED_CONFIDENCE = 0.85;
const MIN_DIGIT_COUNT = 2;

function getDigitGroups(word: Word): string {
  return word.text.replace(/\D+/g, ' ').trim();
}

/** Reads a doubtful number in ASCII digits again, until two readings agree. Returns any other `word` unchanged. */
export async function verifyAsciiNumber(readWords: ReadWords, segment: Segment, word: Word): Promise<Word> {
  if (word.confidence >= MIN_TRUSTED_CONFIDENCE || countCharacters(word.text, ASCII_DIGIT) < MIN_DIGIT_COUNT)
    return word;
  const findMostConfident = (words: Word[]) => findMaxBy(words, ({ confidence }) => confidence) ?? word;
  const readings = [word];
  for (const presentation of [STRETCHED, CONDENSED]) {
    const parts = await readWords(segment.image, snapToGlyphs(segment, word), 'en', presentation);
    const reading = {
      ...word,
      text: parts.map((part) => part.text).join(' '),
      confidence: getMeanConfidence(parts),
    };
    const agreeingReading = readings.find((other) => getDigitGroups(other) === getDigitGroups(reading));
    if (agreeingReading && parts.length > 0) return findMostConfident([agreeingReading, reading]);
    readings.push(reading);
  }
  return { ...findMostConfident(readings), hasUnverifiedDigits: true };
}
