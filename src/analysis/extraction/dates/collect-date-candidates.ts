import { findDatePrepositions } from '../../labels/find-labels';
import { isDirectPair, type LabelledValue, pairLabels } from '../../labels/pair-labels';
import { getLineSpan, getWords } from '../../layout/span';
import type { DateSpan, ParsedDocument } from '../../parse-pages';
import { groupBy } from '../../group-by';
import { type DateCandidate, hasRole, type RoleEvidence } from './date-candidate';
import { relateDates } from './relate-dates';

type DatePair = LabelledValue<DateSpan>;

/** A preposition governs a date that follows it in its line, or that is in the next cell when it ends its line. */
function governsDate({ label, position, gapWordCount }: DatePair): boolean {
  const wordsAfter = getWords(getLineSpan(label.line, label.end));
  const endsLine = position !== 'behind_in_row' && !wordsAfter.some((word) => word.script === label.script);
  return gapWordCount === 0 && (position === 'later_in_line' || endsLine);
}

/** A preposition says more than the bare word "date", as in "until date". */
function listEvidence(
  labelPairs: readonly DatePair[],
  prepositionPairs: readonly DatePair[],
): RoleEvidence[] {
  const labels = labelPairs
    .filter(({ label }) => label.role !== 'date' || prepositionPairs.length === 0)
    .map((pair) => ({
      role: pair.label.role,
      isDirect: isDirectPair(pair),
      isHeading: pair.position === 'below',
    }));
  const prepositions = prepositionPairs.map(({ label }) => ({ role: label.role, isDirect: false }));
  return [...labels, ...prepositions];
}

/** Returns the dates of `document` that can be a field, with what labels, prepositions and ranges say about them. */
export function collectDateCandidates(document: ParsedDocument): DateCandidate[] {
  const { dates, labels, lines } = document;
  const labelPairs = groupBy(
    pairLabels(labels, 'date', dates, (span) => Number(span.needsLabel)).filter(
      ({ value, gapWordCount }) => !value.needsLabel || gapWordCount === 0,
    ),
    (pair) => pair.value,
  );
  const prepositionPairs = groupBy(
    pairLabels(findDatePrepositions(lines), 'date', dates).filter(governsDate),
    (pair) => pair.value,
  );

  const candidates = dates
    .map((span) => ({
      span,
      evidence: listEvidence(labelPairs.get(span) ?? [], prepositionPairs.get(span) ?? []),
    }))
    .filter(({ span, evidence }) => !span.needsLabel || evidence.length > 0);
  relateDates(candidates, document);
  return candidates.filter((candidate) => !hasRole(candidate, 'other_date'));
}
