import { looksLikeMoney } from '../../amounts/find-amounts';
import { type AmountReading, readAmount } from '../../amounts/read-amount';
import { groupBy } from '../../group-by';
import { findKeywordLabels } from '../../labels/find-keyword-labels';
import type { LabelsByLine } from '../../labels/find-labels';
import type { LabelRole } from '../../labels/label-roles';
import { isDirectPair, type LabelledValue, pairLabels } from '../../labels/pair-labels';
import type { TextLine } from '../../layout/lay-out-pages';
import type { AmountSpan, ParsedDocument } from '../../parse-pages';

export type Amount = AmountSpan & AmountReading;
export type AmountPair = LabelledValue<Amount>;

export interface AmountCandidates {
  pairs: AmountPair[];
  /** Every number that looks like money, in reading order. */
  prices: Amount[];
}

/** Makes a label take the price in its row, and not the quantity before it. */
const BARE_NUMBER_COST = 2;

/** Makes a label take the gross amount of a row with net, tax and gross columns. */
const ROW_SUM_COST = -1;
/** A keyword with one of these roles changes the meaning of the label that it qualifies. */
const OVERRIDING_ROLES: readonly LabelRole[] = ['other_amount', 'current_charges'];

function isRowSum(amount: Amount, amountsByLine: ReadonlyMap<TextLine, Amount[]>): boolean {
  const terms = amount.line.row
    .flatMap((line) => amountsByLine.get(line) ?? [])
    .filter((other) => other !== amount);
  return terms.length > 1 && terms.reduce((sum, term) => sum + term.amountMinor, 0) === amount.amountMinor;
}

function pairAmounts(labels: LabelsByLine, amounts: readonly Amount[]): AmountPair[] {
  const amountsByLine = groupBy(amounts, (amount) => amount.line);
  const getCost = (amount: Amount) => {
    if (!looksLikeMoney(amount)) return BARE_NUMBER_COST;
    return isRowSum(amount, amountsByLine) ? ROW_SUM_COST : 0;
  };
  return pairLabels(labels, 'amount', amounts, getCost).filter(
    (pair) => pair.gapWordCount === 0 || looksLikeMoney(pair.value),
  );
}

/** Returns the amounts of `document` with their labels from the tables. */
export function collectAmounts({ amounts: spans, labels, origin }: ParsedDocument): AmountCandidates {
  const amounts = spans.flatMap((span) => {
    const reading = readAmount(span, origin.currency);
    return reading ? { ...span, ...reading } : [];
  });
  return { pairs: pairAmounts(labels, amounts), prices: amounts.filter(looksLikeMoney) };
}

/** Returns `candidates` with the labels that are recognized by a keyword alone. */
export function addKeywordLabels(
  { pairs, prices }: AmountCandidates,
  { lines }: ParsedDocument,
): AmountCandidates {
  const directAmounts = new Set(pairs.filter(isDirectPair).map((pair) => pair.value));
  const otherPrices = prices.filter((price) => !directAmounts.has(price));
  const allPairs = [...pairs, ...pairAmounts(findKeywordLabels(lines, 'amount'), otherPrices)];
  // "Prior amount due" is a previous balance, although it contains the label of an amount due.
  const otherAmounts = new Set(
    allPairs.filter(({ label }) => OVERRIDING_ROLES.includes(label.role)).map((pair) => pair.value),
  );
  const isKept = (pair: AmountPair) =>
    isDirectPair(pair) || OVERRIDING_ROLES.includes(pair.label.role) || !otherAmounts.has(pair.value);
  return { pairs: allPairs.filter(isKept), prices };
}
