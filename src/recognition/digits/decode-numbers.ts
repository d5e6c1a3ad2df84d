import { toAsciiDigits } from '../../domain/digits';
import { ARABIC_DIGIT, countCharacters } from '../character-classes';
import { getWidth, type Span, uniteSpans } from '../image/box';
import { findMaxBy, splitWhere, sumBy } from '../statistics';
import type { ClassifiedFrame } from './classify-frames';
import { ARABIC_WORD, BLANK, LATIN_WORD } from './frame-classes';

/** The centres of two characters of one number are at most this many frames apart. */
const MAX_CHARACTER_DISTANCE = 9;
/** Fewer word frames between two digits are a digit that the model failed to read. */
const MIN_WORD_FRAME_COUNT = 3;

/** A date, amount or code in Arabic-Indic or Persian digits. It spans the centres of its characters. */
export interface DecodedNumber extends Span {
  /** With ASCII digits. */
  text: string;
  /** The probability of the least certain character. */
  confidence: number;
  meanProbability: number;
  /** The language whose forms of 4, 5 and 6 the number has, or null when it has none of them. */
  language: 'ar' | 'fa' | null;
}

function isDigit(frame: ClassifiedFrame): boolean {
  return ARABIC_DIGIT.test(frame.label);
}

function isWord(frame: ClassifiedFrame): boolean {
  return frame.label === ARABIC_WORD || frame.label === LATIN_WORD;
}

/** Reduces each run of frames that show one character, or one word, to its most probable frame. */
function collapseFrames(frames: ClassifiedFrame[]): ClassifiedFrame[] {
  const runs = splitWhere(
    frames,
    (left, right) => left.label !== right.label && !(isDigit(left) && isDigit(right)),
  );
  return runs
    .filter((run) => !run.every(isWord) || run.length >= MIN_WORD_FRAME_COUNT)
    .flatMap((run) => findMaxBy(run, (frame) => frame.probability) ?? [])
    .filter((frame) => frame.label !== BLANK);
}

function isBoundary(left: ClassifiedFrame, right: ClassifiedFrame): boolean {
  return (
    [left, right].some((frame) => isWord(frame) || frame.label === ' ') ||
    right.left - left.left > MAX_CHARACTER_DISTANCE * getWidth(left)
  );
}

function detectDigitForms(text: string): DecodedNumber['language'] {
  const difference = countCharacters(text, /[۴۵۶]/) - countCharacters(text, /[٤٥٦]/);
  if (difference === 0) return null;
  return difference > 0 ? 'fa' : 'ar';
}

/** Returns the numbers among `frames`, from left to right. */
export function decodeNumbers(frames: ClassifiedFrame[]): DecodedNumber[] {
  return splitWhere(collapseFrames(frames), isBoundary)
    .filter((token) => token.some(isDigit))
    .map((token) => {
      const characters = token.slice(token.findIndex(isDigit), token.findLastIndex(isDigit) + 1);
      const text = characters.map((character) => character.label).join('');
      return {
        // A character's frame can lie just beside its glyph.
        ...uniteSpans(
          characters.map((frame) => ({
            left: frame.left - getWidth(frame) / 2,
            right: frame.right + getWidth(frame) / 2,
          })),
        ),
        text: toAsciiDigits(text),
        confidence: Math.min(...characters.map((character) => character.probability)),
        meanProbability: sumBy(characters, (character) => character.probability) / characters.length,
        language: detectDigitForms(text),
      };
    });
}
