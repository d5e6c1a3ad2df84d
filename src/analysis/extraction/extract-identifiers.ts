import { extractDigits } from '../../domain/digits';
import { readDate } from '../dates/read-date';
import type { DocumentType, FieldRule } from '../document-types/document-type';
import { groupBy } from '../group-by';
import { findIdentifiers, LONG_CODE } from '../identifiers/find-identifiers';
import type { NumberFormat } from '../identifiers/number-formats';
import { restoreGroupOrder } from '../identifiers/restore-group-order';
import { findKeywordLabels } from '../labels/find-keyword-labels';
import { isContentWord } from '../labels/find-labels';
import { isDirectPair, type LabelledValue, pairLabels, selectPairs } from '../labels/pair-labels';
import {
  findLinesNear,
  getFoldedText,
  getLineSpan,
  getPrintedText,
  getWords,
  type Span,
} from '../layout/span';
import type { Mrz } from '../mrz/read-mrz';
import type { ParsedDocument } from '../parse-pages';
import { type FoundText, getRecognitionDoubts, listReasons } from './found-value';

type IdentifierPair = LabelledValue<Span>;

function fitsFormat(text: string, format: NumberFormat): boolean {
  return format.pattern.test(extractDigits(text));
}

function passesFormat(text: string, format: NumberFormat): boolean {
  return fitsFormat(text, format) && (format.passesChecksum?.(extractDigits(text)) ?? true);
}

function createIdentifier(rule: FieldRule, span: Span, hasLabel: boolean): FoundText {
  const { format } = rule;
  const text = restoreGroupOrder(getPrintedText(span), (digits) => format?.pattern.test(digits) ?? true);
  const isValid = format === undefined || passesFormat(text, format);
  const isConfirmed = isValid && format?.passesChecksum !== undefined;
  const doubts = [
    ...listReasons({ checksum_failed: !isValid, missing_label: !hasLabel }),
    ...getRecognitionDoubts(span),
  ];
  return { rule, content: { type: 'verbatim', text }, span, reviewReasons: isConfirmed ? [] : doubts };
}

/** A bare "No." labels a long code, or a value that fills the line, unlike in "No. 12, Corniche Road". */
function isUsablePair(pair: IdentifierPair): boolean {
  if (pair.label.role === 'invoice_title' && pair.position !== 'later_in_line') return false;
  if (pair.label.role !== 'number' || LONG_CODE.test(getFoldedText(pair.value)))
    return pair.gapWordCount === 0;
  const wordsAfter = getWords(getLineSpan(pair.value.line, pair.value.end));
  return (
    isDirectPair(pair) && !wordsAfter.some((word) => word.script === pair.label.script && isContentWord(word))
  );
}

function findPrintedIdentifier(rule: FieldRule, pairs: readonly IdentifierPair[], spans: readonly Span[]) {
  const { format } = rule;
  const labelled = selectPairs(pairs, rule.roles).map((pair) => createIdentifier(rule, pair.value, true));
  if (!format) return labelled[0];
  const unlabelled = spans
    .filter(
      (span) =>
        /^[\d -]+$/.test(getFoldedText(span)) &&
        !pairs.some((pair) => pair.value === span && pair.label.role !== 'card_number'),
    )
    .map((span) => createIdentifier(rule, span, false));
  return (
    labelled.find(({ reviewReasons }) => reviewReasons.length === 0) ??
    labelled.find(({ content }) => fitsFormat(content.text, format)) ??
    unlabelled.find(({ content }) => passesFormat(content.text, format)) ??
    labelled[0] ??
    unlabelled.find(({ content }) => fitsFormat(content.text, format))
  );
}

/**
 * The MRZ of a passport has its number. That of an ID card may have a card serial, so the printed number
 * wins.
 */
function mergeMrzNumber(rule: FieldRule, printed: FoundText | undefined, mrz: Mrz): FoundText | undefined {
  const { format } = rule;
  const personalNumber = [mrz.optionalData, mrz.documentNumber].find(
    (number) => number && format && fitsFormat(number.value, format),
  );
  const mrzNumber = personalNumber ?? mrz.documentNumber;
  if (!mrzNumber) return printed;
  const mrzReasons = listReasons({ checksum_failed: !mrzNumber.isValid });
  const fromMrz: FoundText = {
    rule,
    content: { type: 'verbatim', text: format?.addSeparators?.(mrzNumber.value) ?? mrzNumber.value },
    span: getLineSpan(mrzNumber.line),
    reviewReasons: mrzReasons,
  };
  if (!printed) return fromMrz;

  const isSameNumber = mrz.documentKind === 'passport' || personalNumber !== undefined;
  if (!isSameNumber || !mrzNumber.isValid)
    return { ...printed, reviewReasons: [...printed.reviewReasons, ...mrzReasons] };
  const agrees = printed.content.text.replace(/[ -]/g, '').toUpperCase() === mrzNumber.value;
  if (agrees)
    return {
      ...printed,
      reviewReasons: printed.reviewReasons.filter((reason) => reason === 'checksum_failed'),
    };
  return {
    ...fromMrz,
    reviewReasons: listReasons({ conflicting_values: printed.reviewReasons.length === 0 }),
  };
}

/**
 * Returns the numbers and codes outside the MRZ that are no dates. A date can still be a part of a longer
 * code.
 */
function findIdentifierSpans({ lines, dates, dateConventions, today }: ParsedDocument): Span[] {
  const validDates = dates.filter(
    (date) => !date.needsLabel && readDate(date, 'issue_date', dateConventions, today),
  );
  const datesByLine = groupBy(validDates, (date) => date.line);
  return lines
    .filter((line) => !line.folded.includes('<<'))
    .flatMap((line) => {
      const textWithoutDates = (datesByLine.get(line) ?? [])
        .filter(({ start, end }) => !/[\w/-]/.test(line.folded.charAt(start - 1) + line.folded.charAt(end)))
        .reduce((text, { start, end }) => text.slice(0, start).padEnd(end) + text.slice(end), line.folded);
      return findIdentifiers(textWithoutDates).map((range) => ({ ...range, line }));
    });
}

/** Returns the document number and the references of `document`, each number once. */
export function extractIdentifiers(document: ParsedDocument, type: DocumentType): FoundText[] {
  const { lines, labels, mrz } = document;
  const spans = findIdentifierSpans(document);
  const listedPairs = pairLabels(labels, 'identifier', spans).filter(isUsablePair);
  const labelledSpans = new Set(
    listedPairs
      .filter((pair) => pair.label.role !== 'number' || isDirectPair(pair))
      .map((pair) => pair.value),
  );
  const otherSpans = spans.filter((span) => !labelledSpans.has(span));
  const keywordPairs = pairLabels(
    findKeywordLabels(findLinesNear(lines, otherSpans), 'identifier'),
    'identifier',
    otherSpans,
  ).filter(isUsablePair);
  const pairs = [...listedPairs, ...keywordPairs];

  const identifiers: FoundText[] = [];
  for (const rule of type.fields) {
    if (rule.key !== 'document_number' && rule.key !== 'reference') continue;
    const printed = findPrintedIdentifier(rule, pairs, spans);
    const found = mrz && rule.key === 'document_number' ? mergeMrzNumber(rule, printed, mrz) : printed;
    if (found && !identifiers.some(({ content }) => content.text === found.content.text))
      identifiers.push(found);
  }
  return identifiers;
}
