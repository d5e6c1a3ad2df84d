import { readDate } from '../../dates/read-date';
import type { LabelRole } from '../../labels/label-roles';
import { findLineBelow } from '../../layout/lay-out-pages';
import { getFoldedText, getLineSpan, getWords } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { type DateCandidate, hasRole } from './date-candidate';

/** The label of a range describes its end when it has one of these roles. */
const RANGE_END_ROLES: readonly LabelRole[] = [
  'period',
  'expiry',
  'end',
  'contract_end',
  'insurance_expiry',
  'due',
];
/** ` - `, `م - ` */
const RANGE_DASH = /^ ?[مه]? ?[-–—~] ?$/;
const MAX_CONNECTIVE_WORD_COUNT = 3;
/** A date is compared with this many dates after it. */
const NEIGHBOUR_COUNT = 4;

function isNextInRow(first: DateCandidate, second: DateCandidate): boolean {
  const { row } = first.span.line;
  const indices = [row.indexOf(first.span.line), row.indexOf(second.span.line)];
  const linesBetween = row.slice(Math.min(...indices) + 1, Math.max(...indices));
  return !indices.includes(-1) && !linesBetween.some((line) => /\d{4}/.test(line.folded));
}

function formsRange(first: DateCandidate, second: DateCandidate): boolean {
  const { line } = first.span;
  if (line === second.span.line) {
    const gap = getLineSpan(line, first.span.end, second.span.start);
    const isJoined = hasRole(first, 'from', 'start') || getWords(gap).length <= MAX_CONNECTIVE_WORD_COUNT;
    return (
      hasRole(first, 'period') ||
      (isJoined && hasRole(second, 'until')) ||
      RANGE_DASH.test(getFoldedText(gap))
    );
  }
  const opensAndCloses = (start: DateCandidate, end: DateCandidate) =>
    hasRole(start, 'from', 'period', 'start', 'other_date') && hasRole(end, 'until');
  return (
    opensAndCloses(first, second) || (line.row.includes(second.span.line) && opensAndCloses(second, first))
  );
}

function markRange(start: DateCandidate, end: DateCandidate): void {
  const labels = [...start.evidence, ...end.evidence].filter(
    ({ role }) => !['from', 'until', 'date'].includes(role),
  );
  start.evidence = [
    ...labels.filter(({ role }) => !RANGE_END_ROLES.includes(role)),
    { role: 'range_start', isDirect: true },
  ];
  end.evidence = [
    ...labels.filter(({ role }) => RANGE_END_ROLES.includes(role) || role === 'other_date'),
    { role: 'range_end', isDirect: true },
  ];
}

function relatePair(
  first: DateCandidate,
  second: DateCandidate,
  { dateConventions, today }: ParsedDocument,
): void {
  const isStacked = findLineBelow(first.span.line) === second.span.line;
  if (!isStacked && !isNextInRow(first, second)) return;
  const [firstDate, secondDate] = [first, second].map(({ span }) =>
    readDate(span, hasRole(first, 'birth') ? 'birth_date' : 'expiry_date', dateConventions, today),
  );

  if (firstDate && secondDate && firstDate.calendar !== secondDate.calendar) {
    // One day in two calendars: 1448/05/14 هـ الموافق 25/10/2026
    if (first.evidence.length === 0) first.evidence = second.evidence;
    else if (second.evidence.length === 0) second.evidence = first.evidence;
  } else if (
    ![first, second].some((date) => hasRole(date, 'range_start', 'range_end')) &&
    formsRange(first, second)
  ) {
    // Right-to-left layout can put the end of a range first.
    if (firstDate && secondDate && secondDate.date < firstDate.date) markRange(second, first);
    else markRange(first, second);
  } else if (isStacked && second.evidence.length === 0 && second.span.start === 0) {
    // A column of instalments under one heading
    second.evidence = first.evidence.filter(({ role, isHeading }) => role === 'due' && isHeading);
  }
}

/**
 * Updates the evidence of neighbouring `candidates` that form a range, repeat one day or continue a column.
 */
export function relateDates(candidates: readonly DateCandidate[], document: ParsedDocument): void {
  candidates.forEach((first, index) => {
    for (const second of candidates.slice(index + 1, index + 1 + NEIGHBOUR_COUNT))
      relatePair(first, second, document);
  });
}
