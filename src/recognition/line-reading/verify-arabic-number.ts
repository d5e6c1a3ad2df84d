import type { GrayImage } from '../../services/recognition/gray-image';
import { haveSameDigits, localizeDigits } from '../digits/compare-readings';
import type { DecodedNumber } from '../digits/decode-numbers';
import { getImageBox, getOverlapX } from '../image/box';
import { createWhiteImage, cropColumns, pasteImage } from '../image/edit-image';
import { measureInkRows } from '../image/measure-ink-rows';
import type { Segment } from '../layout/draw-segment';
import type { PageLanguage } from './detect-language';
import type { Word } from './word';
import type { ReadWords } from './word-reader';

const MAX_ATTEMPT_COUNT = 3;
const VERIFIED_CONFIDENCE = 0.95;
// Lengths in letter heights.
const WORD_GAP = 0.5;
/** The ink of a word lies near the baseline, and that of a number higher. */
const WORD_DROP = 0.25;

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

/** The Persian model reads a number only after a word, so one is borrowed from the page. */
async function confirmAfterWord(
  readWords: ReadWords,
  segment: Segment,
  number: DecodedNumber,
  page: PageLanguage,
): Promise<boolean> {
  // No Tesseract model reads the Arabic-Indic 4, 5 and 6.
  if (page.language === 'ar' && number.language === 'ar') return false;
  for (const wordImage of page.legibleWordImages.slice(0, MAX_ATTEMPT_COUNT)) {
    const image = prependWord(cropColumns(segment.image, number), wordImage, segment.letterHeight);
    const words = await readWords(image, getImageBox(image), 'fa');
    if (words.some((word) => haveSameDigits(number.text, word.text))) return true;
  }
  return false;
}

/** Returns the digit model's `number` as a word, unverified unless the engine reads the same digits. */
export async function verifyArabicNumber(
  readWords: ReadWords,
  segment: Segment,
  number: DecodedNumber,
  engineWords: Word[],
  page: PageLanguage,
): Promise<Word> {
  const isVerified =
    engineWords.some((word) => getOverlapX(word, number) > 0 && haveSameDigits(number.text, word.text)) ||
    (await confirmAfterWord(readWords, segment, number, page));
  return {
    left: number.left,
    right: number.right,
    text: localizeDigits(number.text, page.language),
    confidence: isVerified ? VERIFIED_CONFIDENCE : number.confidence,
    hasUnverifiedDigits: !isVerified,
  };
}
