import { getOverlapX, getWidth, type Span, uniteSpans } from '../image/box';
import { cropColumns } from '../image/edit-image';
import { stretchImage } from '../image/resize-image';
import type { Segment } from '../layout/draw-segment';
import { isCoveredBy, snapToGlyphs } from '../layout/spans';
import { findMaxBy, splitWhere } from '../statistics';
import { type ClassifiedFrame, classifyFrames } from './classify-frames';
import { type DecodedNumber, decodeNumbers } from './decode-numbers';
import { BLANK } from './frame-classes';
import { resolveSeparators } from './resolve-separators';

const MIN_FINAL_CONFIDENCE = 0.8;
/** A shorter number says too little about the size of its digits to be read alone. */
const MIN_ISOLATED_LENGTH = 3;
/** Gives each of the narrow digits of a tight font a frame of its own. */
const ISOLATED_WIDTH_SCALE = 1.1;

/** The zeros of a tight font are narrower than two frames and merge into one run, so their dots are counted. */
function separateZeros(frames: ClassifiedFrame[], segment: Segment): ClassifiedFrame[] {
  return splitWhere(frames, (previous, next) => previous.label !== next.label).flatMap((run) => {
    const zero = findMaxBy(run, (frame) => frame.probability);
    if (zero?.label !== '۰') return run;
    const dots = segment.glyphs.filter((glyph) => isCoveredBy(run, glyph));
    const columns = splitWhere(dots, (previous, next) => getOverlapX(previous, next) <= 0).map(uniteSpans);
    if (columns.length < 2) return run;
    return columns.flatMap(({ left }) => {
      const frame = { ...zero, left, right: left + getWidth(zero) };
      return [frame, { ...frame, label: BLANK }];
    });
  });
}

function decodeSpan(segment: Segment, span: Span, widthScale = 1): DecodedNumber[] {
  const frames = classifyFrames(stretchImage(cropColumns(segment.image, span), widthScale)).map((frame) => ({
    ...frame,
    left: span.left + frame.left / widthScale,
    right: span.left + frame.right / widthScale,
  }));
  return decodeNumbers(separateZeros(frames, segment)).map((number) => ({
    ...number,
    ...snapToGlyphs(segment, number),
  }));
}

/** Reads a doubtful `number` without its neighbours, whose ascenders and descenders made it look small. */
function refineNumber(segment: Segment, number: DecodedNumber): DecodedNumber {
  if (number.confidence >= MIN_FINAL_CONFIDENCE || number.text.length < MIN_ISOLATED_LENGTH) return number;
  const [isolated] = decodeSpan(segment, number, ISOLATED_WIDTH_SCALE);
  const hasSameGlyphs = isolated?.left === number.left && isolated.right === number.right;
  return hasSameGlyphs && isolated.confidence > number.confidence ? isolated : number;
}

/** Returns the numbers in Arabic-Indic or Persian digits that the digit model finds in `span` of `segment`. */
export function readNumbers(segment: Segment, span: Span, pageLanguage?: 'ar' | 'fa'): DecodedNumber[] {
  return decodeSpan(segment, span)
    .map((number) => refineNumber(segment, number))
    .map((number) => ({
      ...number,
      text: resolveSeparators(number.text, (pageLanguage ?? number.language) === 'fa'),
    }));
}
