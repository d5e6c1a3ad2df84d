import { looksLikeMoney } from '../amounts/find-amounts';
import { type AmountReading, readAmount } from '../amounts/read-amount';
import type { DocumentType, FieldRule } from '../document-types/document-type';
import type { LabelRole } from '../labels/label-roles';
import { isDirectPair, type LabelledValue, pairLabels } from '../labels/pair-labels';
import type { AmountSpan, ParsedDocument } from '../parse-pages';
import { type FoundValue, getRecognitionDoubts, listReasons } from './found-value';

type Amount = AmountSpan & AmountReading;
type AmountPair = LabelledValue<Amount>;

const SCORES = {
  bestRole: 10,
  perRoleRank: -1,
  indirectLabel: -3.5,
  bareNumber: -3,
  zero: -6,
  columnHeading: -3,
  settled: 5,
  rounded: 3,
  sum: 1.5,
  paid: 2,
};
/** Two amounts whose scores are closer than this conflict. */
const MIN_SCORE_MARGIN = 0.75;
const BARE_NUMBER_COST = 2;

function getAmounts(pairs: readonly AmountPair[], role: LabelRole): number[] {
  return pairs.filter((pair) => pair.label.role === role).map((pair) => Math.abs(pair.value.amountMinor));
}

function scoreArithmetic(amountMinor: number, pairs: readonly AmountPair[], rule: FieldRule): number {
  const changes = getAmounts(pairs, 'change');
  const payments = [...getAmounts(pairs, 'tendered'), ...getAmounts(pairs, 'paid')];
  const totals = rule.roles.flatMap((role) => getAmounts(pairs, role));
  const isSettled = payments.some((payment) => changes.includes(payment - amountMinor));
  const isRounded =
    amountMinor % 5 === 0 &&
    totals.some((total) => total !== amountMinor && Math.abs(total - amountMinor) < 5);
  const taxes = getAmounts(pairs, 'tax');
  const isSum = getAmounts(pairs, 'subtotal').some((subtotal) => taxes.includes(amountMinor - subtotal));
  return (
    (isSettled ? SCORES.settled : payments.includes(amountMinor) ? SCORES.paid : 0) +
    (isRounded ? SCORES.rounded : 0) +
    (isSum ? SCORES.sum : 0)
  );
}

function createFoundAmount(
  rule: FieldRule,
  amount: Amount,
  reasons: Parameters<typeof listReasons>[0],
): FoundValue {
  return {
    rule,
    content: { type: 'amount', amountMinor: amount.amountMinor, currency: amount.currency },
    span: amount,
    reviewReasons: [
      ...listReasons({ ...reasons, ambiguous_amount: amount.isAmbiguous }),
      ...getRecognitionDoubts(amount),
    ],
  };
}

export function extractAmounts(document: ParsedDocument, type: DocumentType): FoundValue[] {
  const rules = type.fields.filter((rule) => rule.key === 'amount');
  if (rules.length === 0) return [];
  const amounts = document.amounts.flatMap((span) => {
    const reading = readAmount(span, document.origin.currency);
    return reading ? { ...span, ...reading } : [];
  });
  const pairs = pairLabels(document.labels, 'amount', amounts, (amount) =>
    looksLikeMoney(amount) ? 0 : BARE_NUMBER_COST,
  );
  const isReceipt = type.category === 'receipt';
  return rules.flatMap((rule) => {
    const ranked = pairs
      .filter((pair) => rule.roles.includes(pair.label.role))
      .map((pair) => ({
        pair,
        score:
          SCORES.bestRole +
          rule.roles.indexOf(pair.label.role) * SCORES.perRoleRank +
          (isDirectPair(pair) ? 0 : SCORES.indirectLabel) +
          (looksLikeMoney(pair.value) ? 0 : SCORES.bareNumber) +
          (pair.position === 'below' && ['total', 'amount'].includes(pair.label.role)
            ? SCORES.columnHeading
            : 0) +
          (isReceipt
            ? pair.value.amountMinor <= 0
              ? SCORES.zero
              : scoreArithmetic(pair.value.amountMinor, pairs, rule)
            : 0),
      }))
      .sort(
        (first, second) =>
          second.score - first.score || second.pair.value.amountMinor - first.pair.value.amountMinor,
      );
    const [best] = ranked;
    if (!best) {
      const last = amounts
        .filter((amount) => amount.unit && !pairs.some((pair) => pair.value === amount))
        .at(-1);
      return last && rule.isRequired ? createFoundAmount(rule, last, { missing_label: true }) : [];
    }
    const rival = ranked.find(({ pair }) => pair.value.amountMinor !== best.pair.value.amountMinor);
    return createFoundAmount(rule, best.pair.value, {
      conflicting_values: rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN,
      missing_label: best.score < 5,
    });
  });
}
