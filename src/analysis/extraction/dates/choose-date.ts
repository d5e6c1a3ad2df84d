import type { DateFieldKey, FieldReviewReason } from '../../../domain/extracted-field';
import { countDaysBetween, type IsoDate } from '../../../domain/time';
import { readDate, type ResolvedDate } from '../../dates/read-date';
import type { FieldRule } from '../../document-types/document-type';
import type { ParsedDocument } from '../../parse-pages';
import { createPhraseTest } from '../../text/phrase-index';
import { type FoundDate, getRecognitionDoubts, listReasons } from '../found-value';
import { type DateCandidate, hasRole } from './date-candidate';

export interface DateRule extends FieldRule {
  key: DateFieldKey;
}

export interface ReadCandidate extends DateCandidate {
  reading: ResolvedDate;
}

/** Published lunar tables differ by up to this many days. */
const MAX_CALENDAR_DIFFERENCE_DAYS = 2;

const mentionsExtension = createPhraseTest(`
  extended, revised, postponed, rescheduled, moved to
  {تم|تقرر} {تمديد|تأجيل}, بعد التمديد, مددت, الموعد الجديد
  تمدید {شد|شده|گردید}, به تعویق, مهلت جدید`);

export function readCandidates(
  candidates: readonly DateCandidate[],
  key: DateFieldKey,
  { dateConventions, today }: ParsedDocument,
): ReadCandidate[] {
  return candidates.flatMap((candidate) => {
    const reading = readDate(candidate.span, key, dateConventions, today);
    return reading ? { ...candidate, reading } : [];
  });
}

export function isPlausible({ reading }: ReadCandidate): boolean {
  return !reading.reviewReasons.includes('implausible_date');
}

function isSameDay(first: ResolvedDate, second: ResolvedDate): boolean {
  const tolerance = first.calendar === second.calendar ? 0 : MAX_CALENDAR_DIFFERENCE_DAYS;
  return Math.abs(countDaysBetween(first.date, second.date)) <= tolerance;
}

/**
 * Returns the first of `equals`, the candidates with equally good evidence, or the first Gregorian one. Those
 * that disagree with it become its alternatives.
 */
export function chooseAmongEquals(
  rule: DateRule,
  equals: readonly ReadCandidate[],
  extraReasons: readonly FieldReviewReason[],
): FoundDate | undefined {
  const contenders = equals.some(isPlausible) ? equals.filter(isPlausible) : equals;
  const chosen = contenders.find(({ reading }) => reading.calendar === 'gregorian') ?? contenders[0];
  if (!chosen) return undefined;
  const { reviewReasons, ...reading } = chosen.reading;
  const rivals = contenders
    .map((other) => other.reading)
    .filter((other) => !isSameDay(other, chosen.reading));
  const isConfirmed = contenders.some(
    (other) => other.reading.calendar !== reading.calendar && isSameDay(other.reading, chosen.reading),
  );
  const alternatives = [...(isConfirmed ? [] : reading.alternatives), ...rivals];
  return {
    rule,
    content: { type: 'date', ...reading, alternatives },
    span: chosen.span,
    reviewReasons: [
      ...(isConfirmed ? [] : [...reviewReasons, ...getRecognitionDoubts(chosen.span)]),
      ...listReasons({ conflicting_values: rivals.length > 0 }),
      ...extraReasons,
    ],
  };
}

/**
 * Returns a lower number for better evidence: any direct label beats context, and then the rule's order
 * counts.
 */
function rankEvidence({ evidence }: DateCandidate, { roles }: DateRule): number {
  const directEvidence = evidence.filter(({ isDirect }) => isDirect);
  const ranks = (directEvidence.length > 0 ? directEvidence : evidence)
    .filter(({ role }) => roles.includes(role))
    .map(({ role, isDirect }) => roles.indexOf(role) + (isDirect ? 0 : roles.length));
  return Math.min(...ranks);
}

/** Of several instalments the next one counts. Later pages may be other letters, or be about other people. */
function narrowEquals(equals: ReadCandidate[], key: DateFieldKey, today: IsoDate): ReadCandidate[] {
  if (key === 'due_date') {
    const isPast = ({ reading }: ReadCandidate) => Number(reading.date < today);
    return [...equals].sort((first, second) => isPast(first) - isPast(second));
  }
  if (key === 'expiry_date') return equals;
  return equals.filter(({ span }) => span.line.pageIndex === equals[0]?.span.line.pageIndex);
}

/**
 * Returns whether a deadline that only one word supports may be another date: it has passed, the word is a
 * bare "by" on a bill, or one of `rivals` is upcoming too.
 */
function isContextWeak(
  chosen: ReadCandidate,
  rivals: readonly ReadCandidate[],
  rule: DateRule,
  today: IsoDate,
): boolean {
  const roles = rule.roles.filter((role) => hasRole(chosen, role));
  if (roles.length > 1) return false;
  if (chosen.reading.date < today) return true;
  return (
    (rule.isRequired === true && rule.key === 'due_date' && hasRole(chosen, 'before', 'until')) ||
    rivals.some(({ reading }) => reading.date > today)
  );
}

/**
 * Returns the date whose labels fit `rule` best. A later date to which a deadline is extended replaces it,
 * flagged.
 */
export function chooseLabelledDate(
  rule: DateRule,
  candidates: readonly DateCandidate[],
  document: ParsedDocument,
): FoundDate | undefined {
  const fitting = candidates.filter((candidate) => rankEvidence(candidate, rule) < Infinity);
  const readable = readCandidates(fitting, rule.key, document);
  const bestRank = Math.min(...readable.map((candidate) => rankEvidence(candidate, rule)));
  const best = readable.filter((candidate) => rankEvidence(candidate, rule) === bestRank);
  const equals = narrowEquals(best, rule.key, document.today);
  const [chosen] = equals;
  if (!chosen) return undefined;

  const hasUnreadableBetter = fitting.some(
    (candidate) => !candidate.span.needsLabel && rankEvidence(candidate, rule) < bestRank,
  );
  if (rule.key !== 'due_date' && rule.key !== 'expiry_date') {
    return chooseAmongEquals(rule, equals, listReasons({ missing_label: hasUnreadableBetter }));
  }

  const unlabelled = readCandidates(
    candidates.filter(({ span, evidence }) => !span.needsLabel && !evidence.some(({ isDirect }) => isDirect)),
    rule.key,
    document,
  );
  const rivals = unlabelled.filter(
    ({ reading }) => !equals.some((equal) => isSameDay(equal.reading, reading)),
  );
  const extensions = rivals.filter(
    ({ span, reading }) => reading.date > chosen.reading.date && span.line.row.some(mentionsExtension),
  );
  // "Your current policy expires on" is no direct label, but it contradicts a proposed period.
  const betterRoles = bestRank < rule.roles.length ? rule.roles.slice(0, bestRank) : [];
  const contradictions = rivals.filter(
    (rival) => rival.reading.date > document.today && hasRole(rival, ...betterRoles),
  );
  const isDoubtful =
    hasUnreadableBetter ||
    (bestRank >= rule.roles.length && isContextWeak(chosen, rivals, rule, document.today));
  return chooseAmongEquals(
    rule,
    [...extensions, ...equals, ...contradictions],
    listReasons({ missing_label: isDoubtful }),
  );
}
