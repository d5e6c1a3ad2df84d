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
/** What follows the start of a range: ` to `, ` -`, ` لغايت ` */
const RANGE_CONNECTIVE = /^ ?[مه]? (?:[-–—~]|to|until|till|الي|حتي|تا|لغايت|لغايه)(?: |$)/;
const MAX_CONNECTIVE_WORD_COUNT = 3;
/** A date is compared with this many dates after it. */
const NEIGHBOUR_COUNT = 4;

function isNextInRow(first: DateCandidate, second: DateCandidate): boolean {
  const { row } = first.span.line;
  const indices = [row.indexOf(first.span.line), row.indexOf(second.span.line)];
  const linesBetween = row.slice(Math.min(...indices) + 1, Math.max(...indices));
  return !indices.includes(-1) && !linesBetween.some((line) => /\d{4}/.test(line.folded));
}

function precedesConnective({ span }: DateCandidate): boolean {
  return RANGE_CONNECTIVE.test(span.line.folded.slice(span.end));
}

/** Returns whether `start` and `end`, which are in different lines, are the two ends of a range. */
function opensAndCloses(start: DateCandidate, end: DateCandidate): boolean {
  if (end.evidence.length === 0) {
    return (
      hasRole(start, 'period') && (precedesConnective(start) || start.span.line.row.includes(end.span.line))
    );
  }
  const isOtherPeriod = hasRole(start, 'other_date') && precedesConnective(start);
  return (isOtherPeriod || hasRole(start, 'from', 'period', 'start')) && hasRole(end, 'until');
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

/** "Validity: 60 days from 02/01/2027" labels a start, and so does a period whose end is unreadable. */
function markOpenRange(candidate: DateCandidate): void {
  if (hasRole(candidate, 'range_end', 'until')) return;
  const isOpen =
    hasRole(candidate, 'from') || (hasRole(candidate, 'period') && precedesConnective(candidate));
  if (isOpen && hasRole(candidate, 'period', 'expiry'))
    candidate.evidence = [{ role: 'start', isDirect: true }];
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

  if (
    firstDate &&
    secondDate &&
    (firstDate.calendar === 'gregorian') !== (secondDate.calendar === 'gregorian')
  ) {
    // One day in two calendars: 1448/05/14 هـ الموافق 25/10/2026
    if (first.evidence.length === 0) first.evidence = second.evidence;
    else if (second.evidence.length === 0) second.evidence = first.evidence;
  } else if (
    ![first, second].some((date) => hasRole(date, 'range_start', 'range_end')) &&
    formsRange(first, second)
  ) {
    // Right-to-left layout can put the end of a range first, but not within "from ... to ...".
    const isOrderStated = first.span.line === second.span.line && hasRole(second, 'until');
    if (!isOrderStated && firstDate && secondDate && secondDate.date < firstDate.date)
      markRange(second, first);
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
  candidates.forEach(markOpenRange);
}
