import { distance } from 'fastest-levenshtein';

import { toAsciiDigits } from '../../domain/digits';
import type { RecognizedLine } from '../../domain/recognized-line';
import type { GrayImage } from '../../services/recognition/gray-image';
import { ANY_DIGIT, ARABIC_DIGIT, hasArabicScript } from '../character-classes';
import type { Checkpoint } from '../checkpoint';
import { haveSameDigits, localizeDigits } from '../digits/compare-readings';
import type { DecodedNumber } from '../digits/decode-numbers';
import { readNumbers } from '../digits/read-numbers';
import { type Box, getCenterY, getHeight, growBox, toPixelBox } from '../image/box';
import { cropImage } from '../image/edit-image';
import { drawSegment } from '../layout/draw-segment';
import { estimateTextStyle, findGlyphs } from '../layout/find-glyphs';
import { groupGlyphs } from '../layout/group-glyphs';
import { removeGraphics } from '../layout/remove-graphics';
import { getFullSpan } from '../layout/spans';
import { findMaxBy } from '../statistics';

/** ۱۴۰۵/۰۱/۰۱, ٢٬٤٠٢٫٦٩ or 12:30 */
const NUMBER = /[\d٠-٩۰-۹]+(?:[/.,:٫٬،-][\d٠-٩۰-۹]+)*/g;
const LATIN_WORD = /[a-z]{3}/i;
/** The paper around a line's box, in line heights. */
const CROP_MARGIN = 0.3;
/** Two readings of one number differ in at most this fraction of their characters. */
const MAX_DIFFERENCE_FRACTION = 0.5;
const MIN_CONVINCING_CONFIDENCE = 0.6;
const MIN_CONVINCING_LENGTH = 3;

/** Runs the digit model on the text whose centre lies in `box`. */
async function readNumbersInBox(page: GrayImage, box: Box, checkpoint: Checkpoint): Promise<DecodedNumber[]> {
  const margin = Math.ceil(CROP_MARGIN * getHeight(box));
  const image = cropImage(page, growBox(box, margin));
  // A shape that crosses the whole crop is a table's rule.
  const glyphs = (await findGlyphs(image, checkpoint)).filter((glyph) => getHeight(glyph) < image.height);
  const style = estimateTextStyle(glyphs);
  return groupGlyphs(removeGraphics(glyphs, style.height), style)
    .filter((group) => getCenterY(group) > margin && getCenterY(group) < image.height - margin)
    .map((group) => drawSegment(image, group))
    .flatMap((segment) => readNumbers(segment, getFullSpan(segment)));
}

function isConvincing({ text, confidence }: DecodedNumber): boolean {
  return text.length >= MIN_CONVINCING_LENGTH && confidence >= MIN_CONVINCING_CONFIDENCE;
}

function findClosestNumber(engineText: string, numbers: DecodedNumber[]): DecodedNumber | undefined {
  const getDifference = ({ text }: DecodedNumber) =>
    distance(text, toAsciiDigits(engineText)) / Math.max(text.length, engineText.length);
  const candidates = numbers.filter((number) => getDifference(number) <= MAX_DIFFERENCE_FRACTION);
  return findMaxBy(candidates, (number) => -getDifference(number));
}

/**
 * Compares each number of `line` with the digit model's reading of `page`, and marks the line when one is not
 * confirmed. An engine without Persian cannot read ۴, ۵ and ۶, so the model's reading replaces such a number.
 */
export async function verifyLineDigits(
  page: GrayImage,
  line: RecognizedLine,
  checkpoint: Checkpoint,
): Promise<RecognizedLine> {
  const isLatinLine = LATIN_WORD.test(line.text) && !hasArabicScript(line.text);
  if (isLatinLine || !ANY_DIGIT.test(line.text)) return line;

  const unmatchedNumbers = new Set(
    await readNumbersInBox(page, toPixelBox(line.boundingBox, page), checkpoint),
  );
  let hasUnverifiedDigits = false;
  const text = line.text.replace(NUMBER, (engineText) => {
    const number = findClosestNumber(engineText, [...unmatchedNumbers]);
    if (!number) {
      hasUnverifiedDigits ||= ARABIC_DIGIT.test(engineText);
      return engineText;
    }
    unmatchedNumbers.delete(number);
    if (haveSameDigits(number.text, engineText)) return engineText;
    hasUnverifiedDigits = true;
    const isCorrection =
      number.language === 'fa' && isConvincing(number) && number.text.length >= engineText.length;
    return isCorrection ? localizeDigits(number.text, 'fa') : engineText;
  });
  // The engine read this number as something else, such as unrelated ASCII digits.
  hasUnverifiedDigits ||= [...unmatchedNumbers].some(isConvincing);
  return hasUnverifiedDigits ? { ...line, text, hasUnverifiedDigits } : line;
}
