import type { RecognizedLine } from '../../domain/recognized-line';
import type { Size } from '../../services/recognition/gray-image';
import { ANY_DIGIT, ARABIC_DIGIT, ARABIC_LETTER, hasArabicScript, LATIN_LETTER } from '../character-classes';
import { type Box, toBoundingBox, uniteSpans } from '../image/box';
import { splitWhere } from '../statistics';
import { getMeanConfidence, type Word } from './word';

/** A line below this confidence is a texture or a picture, unless it has a number. */
const MIN_TEXT_CONFIDENCE = 0.25;
const MIN_SHORT_TEXT_CONFIDENCE = 0.7;
const MAX_SHORT_TEXT_LENGTH = 2;
const NUMBER = /[\d٠-٩۰-۹].?[\d٠-٩۰-۹]{2}/;
/** The English model reads the full stop that ends a right-to-left sentence first: .2027 */
const LEADING_PUNCTUATION = /^([.,:])(\d{2}.*)/;
/** What stripes and creases are read as. */
const STROKES_ONLY = /^[١۱اأiIl|[\]=_-]+$/;
const CODE_PREFIX = /^-[A-Z]+$/;
const DIGIT_GROUP = /^[\d٠-٩۰-۹]+$/;

function hasCharacter(words: Word[], characterClass: RegExp): boolean {
  return words.some((word) => characterClass.test(word.text));
}

/** In right-to-left text, the code RN-٤٤ is displayed as ٤٤ with -RN to its right. */
function joinPrefixedCodes(words: Word[]): Word[] {
  const isCode = (number: Word, prefix: Word) =>
    ARABIC_DIGIT.test(number.text) && CODE_PREFIX.test(prefix.text);
  return splitWhere(words, (previous, next) => !isCode(previous, next)).flatMap((parts) => {
    const [number, prefix] = parts;
    return number && prefix
      ? [{ ...number, right: prefix.right, text: `${prefix.text.slice(1)}-${number.text}` }]
      : parts;
  });
}

/** Separates the Latin phrases of a bilingual segment from the rest. An ASCII number stays with a Latin phrase. */
function splitByScript(words: Word[]): Word[][] {
  const runs = splitWhere(
    words,
    (previous, next) => hasArabicScript(previous.text) !== hasArabicScript(next.text),
  );
  return splitWhere(runs, (previous, next) => hasCharacter([...previous, ...next], LATIN_LETTER)).map(
    (group) => group.flat(),
  );
}

/** Reverses a right-to-left phrase. The digit groups of a card or phone number still run left to right. */
function toLogicalOrder(words: Word[]): Word[] {
  if (!hasCharacter(words, ARABIC_LETTER)) return words;
  return splitWhere(
    words,
    (previous, next) => !(DIGIT_GROUP.test(previous.text) && DIGIT_GROUP.test(next.text)),
  )
    .reverse()
    .flat()
    .map((word) => ({ ...word, text: word.text.replace(LEADING_PUNCTUATION, '$2$1') }));
}

function isText(words: Word[]): boolean {
  if (words.every((word) => STROKES_ONLY.test(word.text))) return false;
  if (hasCharacter(words, NUMBER)) return true;
  const isShort = words.every((word) => word.text.length <= MAX_SHORT_TEXT_LENGTH);
  return (
    [LATIN_LETTER, ARABIC_LETTER, ANY_DIGIT, /[$€£]/].some((characterClass) =>
      hasCharacter(words, characterClass),
    ) && getMeanConfidence(words) >= (isShort ? MIN_SHORT_TEXT_CONFIDENCE : MIN_TEXT_CONFIDENCE)
  );
}

/** A line with numbers is as certain as its worst number, however well its label was read. */
function getLineConfidence(words: Word[]): number {
  const numbers = words.filter((word) => ANY_DIGIT.test(word.text));
  return numbers.length > 0 ? Math.min(...numbers.map((word) => word.confidence)) : getMeanConfidence(words);
}

/** Turns the `words` of a segment at `box`, ordered from left to right, into one line for each script. */
export function assembleLines(words: Word[], box: Box, pageSize: Size): RecognizedLine[] {
  return splitByScript(joinPrefixedCodes(words))
    .filter(isText)
    .map((phrase) => {
      const { left, right } = uniteSpans(phrase);
      return {
        text: toLogicalOrder(phrase)
          .map((word) => word.text)
          .join(' '),
        confidence: getLineConfidence(phrase),
        boundingBox: toBoundingBox({ ...box, left: box.left + left, right: box.left + right }, pageSize),
        ...(phrase.some((word) => word.hasUnverifiedDigits) && { hasUnverifiedDigits: true }),
      };
    });
}
