import type { Category } from '../../../domain/document';
import { countDaysBetween, type IsoDate } from '../../../domain/time';
import { MIN_HOLDER_AGE_DAYS } from '../../dates/read-date';
import { isContentWord } from '../../labels/find-labels';
import type { LabelRole } from '../../labels/label-roles';
import type { ParsedDocument } from '../../parse-pages';
import { rangesOverlap } from '../../text/text-range';
import { type FoundDate, listReasons } from '../found-value';
import {
  chooseAmongEquals,
  type DateRule,
  isPlausible,
  type ReadCandidate,
  readCandidates,
} from './choose-date';
import { type DateCandidate, hasRole } from './date-candidate';

interface GuessContext {
  category: Category;
  issueDate: IsoDate | undefined;
  document: ParsedDocument;
}

/** These may have an unlabelled date at the top, and a deadline in any wording. */
const CORRESPONDENCE_CATEGORIES: readonly Category[] = ['letter', 'bill', 'other'];
const NON_PAYMENT_ROLES: readonly LabelRole[] = ['expiry', 'due', 'range_start', 'range_end'];
const NON_DEADLINE_ROLES: readonly LabelRole[] = [
  'birth',
  'issue',
  'first_issue',
  'start',
  'range_start',
  'passport_expiry',
];

function isBesideTime({ span }: DateCandidate): boolean {
  return span.line.row.some((line) => /\d:\d\d/.test(line.folded));
}

/** A dateline has no label and at most one other word, the place. */
function isDateline({ span, evidence }: DateCandidate): boolean {
  return (
    evidence.length === 0 &&
    span.line.words.filter((word) => isContentWord(word) && !rangesOverlap(word, span)).length <= 1
  );
}

/** A receipt's only date, or the one beside a time, needs no label. */
function guessPaymentDate(rule: DateRule, candidates: readonly ReadCandidate[]): FoundDate | undefined {
  const timedCandidates = candidates.filter(isBesideTime);
  const isDeadline = (candidate: DateCandidate) => hasRole(candidate, 'expiry', 'before', 'until');
  const clearCandidates = candidates.filter(
    (candidate) => !isDeadline(candidate) && candidate.reading.reviewReasons.length === 0,
  );
  const equals = [timedCandidates, clearCandidates].find((group) => group.length > 0) ?? candidates;
  return chooseAmongEquals(rule, equals, listReasons({ missing_label: equals.every(isDeadline) }));
}

function guessIssueDate(
  rule: DateRule,
  candidates: readonly ReadCandidate[],
  today: IsoDate,
): FoundDate | undefined {
  const datelines = candidates.filter(
    (candidate) => candidate.reading.date <= today && isDateline(candidate),
  );
  return chooseAmongEquals(rule, datelines.slice(0, 1), []);
}

function guessBirthDate(
  rule: DateRule,
  candidates: readonly ReadCandidate[],
  today: IsoDate,
): FoundDate | undefined {
  const oldDates = candidates.filter(
    ({ reading }) => countDaysBetween(reading.date, today) > MIN_HOLDER_AGE_DAYS,
  );
  return chooseAmongEquals(
    rule,
    oldDates.filter(({ reading }) => reading.reviewReasons.length === 0),
    ['missing_label'],
  );
}

/** Proposes the last date for an expiry and the first for a deadline, and offers the others for review. */
function guessDeadline(
  rule: DateRule,
  candidates: readonly ReadCandidate[],
  context: GuessContext,
): FoundDate | undefined {
  const laterDates = candidates
    .filter(({ reading }) => reading.date > (context.issueDate ?? ''))
    .filter((candidate) => rule.isRequired || !hasRole(candidate, 'range_end'))
    .sort((first, second) => (first.reading.date < second.reading.date ? -1 : 1));
  const futureDates = laterDates.filter(({ reading }) => reading.date > context.document.today);
  const proposals = futureDates.length > 0 || !rule.isRequired ? futureDates : laterDates;
  // The only upcoming date on a bank card can be nothing but its expiry.
  const isCertain = context.category === 'bank_card' && futureDates.length === 1;
  return chooseAmongEquals(
    rule,
    rule.key === 'expiry_date' ? proposals.reverse() : proposals,
    listReasons({ missing_label: !isCertain }),
  );
}

/** Returns a date for `rule` from `unusedCandidates`, when no label fits the rule. */
export function guessDate(
  rule: DateRule,
  unusedCandidates: readonly DateCandidate[],
  context: GuessContext,
): FoundDate | undefined {
  if (rule.qualifier) return undefined;
  const { category, document } = context;
  const excludedRoles = rule.key === 'payment_date' ? NON_PAYMENT_ROLES : NON_DEADLINE_ROLES;
  const eligibleCandidates = unusedCandidates
    .filter(({ span }) => !span.needsLabel || category === 'bank_card')
    .filter(
      ({ evidence }) => !evidence.some(({ role, isDirect }) => isDirect && excludedRoles.includes(role)),
    );
  const candidates = readCandidates(eligibleCandidates, rule.key, document).filter(isPlausible);

  const isCorrespondence = CORRESPONDENCE_CATEGORIES.includes(category);
  if (rule.key === 'payment_date') return guessPaymentDate(rule, candidates);
  if (rule.key === 'birth_date') return guessBirthDate(rule, candidates, document.today);
  if (rule.key === 'issue_date' && isCorrespondence) return guessIssueDate(rule, candidates, document.today);
  const isDeadline = rule.isRequired || (rule.key === 'due_date' && isCorrespondence);
  return isDeadline ? guessDeadline(rule, candidates, context) : undefined;
}
