import type { Category } from '../../../domain/document';
import type { IsoDate } from '../../../domain/time';
import { isContentWord } from '../../labels/find-labels';
import type { ParsedDocument } from '../../parse-pages';
import { rangesOverlap } from '../../text/words';
import type { FoundDate } from '../found-value';
import {
  chooseAmongEquals,
  type DateRule,
  isPlausible,
  type ReadCandidate,
  readCandidates,
} from './choose-date';
import { type DateCandidate, hasRole } from './date-candidate';

export interface GuessContext {
  category: Category;
  issueDate: IsoDate | undefined;
  document: ParsedDocument;
}

const DATELINE_CATEGORIES: readonly Category[] = ['letter', 'bill', 'other'];

function isBesideTime({ span }: DateCandidate): boolean {
  return span.line.row.some((line) => /\d:\d\d/.test(line.folded));
}

/** A dateline has at most one other word, the place. */
function isDateline({ span }: DateCandidate): boolean {
  return span.line.words.filter((word) => isContentWord(word) && !rangesOverlap(word, span)).length <= 1;
}

/** A receipt's only date, or the one beside a time, needs no label. */
function guessPaymentDate(rule: DateRule, candidates: readonly ReadCandidate[]): FoundDate | undefined {
  const timedCandidates = candidates.filter(isBesideTime);
  const clearCandidates = candidates.filter(({ reading }) => reading.reviewReasons.length === 0);
  const equals = [timedCandidates, clearCandidates].find((group) => group.length > 0) ?? candidates;
  return chooseAmongEquals(rule, equals, []);
}

/** Proposes the last date for an expiry and the first for a deadline, and offers the others for review. */
function guessDeadline(rule: DateRule, candidates: readonly ReadCandidate[]): FoundDate | undefined {
  const sorted = [...candidates].sort((first, second) => (first.reading.date < second.reading.date ? -1 : 1));
  return chooseAmongEquals(rule, rule.key === 'expiry_date' ? sorted.reverse() : sorted, ['missing_label']);
}

/** Returns a date for `rule` from `unusedCandidates`, when no label fits the rule. */
export function guessDate(
  rule: DateRule,
  unusedCandidates: readonly DateCandidate[],
  { category, issueDate, document }: GuessContext,
): FoundDate | undefined {
  if (rule.qualifier) return undefined;
  const unlabelled = unusedCandidates.filter(
    (candidate) =>
      !candidate.span.needsLabel &&
      !hasRole(candidate, 'birth', 'issue', 'first_issue', 'start', 'range_start', 'from', 'passport_expiry'),
  );
  const candidates = readCandidates(unlabelled, rule.key, document).filter(isPlausible);
  if (rule.key === 'payment_date') {
    return guessPaymentDate(
      rule,
      candidates.filter((candidate) => !hasRole(candidate, 'expiry', 'due', 'before', 'until')),
    );
  }
  if (rule.key === 'issue_date' && DATELINE_CATEGORIES.includes(category)) {
    const datelines = candidates.filter(
      (candidate) =>
        candidate.evidence.length === 0 && candidate.reading.date <= document.today && isDateline(candidate),
    );
    return chooseAmongEquals(rule, datelines.slice(0, 1), []);
  }
  const isOptionalDeadline = rule.key === 'due_date' && DATELINE_CATEGORIES.includes(category);
  if (!rule.isRequired && !isOptionalDeadline) return undefined;
  const laterCandidates = candidates.filter(({ reading }) => reading.date > (issueDate ?? ''));
  const futureCandidates = laterCandidates.filter(({ reading }) => reading.date > document.today);
  return guessDeadline(
    rule,
    futureCandidates.length > 0 || !rule.isRequired ? futureCandidates : laterCandidates,
  );
}
