import { readDate } from '../../dates/read-date';
import { findDatePrepositions } from '../../labels/find-labels';
import type { LabelRole } from '../../labels/label-roles';
import { isDirectPair, pairLabels } from '../../labels/pair-labels';
import { findLineBelow } from '../../layout/lay-out-pages';
import type { DateSpan, ParsedDocument } from '../../parse-pages';

export interface RoleEvidence {
  role: LabelRole;
  /** `label`: directly labelled. `context`: by a preposition, a range, or a label with unknown words around it. */
  source: 'label' | 'context';
}

export interface DateCandidate {
  span: DateSpan;
  evidence: RoleEvidence[];
}

/** The label of a range applies to its end when it has one of these roles. */
const RANGE_END_ROLES: readonly LabelRole[] = ['period', 'expiry', 'end', 'insurance_expiry', 'due'];
/** ` - `, `م - ` */
const RANGE_DASH = /^ ?[مه]? ?[-–—~] ?$/;

export function hasRole(candidate: DateCandidate, ...roles: LabelRole[]): boolean {
  return candidate.evidence.some(({ role }) => roles.includes(role));
}

function formsRange(first: DateCandidate, second: DateCandidate): boolean {
  const [firstLine, secondLine] = [first.span.line, second.span.line];
  if (firstLine === secondLine) {
    const isPeriod =
      hasRole(first, 'period') && !/\d/.test(firstLine.folded.slice(first.span.end, second.span.start));
    return (
      isPeriod ||
      hasRole(second, 'until') ||
      RANGE_DASH.test(firstLine.folded.slice(first.span.end, second.span.start))
    );
  }
  if (firstLine.row.includes(secondLine)) {
    return (
      [first, second].some((date) => hasRole(date, 'until')) &&
      [first, second].some((date) => hasRole(date, 'from', 'period', 'start', 'other_date'))
    );
  }
  return (
    findLineBelow(firstLine) === secondLine && hasRole(second, 'until') && hasRole(first, 'from', 'period')
  );
}

/** Marks the earlier date as the start and the later one as the end, whichever the layout puts first. */
function markRange(first: DateCandidate, second: DateCandidate, document: ParsedDocument): void {
  const [firstDate, secondDate] = [first, second].map(({ span }) =>
    readDate(span, 'expiry_date', document.dateConventions, document.today),
  );
  // One day printed in two calendars is no range.
  if (firstDate && secondDate && firstDate.calendar !== secondDate.calendar) return;
  const [start, end] =
    firstDate && secondDate && secondDate.date < firstDate.date ? [second, first] : [first, second];
  const labels = [...first.evidence, ...second.evidence].filter(
    ({ role }) => !['from', 'until', 'date'].includes(role),
  );
  start.evidence = [
    ...labels.filter(({ role }) => !RANGE_END_ROLES.includes(role)),
    { role: 'from', source: 'label' },
  ];
  end.evidence = [
    ...labels.filter(({ role }) => RANGE_END_ROLES.includes(role) || role === 'other_date'),
    { role: 'until', source: 'label' },
  ];
}

/** Gives a date that is repeated in a second calendar the labels of the first: `1448/05/14 هـ الموافق 25/10/2026`. */
function shareLabelsAcrossCalendars(
  first: DateCandidate,
  second: DateCandidate,
  document: ParsedDocument,
): void {
  const { line } = first.span;
  const isAdjacent = line.row.includes(second.span.line) || findLineBelow(line) === second.span.line;
  if (!isAdjacent || (first.evidence.length > 0 && second.evidence.length > 0)) return;
  const [firstCalendar, secondCalendar] = [first, second].map(
    ({ span }) => readDate(span, 'expiry_date', document.dateConventions, document.today)?.calendar,
  );
  if (!firstCalendar || !secondCalendar || firstCalendar === secondCalendar) return;
  first.evidence = second.evidence = [...first.evidence, ...second.evidence];
}

/** Returns each date of `document` with what its labels, prepositions and ranges say about it. */
export function collectDateCandidates(document: ParsedDocument): DateCandidate[] {
  const { dates, labels, lines } = document;
  const evidenceBySpan = new Map<DateSpan, RoleEvidence[]>(dates.map((span) => [span, []]));
  for (const pair of pairLabels(labels, 'date', dates, (span) => Number(span.needsLabel))) {
    if (pair.value.needsLabel && pair.gapWordCount > 0) continue;
    evidenceBySpan
      .get(pair.value)
      ?.push({ role: pair.label.role, source: isDirectPair(pair) ? 'label' : 'context' });
  }
  for (const { label, value, position, gapWordCount } of pairLabels(
    findDatePrepositions(lines),
    'date',
    dates,
  )) {
    const precedesDate =
      position === 'later_in_line' || !/[\p{L}\d]{3}/u.test(label.line.folded.slice(label.end));
    if (precedesDate && gapWordCount === 0)
      evidenceBySpan.get(value)?.push({ role: label.role, source: 'context' });
  }

  const candidates = [...evidenceBySpan]
    .map(([span, evidence]) => ({ span, evidence }))
    .filter(({ span, evidence }) => !span.needsLabel || evidence.length > 0);
  candidates.forEach((second, index) => {
    const first = candidates[index - 1];
    if (!first) return;
    if (formsRange(first, second)) markRange(first, second, document);
    shareLabelsAcrossCalendars(first, second, document);
  });
  return candidates.filter((candidate) => !hasRole(candidate, 'other_date'));
}
