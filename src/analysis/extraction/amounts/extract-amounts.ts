import type { FieldReviewReason } from '../../../domain/extracted-field';
import { getCurrencyExponent } from '../../../domain/money';
import { findCashTotal } from '../../amounts/find-cash-total';
import type { DocumentType, FieldRule } from '../../document-types/document-type';
import { isDirectPair } from '../../labels/pair-labels';
import type { ParsedDocument } from '../../parse-pages';
import { type FoundValue, getRecognitionDoubts, listReasons } from '../found-value';
import { isSumOfPrevious, missesSumByOneDigit } from './check-sum';
import {
  addKeywordLabels,
  type Amount,
  type AmountCandidates,
  type AmountPair,
  collectAmounts,
} from './collect-amounts';
import { guessAmount } from './guess-amount';
import { isAmountFragment } from './is-amount-fragment';
import { contradictsChange, hasVagueRole, rankAmounts } from './rank-amounts';
import { readAmountInContext } from './read-amount-in-context';

/** Two different amounts whose scores are closer than this conflict. */
const MIN_SCORE_MARGIN = 0.75;
/** An amount with a lower score has too weak a label to be certain, unless it is the only one or a sum. */
const MIN_CERTAIN_SCORE = -5;

/** Recognition can lose a decimal point or a decimal, which shows when the other amounts all have theirs. */
function lacksUsualDecimals(amount: Amount, { pairs, prices }: AmountCandidates): boolean {
  const decimals = new RegExp(`\\D\\d{${getCurrencyExponent(amount.currency)}}$`);
  if (getCurrencyExponent(amount.currency) === 3 && /[.٫]\d\d$/.test(amount.numberText)) return true;
  const labelledLines = new Set(pairs.map((pair) => pair.value.line));
  const others = prices.filter(({ line }) => line !== amount.line && labelledLines.has(line));
  return (
    !decimals.test(amount.numberText) &&
    others.length > 0 &&
    others.every((other) => decimals.test(other.numberText))
  );
}

/**
 * Returns whether a line starts with the best label for `rule` although no amount was read for that label.
 */
function hasUnreadLabel(
  { roles: [bestRole] }: FieldRule,
  { pairs }: AmountCandidates,
  document: ParsedDocument,
) {
  return (
    !pairs.some(({ label }) => label.role === bestRole) &&
    [...document.labels.values()].some(([label]) => label?.role === bestRole && label?.start === 0)
  );
}

/** Returns whether `pair` has no specific label while another price adds up those before it. */
function mayBeTerm(pair: AmountPair, { prices }: AmountCandidates): boolean {
  if (isDirectPair(pair) && pair.label.role !== 'amount') return false;
  const sums = prices.filter((price) => isSumOfPrevious(price, prices));
  return sums.length > 0 && !sums.some((sum) => sum.amountMinor === pair.value.amountMinor);
}

function createFoundAmount(rule: FieldRule, amount: Amount, reasons: FieldReviewReason[]): FoundValue {
  return {
    rule,
    content: { type: 'amount', amountMinor: amount.amountMinor, currency: amount.currency },
    span: amount,
    reviewReasons: [
      ...reasons,
      ...listReasons({ ambiguous_amount: amount.isAmbiguous }),
      ...getRecognitionDoubts(amount),
    ],
  };
}

function chooseAmount(
  rule: FieldRule,
  listed: AmountCandidates,
  isReceipt: boolean,
  document: ParsedDocument,
) {
  const hasClearLabel = listed.pairs.some(
    (pair) => rule.roles.includes(pair.label.role) && isDirectPair(pair) && !hasVagueRole(pair),
  );
  const candidates = hasClearLabel ? listed : addKeywordLabels(listed, document);
  const [best, ...others] = rankAmounts(candidates.pairs, rule, isReceipt);
  const cashTotal = isReceipt ? findCashTotal(candidates.prices, document) : undefined;
  if (cashTotal && cashTotal.amountMinor !== best?.value.amountMinor) {
    return createFoundAmount(
      rule,
      cashTotal,
      listReasons({ conflicting_values: hasClearLabel && best?.label.role !== 'paid' }),
    );
  }
  if (!best) {
    const guess =
      rule.isRequired || rule.isUsual ? guessAmount(candidates, rule.isRequired ?? false) : undefined;
    return guess && createFoundAmount(rule, guess, ['missing_label']);
  }

  const { label, score } = best;
  const value = readAmountInContext(best, document);
  const rival = others.find((other) => other.value.amountMinor !== best.value.amountMinor);
  const hasCloseRival = rival !== undefined && score - rival.score < MIN_SCORE_MARGIN;
  const isConfirmed =
    candidates.prices.length === 1 ||
    (label.role !== 'subtotal' && isSumOfPrevious(best.value, candidates.prices));
  const isWeak = label.role === 'current_charges' || (score < MIN_CERTAIN_SCORE && !isConfirmed);
  return createFoundAmount(
    rule,
    value,
    listReasons({
      conflicting_values:
        hasCloseRival || (isReceipt && contradictsChange(value.amountMinor, candidates.pairs)),
      missing_label:
        isWeak || (!isReceipt && mayBeTerm(best, candidates)) || hasUnreadLabel(rule, candidates, document),
      ambiguous_amount: lacksUsualDecimals(value, candidates),
      unverified_digits:
        isAmountFragment(value, isReceipt) ||
        (!isReceipt && missesSumByOneDigit(best.value, candidates.prices)),
    }),
  );
}

/** Returns the amounts of `document` for the rules of `type`. */
export function extractAmounts(document: ParsedDocument, type: DocumentType): FoundValue[] {
  const rules = type.fields.filter((rule) => rule.key === 'amount');
  if (rules.length === 0) return [];
  const candidates = collectAmounts(document);
  return rules.flatMap((rule) => chooseAmount(rule, candidates, type.category === 'receipt', document) ?? []);
}
