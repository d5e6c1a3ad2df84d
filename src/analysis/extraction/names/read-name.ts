import type { LabelRole } from '../../labels/label-roles';
import { selectPairs } from '../../labels/pair-labels';
import { getFoldedText, getLineSpan, getPrintedText, getWords, type Span } from '../../layout/span';
import { createAlternation, expandPhrases } from '../../text/expand-phrases';
import type { TextPair } from './pair-text-values';

export interface Name {
  text: string;
  span: Span;
  /** True when nothing but its shape says that the text is this name. */
  isGuess?: boolean;
}

const HONORIFICS = expandPhrases(`
  mr, mrs, ms, miss, dr, eng
  السيد, السيدة, الآنسة, الفاضل, الفاضلة, المكرم, المكرمة, الدكتور, الأستاذ
  {جناب|} آقای, {سرکار|} خانم, جناب`);

/** `mr. `, `dear ms `, `السيد/ ` */
export const LEADING_HONORIFIC = new RegExp(`^(?:dear )?(?:(?:${createAlternation(HONORIFICS)})[ ./]+){1,2}`);
/** What follows a name in a sentence: `المحترم`, `فرزند`, a final comma */
const NAME_END = /،|,$| (?:المحترم|فرزند|به شماره|با كد|به كد)/;
/** A word that shows a text to be a label that the tables lack. */
const LABEL_WORD = /^(?:ال)?(?:رقم|تاريخ|مده|شماره) |\b(?:date|number|policy|term|period)\b/;
const MAX_NAME_WORD_COUNT = 9;

/** Returns the name in `span` without its honorific, or nothing when the text is no name. */
export function readName(span: Span): Name[] {
  const foldedText = getFoldedText(span);
  const start = span.start + (LEADING_HONORIFIC.exec(foldedText)?.[0].length ?? 0);
  const nameSpan = getLineSpan(
    span.line,
    start,
    span.start + (NAME_END.exec(foldedText)?.index ?? foldedText.length),
  );
  const wordCount = getWords(nameSpan).length;
  const text = getPrintedText(nameSpan);
  // A Latin name is capitalized, unlike the rest of a sentence that starts with a label word.
  const isName = wordCount > 0 && wordCount <= MAX_NAME_WORD_COUNT && !/^[a-z]|[\p{Nd}@:]/u.test(text);
  return isName && !LABEL_WORD.test(getFoldedText(nameSpan)) ? [{ text, span: nameSpan }] : [];
}

export function findLabelledNames(pairs: readonly TextPair[], roles: readonly LabelRole[]): Name[] {
  return selectPairs(pairs, roles).flatMap((pair) => readName(pair.value));
}
