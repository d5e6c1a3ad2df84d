import { findLineBelow, type TextLine } from '../../layout/lay-out-pages';
import { getFoldedText, getLineSpan, getPrintedText, type Span } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { rangesOverlap } from '../../text/text-range';
import { findNameVocabulary, isOrganizationKind, type NameVocabulary } from './name-vocabulary';
import type { Name } from './read-name';

type NamePart = Span & NameVocabulary;

const LETTERHEAD_LINE_COUNT = 8;
const SCORES = { legalForm: 6, trade: 0.75, perRow: -1, singleWord: -0.5, uncertainText: -3 };
const MIN_NAME_LETTER_COUNT = 2;
const MAX_OWN_WORD_COUNT = 7;
/** A logo is recognized as a few letters with a lower confidence than this. */
const MIN_CONFIDENCE = 0.65;

/** `(ele ach loo`: several words that start in lower case are handwriting or a fragment */
const LOWER_CASE_WORDS = /^\(?[a-z]\S* /;
/** `#0042 ` */
const STORE_NUMBER = /^#?\d{4,} /;
/** A line with a label, an address on the web or a number: `tel: `, `company reg no`, `12/10` */
const DETAIL_LINE = /[:@•<]|\d{4}|\d[/.]\d|www\.|\b(?:no|reg)\b/;
/**
 * What follows the name in `Example Supply, Muscat`, `Example - Monthly Bill` and `Example Ltd (123456-X)`
 */
const NAME_END = / [-–|] |[,،] (?!inc|llc|ltd)| ?\([^)]*\d{4}| [a-z]{0,2}\d{5}| (?:tax )?invoice$/;
/** A line that cannot start a name: `& Sons`, `(Gulf) Ltd`, `East) Ltd` */
const CONTINUATION_START = /^[&(]|^[^(]*\)/;
/** A line that cannot end a name: `Example &`, `Example (Middle` */
const OPEN_END = /&$|\([^)]*$/;

function findNamePart(line: TextLine, { labels }: ParsedDocument): NamePart[] {
  const span = getLineSpan(
    line,
    STORE_NUMBER.exec(line.folded)?.[0].length,
    NAME_END.exec(line.folded)?.index,
  );
  if (DETAIL_LINE.test(getFoldedText(span))) return [];
  const part = { ...span, ...findNameVocabulary(span) };
  if (part.ownWords.length > MAX_OWN_WORD_COUNT) return [];
  if (part.kinds.some(isOrganizationKind)) return [part];

  const lineLabels = labels.get(line) ?? [];
  const freeWords = part.ownWords.filter((word) => !lineLabels.some((label) => rangesOverlap(label, word)));
  const letterCount = freeWords.reduce((count, word) => count + word.end - word.start, 0);
  const isOtherText =
    part.kinds.includes('address') ||
    part.kinds.includes('heading') ||
    ((part.kinds.includes('place') || lineLabels.length > 0) && freeWords.length < 2);
  return letterCount >= MIN_NAME_LETTER_COUNT && !isOtherText ? [part] : [];
}

/** Returns whether `next` is the rest of a name whose last part so far is `previous`. */
function continuesName(previous: NamePart, next: NamePart): boolean {
  if (previous.line.isRightToLeft || next.line.isRightToLeft) return false;
  if (findLineBelow(previous.line) !== next.line) return false;
  if (OPEN_END.test(getFoldedText(previous))) return true;
  if (next.leadingKind === 'legal_form') return true;
  if (previous.kinds.includes('legal_form')) return false;
  const isCompanyName = next.kinds.includes('legal_form') || OPEN_END.test(getFoldedText(next));
  return isCompanyName && (next.leadingKind === 'trade' || CONTINUATION_START.test(getFoldedText(next)));
}

/**
 * Returns the first lines of `document` row by row. In a row, Latin text goes left to right and precedes
 * Arabic.
 */
function listLetterheadLines({ lines }: ParsedDocument): TextLine[] {
  const orderRow = (row: TextLine[]) => [
    ...row.filter((line) => !line.isRightToLeft),
    ...row.filter((line) => line.isRightToLeft).reverse(),
  ];
  return [...new Set(lines.slice(0, LETTERHEAD_LINE_COUNT).flatMap((line) => orderRow(line.row)))];
}

function scoreName(parts: readonly NamePart[], index: number): number {
  const kinds = parts.flatMap((part) => part.kinds);
  const hasOwnWords = parts.some((part) => part.ownWords.length > 0 || part.kinds.includes('place'));
  const kindScore = Math.max(
    kinds.includes('legal_form') ? SCORES.legalForm : 0,
    kinds.includes('trade') ? SCORES.trade : 0,
  );
  const isUncertain = parts.every(
    ({ line: { source } }) => source.confidence < MIN_CONFIDENCE || LOWER_CASE_WORDS.test(source.text),
  );
  const isSingleWord = parts.flatMap((part) => part.line.words).length === 1;
  return (
    (hasOwnWords ? kindScore : 0) +
    (isSingleWord ? SCORES.singleWord : 0) +
    (isUncertain ? SCORES.uncertainText : 0) +
    index * SCORES.perRow
  );
}

/** Returns the names at the top of the first page that can be its issuer, best first. */
export function findLetterheadNames(document: ParsedDocument): (Name & { isOrganization: boolean })[] {
  const names: [NamePart, ...NamePart[]][] = [];
  for (const part of listLetterheadLines(document).flatMap((line) => findNamePart(line, document))) {
    const unfinishedName = names.find((parts) => continuesName(parts.at(-1) ?? parts[0], part));
    if (unfinishedName) unfinishedName.push(part);
    else names.push([part]);
  }
  return names
    .map((parts, index) => ({ parts, score: scoreName(parts, index) }))
    .sort((first, second) => second.score - first.score)
    .map(({ parts }) => ({
      text: parts.map(getPrintedText).join(' '),
      span: parts[0],
      isOrganization: parts.some((part) => part.kinds.some(isOrganizationKind)),
    }));
}
