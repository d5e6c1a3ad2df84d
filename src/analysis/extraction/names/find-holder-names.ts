import type { Category } from '../../../domain/document';
import type { FieldRule } from '../../document-types/document-type';
import { BANK_CARD } from '../../document-types/payment-types';
import type { LabelRole } from '../../labels/label-roles';
import { getFoldedText, getLineSpan, getPrintedText, getWords, type Span } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { findMaskedCardNumbers } from '../../redaction/masked-card-numbers';
import { createAlternation, expandPhrases } from '../../text/expand-phrases';
import { createPhraseTest } from '../../text/phrase-index';
import { detectScript } from '../../text/script';
import type { TextPair } from './pair-text-values';

export interface Name {
  text: string;
  span: Span;
}

const HONORIFICS = expandPhrases(`
  mr, mrs, ms, miss, dr, eng
  السيد, السيدة, الآنسة, الفاضل, الفاضلة, الدكتور, الأستاذ
  {جناب|} آقای, {سرکار|} خانم, جناب`);
/** `mr. `, `dear ms `, `السيد/ ` */
const HONORIFIC = new RegExp(`^(?:dear )?(?:${createAlternation(HONORIFICS)})[ ./]+`);
/** What follows a name in a sentence: a comma, `المحترم`, `فرزند` */
const NAME_END = /[,،]| (?:المحترم|فرزند|به شماره|با كد|به كد)/;
const MAX_NAME_WORD_COUNT = 8;

const hasCardWording = createPhraseTest(
  `${BANK_CARD.cues}, credit, card, gold, classic, signature, infinite, world, rewards, valid, electronic use, کارت, انقضا`,
);

function readName(span: Span): Name[] {
  const text = getFoldedText(span);
  const start = span.start + (HONORIFIC.exec(text)?.[0].length ?? 0);
  const nameSpan = getLineSpan(span.line, start, span.start + (NAME_END.exec(text)?.index ?? text.length));
  const wordCount = getWords(nameSpan).length;
  const name = getPrintedText(nameSpan);
  // A Latin name is capitalized, unlike the rest of a sentence that starts with a label word.
  const isName = wordCount > 0 && wordCount <= MAX_NAME_WORD_COUNT && !/^[a-z]|[\d@]/.test(name);
  return isName ? [{ text: name, span: nameSpan }] : [];
}

export function findLabelledNames(pairs: readonly TextPair[], roles: readonly LabelRole[]): Name[] {
  return roles
    .flatMap((role) => pairs.filter(({ label }) => label.role === role))
    .filter(({ label }) => !(label.script === 'latin' && label.isQualified))
    .flatMap((pair) => readName(pair.value));
}

/** Joins a given name and a surname that are printed in separate rows. */
function joinNameParts(pairs: readonly TextPair[]): Name[] {
  const surnames = findLabelledNames(pairs, ['surname']);
  return findLabelledNames(pairs, ['given_name', 'name']).flatMap((givenName) => {
    const surname = surnames.find(({ text }) => detectScript(text) === detectScript(givenName.text));
    return surname ? { ...givenName, text: `${givenName.text} ${surname.text}` } : [];
  });
}

/** The holder of a bank card is the line of plain words nearest after its number. */
function findCardholder({ lines, labels }: ParsedDocument): Name[] {
  const numberLine = findMaskedCardNumbers(lines)[0]?.line;
  if (!numberLine) return [];
  return lines
    .slice(lines.indexOf(numberLine))
    .filter((line) => line.words.length > 1 && labels.get(line)?.length === 0 && !hasCardWording(line))
    .flatMap((line) => readName(getLineSpan(line)));
}

function findAddressee({ lines }: ParsedDocument): Name[] {
  return lines.filter((line) => HONORIFIC.test(line.folded)).flatMap((line) => readName(getLineSpan(line)));
}

/** Returns the candidates for the holder's name, best first. */
export function findHolderNames(
  rule: FieldRule,
  pairs: readonly TextPair[],
  category: Category,
  document: ParsedDocument,
): Name[] {
  if (rule.qualifier) return findLabelledNames(pairs, rule.roles);
  const mrzName = document.mrz?.name;
  return [
    ...joinNameParts(pairs),
    ...findLabelledNames(pairs, rule.roles),
    ...(mrzName ? [{ text: mrzName.value, span: getLineSpan(mrzName.line) }] : []),
    ...findLabelledNames(pairs, ['given_name', 'surname']),
    ...(category === 'bank_card' ? findCardholder(document).slice(0, 1) : []),
    ...(category === 'letter' ? findAddressee(document) : []),
  ];
}
