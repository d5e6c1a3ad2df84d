import { findDates } from '../../dates/find-dates';
import { groupBy } from '../../group-by';
import { findKeywordLabels } from '../../labels/find-keyword-labels';
import { findDatePrepositions, isContentWord, type Label } from '../../labels/find-labels';
import { isDirectPair, type LabelledValue, pairLabels } from '../../labels/pair-labels';
import { isProse } from '../../layout/lay-out-pages';
import { findLinesNear, getFoldedText, getLineSpan, getWords } from '../../layout/span';
import type { DateSpan, ParsedDocument } from '../../parse-pages';
import { type DateCandidate, hasRole, type RoleEvidence } from './date-candidate';
import { relateDates } from './relate-dates';

type DatePair = LabelledValue<DateSpan>;

const PASSPORT_WORD = /passport|جواز|گذرنامه/;

/**
 * A preposition governs a date that follows it in its line, or that is in the next cell when it ends its
 * line.
 */
function governsDate({ label, position, gapWordCount }: DatePair): boolean {
  const wordsAfter = getWords(getLineSpan(label.line, label.end));
  const endsLine = !wordsAfter.some((word) => word.script === label.script && isContentWord(word));
  return gapWordCount === 0 && (position === 'later_in_line' || endsLine);
}

/** Engines return the numbers of a right-to-left table row without words in either order. */
function hasUnknownColumnOrder({ label, value, position }: DatePair): boolean {
  const { line } = value;
  return (
    position === 'below' &&
    label.script === 'arabic' &&
    line.words.length === 0 &&
    findDates(line.folded).length > 1
  );
}

/** Returns whether the heading of `pair` continues with a word that may change it: "term begins". */
function hasLongerHeading({ label: { line, start, end, script }, position }: DatePair): boolean {
  const wordsAfter = getWords(getLineSpan(line, end)).filter(
    (word) => word.script === script && isContentWord(word),
  );
  return position === 'below' && start === 0 && wordsAfter.length === 1;
}

/** `expiry of passport`, but not `passport no. x123 expiry` */
function isAboutPassport({ role, line, start, end }: Label): boolean {
  if (role !== 'expiry') return false;
  const textBefore = line.folded.slice(0, start).split(/[\d:]/).at(-1);
  const textAfter = line.folded.slice(end).split(/[\d:]/)[0];
  return PASSPORT_WORD.test(`${textBefore} ${textAfter}`);
}

/**
 * A general label gives way to a more specific translation or preposition, as "date" does in "until date".
 */
function listEvidence(
  labelPairs: readonly DatePair[],
  prepositionPairs: readonly DatePair[],
): RoleEvidence[] {
  const roles = [...labelPairs, ...prepositionPairs].map(({ label }) => label.role);
  const labels = labelPairs
    .filter(({ label }) => label.role !== 'date' || roles.every((role) => role === 'date'))
    .filter(({ label }) => label.role !== 'expiry' || !roles.includes('passport_expiry'))
    .map((pair) => ({
      role: isAboutPassport(pair.label) ? 'passport_expiry' : pair.label.role,
      isDirect:
        isAboutPassport(pair.label) ||
        (isDirectPair(pair) && !hasUnknownColumnOrder(pair) && !hasLongerHeading(pair)),
      isHeading: pair.position === 'below',
    }));
  const prepositions = prepositionPairs.map(({ label }) => ({ role: label.role, isDirect: false }));
  return [...labels, ...prepositions];
}

/** A sentence can have a keyword that is not about its date: "to avoid disconnection, pay by". */
function isIncidentalKeyword({ role, line }: Label, hasOtherEvidence: boolean): boolean {
  if (role === 'other_date') return hasOtherEvidence || isProse(line);
  return role !== 'due' && hasOtherEvidence && isProse(line);
}

function addKeywordEvidence(candidates: readonly DateCandidate[], { lines }: ParsedDocument): void {
  const unlabelled = new Map(
    candidates
      .filter(({ span, evidence }) => !span.needsLabel && !evidence.some(({ isDirect }) => isDirect))
      .map((candidate) => [candidate.span, candidate]),
  );
  const spans = [...unlabelled.keys()];
  const keywordLabels = findKeywordLabels(findLinesNear(lines, spans), 'date');
  for (const { label, value } of pairLabels(keywordLabels, 'date', spans)) {
    const candidate = unlabelled.get(value);
    if (!candidate || (isProse(value.line) && label.line !== value.line)) continue;
    const otherEvidence = candidate.evidence.filter(({ role }) => role !== 'date');
    // The Arabic for "final date" contains the keyword for an end.
    if (label.role === 'expiry' && hasRole(candidate, 'due')) continue;
    if (isIncidentalKeyword(label, otherEvidence.length > 0)) continue;
    candidate.evidence = [...otherEvidence, { role: label.role, isDirect: false }];
  }
}

/**
 * Returns the dates of `document` that can be a field, with what labels, prepositions and ranges say about
 * them.
 */
export function collectDateCandidates(document: ParsedDocument): DateCandidate[] {
  const { dates, labels, lines } = document;
  const labelPairs = groupBy(
    pairLabels(labels, 'date', dates, (span) => Number(span.needsLabel)).filter(
      ({ value, gapWordCount }) => !value.needsLabel || gapWordCount === 0,
    ),
    (pair) => pair.value,
  );
  const prepositionPairs = groupBy(
    pairLabels(findDatePrepositions(findLinesNear(lines, dates)), 'date', dates).filter(governsDate),
    (pair) => pair.value,
  );

  const candidates = dates
    .map((span) => ({
      span,
      evidence: listEvidence(labelPairs.get(span) ?? [], prepositionPairs.get(span) ?? []),
    }))
    .filter(
      ({ span, evidence }) =>
        !span.needsLabel || evidence.length > 0 || getFoldedText(span) === span.line.folded,
    );
  relateDates(candidates, document);
  addKeywordEvidence(candidates, document);
  return candidates.filter((candidate) => !hasRole(candidate, 'other_date'));
}
