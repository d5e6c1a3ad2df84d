import { type DateFieldKey, isDateFieldKey } from '../../../domain/extracted-field';
import type { DocumentType, FieldRule } from '../../document-types/document-type';
import { getLineSpan } from '../../layout/span';
import type { Mrz } from '../../mrz/read-mrz';
import type { ParsedDocument } from '../../parse-pages';
import { type FoundDate, listReasons } from '../found-value';
import { checkDeadline } from './check-deadline';
import { chooseLabelledDate, type DateRule, readCandidates } from './choose-date';
import { collectDateCandidates } from './collect-date-candidates';
import { type DateCandidate, hasRole } from './date-candidate';
import { type BaseDates, deriveDate } from './derive-date';
import { guessDate } from './guess-date';

/** A date may be derived from, and is checked against, those before it. */
const EXTRACTION_ORDER: DateFieldKey[] = [
  'birth_date',
  'issue_date',
  'payment_date',
  'expiry_date',
  'due_date',
];

function isDateRule(rule: FieldRule): rule is DateRule {
  return isDateFieldKey(rule.key);
}

/**
 * A valid MRZ date replaces the printed one. An invalid one is used, flagged, only when nothing else was
 * read.
 */
function mergeMrzDate(
  rule: DateRule,
  printed: FoundDate | undefined,
  mrz: Mrz | null,
): FoundDate | undefined {
  const mrzDates = { birth_date: mrz?.birthDate, expiry_date: mrz?.expiryDate };
  const mrzDate =
    (rule.key === 'birth_date' || rule.key === 'expiry_date') && !rule.qualifier && mrzDates[rule.key];
  if (!mrzDate) return printed;
  const mrzReading = { date: mrzDate.value, calendar: 'gregorian' } as const;
  const agrees = printed?.content.date === mrzDate.value;
  if (printed && (agrees || !mrzDate.isValid)) {
    const content = { ...printed.content, alternatives: agrees ? [] : [mrzReading] };
    return { ...printed, content, reviewReasons: listReasons({ checksum_failed: !mrzDate.isValid }) };
  }
  const rivals = printed?.reviewReasons.length === 0 ? [printed.content] : [];
  return {
    rule,
    content: { type: 'date', ...mrzReading, alternatives: rivals },
    span: getLineSpan(mrzDate.line),
    printedText: mrzDate.printedText,
    reviewReasons: listReasons({ checksum_failed: !mrzDate.isValid, conflicting_values: rivals.length > 0 }),
  };
}

function getBaseDates(dates: readonly FoundDate[]): BaseDates {
  const find = (key: DateFieldKey, qualifier?: string) =>
    dates.find(({ rule }) => rule.key === key && rule.qualifier === qualifier)?.content;
  return { issue: find('issue_date'), start: find('issue_date', 'start'), expiry: find('expiry_date') };
}

/** A first-issue date can be decades older than the current term, so nothing is derived from it. */
function isFirstIssue(date: FoundDate, candidates: readonly DateCandidate[]): boolean {
  return candidates.some((candidate) => candidate.span === date.span && hasRole(candidate, 'first_issue'));
}

/**
 * Omits the expiry date, and a "payment date" that had passed on the day of issue and so is the previous
 * payment.
 */
function listDueDateCandidates(
  candidates: readonly DateCandidate[],
  dates: readonly FoundDate[],
  document: ParsedDocument,
) {
  const issueDate = getBaseDates(dates).issue?.date ?? document.today;
  const payments = candidates.filter(
    (candidate) => hasRole(candidate, 'payment', 'last_payment') && !hasRole(candidate, 'due'),
  );
  const omitted = [
    ...readCandidates(payments, 'due_date', document).filter(({ reading }) => reading.date <= issueDate),
    ...dates.filter(({ rule }) => rule.key === 'expiry_date'),
  ];
  return candidates.filter(({ span }) => !omitted.some((other) => other.span === span));
}

/**
 * Returns the dates of `document`: labelled or from the MRZ, else calculated from a term, else guessed and
 * flagged.
 */
export function extractDates(document: ParsedDocument, type: DocumentType): FoundDate[] {
  const { category, fields } = type;
  const allCandidates = collectDateCandidates(document);
  const rules = EXTRACTION_ORDER.flatMap((key) =>
    fields.filter(isDateRule).filter((rule) => rule.key === key),
  );

  const dates: FoundDate[] = [];
  for (const rule of rules) {
    const bases = getBaseDates(dates);
    const issueDate = bases.issue?.date;
    const candidates =
      rule.key === 'due_date' ? listDueDateCandidates(allCandidates, dates, document) : allCandidates;
    const unusedCandidates = candidates.filter(({ span }) => !dates.some((date) => date.span === span));
    const date =
      mergeMrzDate(rule, chooseLabelledDate(rule, candidates, document), document.mrz) ??
      deriveDate(rule, getBaseDates(dates.filter((other) => !isFirstIssue(other, candidates))), document) ??
      guessDate(rule, unusedCandidates, { category, issueDate, document });
    if (!date) continue;
    dates.push({
      ...date,
      reviewReasons: [...date.reviewReasons, ...checkDeadline(date, bases, type, document)],
    });
  }
  return dates;
}
