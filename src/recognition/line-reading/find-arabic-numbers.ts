import { ANY_DIGIT } from '../character-classes';
import type { DecodedNumber } from '../digits/decode-numbers';
import { readNumbers } from '../digits/read-numbers';
import { getCenterX, getOverlapX, getWidth, type Span, uniteSpans } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { findUncoveredSpans, snapToGlyphs } from '../layout/spans';
import { sortBy, splitWhere } from '../statistics';
import { isArabicWord, isPlausibleWord, type Word } from './word';

/** A word wider than this, in letter heights for each letter and its space, covers digits that the engine skipped. */
const MAX_LETTER_WIDTH = 1;
/** The digit model sees this many letter heights beyond a stretch that may hold a number. */
const CONTEXT_WIDTH = 1.2;
/** Many letters resemble one or two digits, so such a short number needs more confidence. */
const MAX_SHORT_NUMBER_LENGTH = 2;
const MIN_SHORT_NUMBER_CONFIDENCE = 0.6;

function isPlainWord(word: Word, segment: Segment): boolean {
  return (
    isArabicWord(word) &&
    isPlausibleWord(word) &&
    getWidth(word) <= MAX_LETTER_WIDTH * segment.letterHeight * (word.text.length + 1)
  );
}

/** A lone zero is a hamza or a full stop. */
function isPlausibleNumber({ text, confidence }: DecodedNumber): boolean {
  return text.length > MAX_SHORT_NUMBER_LENGTH || (confidence >= MIN_SHORT_NUMBER_CONFIDENCE && text !== '0');
}

/** Runs the digit model on the parts of `span` that the engine's `words` do not explain. */
export function findArabicNumbers(
  segment: Segment,
  span: Span,
  words: Word[],
  language: 'ar' | 'fa',
): DecodedNumber[] {
  const plainWords = words.filter((word) => isPlainWord(word, segment));
  const digitWords = words.filter((word) => ANY_DIGIT.test(word.text));
  const suspectSpans = sortBy([...findUncoveredSpans(segment, plainWords, span), ...digitWords], getCenterX);
  const margin = Math.round(CONTEXT_WIDTH * segment.letterHeight);
  const widenedSpans = suspectSpans.map(({ left, right }) => ({
    left: Math.max(left - margin, span.left),
    right: Math.min(right + margin, span.right),
  }));
  return splitWhere(widenedSpans, (previous, next) => getOverlapX(previous, next) < 0)
    .flatMap((overlappingSpans) =>
      readNumbers(segment, snapToGlyphs(segment, uniteSpans(overlappingSpans), 0), language),
    )
    .filter((number) => suspectSpans.some((suspectSpan) => getOverlapX(suspectSpan, number) > 0))
    .filter(isPlausibleNumber);
}
