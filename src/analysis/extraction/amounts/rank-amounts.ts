import { looksLikeMoney } from '../../amounts/find-amounts';
import type { FieldRule } from '../../document-types/document-type';
import type { LabelRole } from '../../labels/label-roles';
import { isDirectPair } from '../../labels/pair-labels';
import type { AmountPair } from './collect-amounts';

interface RankedAmount extends AmountPair {
  score: number;
}

/** A direct label with the rule's first role scores 0. */
const LABEL_SCORES = {
  perRoleRank: -1,
  indirectLabel: -3.5,
  bareNumber: -3,
  columnHeading: -3,
  vagueRole: -2,
};
const RECEIPT_SCORES = {
  notPositive: -8,
  unpaidRemainder: -8,
  paymentMinusChange: 5,
  payment: 3,
  roundedTotal: 3,
  subtotalPlusTax: 1.5,
};

const BILL_SCORES = { arrears: -5, partlyPaid: -8 };
/** Above a number, these words head a column of item prices. */
const COLUMN_HEADING_ROLES: readonly LabelRole[] = ['total', 'amount', 'subtotal'];
/** These are often something other than the final amount. */
const VAGUE_ROLES: readonly LabelRole[] = ['subtotal', 'balance', 'current_charges'];
/** In minor units: cash totals are rounded to a multiple of the smallest coin. */
const ROUNDING_STEP = 5;

export function hasVagueRole({ label }: AmountPair): boolean {
  return VAGUE_ROLES.includes(label.role);
}

function scoreLabel(pair: AmountPair, rule: FieldRule): number {
  const isColumnHeading = pair.position === 'below' && COLUMN_HEADING_ROLES.includes(pair.label.role);
  return (
    rule.roles.indexOf(pair.label.role) * LABEL_SCORES.perRoleRank +
    (isDirectPair(pair) ? 0 : LABEL_SCORES.indirectLabel) +
    (looksLikeMoney(pair.value) ? 0 : LABEL_SCORES.bareNumber) +
    (isColumnHeading ? LABEL_SCORES.columnHeading : 0) +
    (hasVagueRole(pair) ? LABEL_SCORES.vagueRole : 0)
  );
}

function listAmounts(pairs: readonly AmountPair[], ...roles: LabelRole[]): number[] {
  return pairs
    .filter(({ label }) => roles.includes(label.role))
    .map(({ value }) => Math.abs(value.amountMinor));
}

/**
 * Returns whether a receipt gave change, and its cash minus that change is not `total`, even after rounding.
 */
export function contradictsChange(total: number, pairs: readonly AmountPair[]): boolean {
  const changes = listAmounts(pairs, 'change').filter((change) => change > 0);
  const paidAmounts = listAmounts(pairs, 'tendered').flatMap((cash) =>
    changes.map((change) => cash - change),
  );
  return (
    paidAmounts.length > 0 && paidAmounts.every((paidAmount) => Math.abs(paidAmount - total) >= ROUNDING_STEP)
  );
}

/**
 * Returns a function that scores how well a total fits the other figures of a receipt, which often prints
 * several.
 */
function createReceiptScorer(pairs: readonly AmountPair[]): (total: number) => number {
  const payments = listAmounts(pairs, 'tendered', 'paid');
  const totals = listAmounts(pairs, 'amount_due', 'grand_total', 'total_with_tax', 'total');
  const subtotals = listAmounts(pairs, 'subtotal');
  const changes = new Set(listAmounts(pairs, 'change'));
  const taxes = new Set(listAmounts(pairs, 'tax'));

  return (total) => {
    if (total <= 0) return RECEIPT_SCORES.notPositive;
    const isRemainder = payments.some(
      (payment) => payment > 0 && payment !== total && totals.includes(total + payment),
    );
    if (isRemainder) return RECEIPT_SCORES.unpaidRemainder;
    const isSettled = payments.some((payment) => changes.has(payment - total));
    const isRounded =
      total % ROUNDING_STEP === 0 &&
      totals.some((other) => other !== total && Math.abs(other - total) < ROUNDING_STEP);
    return (
      (isSettled ? RECEIPT_SCORES.paymentMinusChange : 0) +
      (!isSettled && payments.includes(total) ? RECEIPT_SCORES.payment : 0) +
      (isRounded ? RECEIPT_SCORES.roundedTotal : 0) +
      (subtotals.some((subtotal) => taxes.has(total - subtotal)) ? RECEIPT_SCORES.subtotalPlusTax : 0)
    );
  };
}

/**
 * Returns a function that lowers the score of a bill's figure when the others show that it is not the sum to
 * pay: arrears that a total includes, or a total of which only a balance remains.
 */
function createBillScorer(pairs: readonly AmountPair[]): (total: number) => number {
  const amountsDue = listAmounts(pairs, 'amount_due');
  const totals = [...amountsDue, ...listAmounts(pairs, 'grand_total', 'total')];
  const currentCharges = listAmounts(pairs, 'current_charges').filter((charge) => charge > 0);
  const payments = listAmounts(pairs, 'paid', 'deposit').filter((payment) => payment > 0);
  const balances = listAmounts(pairs, 'balance', 'change');

  return (total) => {
    const isArrears =
      total > 0 && currentCharges.some((charge) => charge !== total && totals.includes(total + charge));
    const isPartlyPaid =
      amountsDue.length === 0 && payments.some((payment) => balances.includes(total - payment));
    return (isArrears ? BILL_SCORES.arrears : 0) + (isPartlyPaid ? BILL_SCORES.partlyPaid : 0);
  };
}

/** Returns those of `pairs` that fit `rule`, best first. Of equals, the larger amount comes first. */
export function rankAmounts(
  pairs: readonly AmountPair[],
  rule: FieldRule,
  isReceipt: boolean,
): RankedAmount[] {
  const scoreArithmetic = isReceipt ? createReceiptScorer(pairs) : createBillScorer(pairs);
  return pairs
    .filter((pair) => rule.roles.includes(pair.label.role))
    .map((pair) => ({ ...pair, score: scoreLabel(pair, rule) + scoreArithmetic(pair.value.amountMinor) }))
    .sort(
      (first, second) => second.score - first.score || second.value.amountMinor - first.value.amountMinor,
    );
}
