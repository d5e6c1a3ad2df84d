import { findUnitInText } from '../../amounts/currencies';
import { looksLikeMoney } from '../../amounts/find-amounts';
import { type AmountReading, readAmount } from '../../amounts/read-amount';
import { findKeywordLabels } from '../../labels/find-keyword-labels';
import type { LabelsByLine } from '../../labels/find-labels';
import { isDirectPair, type LabelledValue, pairLabels } from '../../labels/pair-labels';
import { getFoldedText, getLineSpan } from '../../layout/span';
import type { AmountSpan, ParsedDocument } from '../../parse-pages';

export type Amount = AmountSpan & AmountReading;
export type AmountPair = LabelledValue<Amount>;

export interface AmountCandidates {
  /** Amounts with a label from the tables. */
  pairs: AmountPair[];
  /** Amounts with a label that is recognized by a keyword alone. */
  keywordPairs: AmountPair[];
  /** Every number that looks like money, in reading order. */
  prices: Amount[];
  /** Those of `prices` that no label explains. */
  unlabelledPrices: Amount[];
}

/** Makes a label take the price in its row, and not the quantity before it. */
const BARE_NUMBER_COST = 2;

function pairAmounts(labels: LabelsByLine, amounts: readonly Amount[]): AmountPair[] {
  return pairLabels(labels, 'amount', amounts, (amount) =>
    looksLikeMoney(amount) ? 0 : BARE_NUMBER_COST,
  ).filter((pair) => pair.gapWordCount === 0 || looksLikeMoney(pair.value));
}

/** Applies a unit that is printed with the label and not with the number, as in "Total (toman)". */
function applyLabelUnit(pair: AmountPair, documentCurrency: string | null): AmountPair {
  const { label, value, gap, position } = pair;
  const spans = position === 'below' ? [getLineSpan(label.line, label.end)] : gap;
  const unit = value.unit ? undefined : findUnitInText(spans.map(getFoldedText).join(' '));
  return unit
    ? { ...pair, value: { ...value, unit, ...readAmount({ ...value, unit }, documentCurrency) } }
    : pair;
}

/** Returns the amounts of `document` with their labels. */
export function collectAmounts({ amounts: spans, labels, lines, origin }: ParsedDocument): AmountCandidates {
  const amounts = spans.flatMap((span) => {
    const reading = readAmount(span, origin.currency);
    return reading ? { ...span, ...reading } : [];
  });
  const listedPairs = pairAmounts(labels, amounts);
  const directAmounts = new Set(listedPairs.filter(isDirectPair).map((pair) => pair.value));
  const prices = amounts.filter(looksLikeMoney);
  const otherPrices = prices.filter((price) => !directAmounts.has(price));
  const keywordPairs = pairAmounts(findKeywordLabels(lines, 'amount'), otherPrices);

  // "Prior amount due" is a previous balance, although it contains the label of an amount due.
  const excludedAmounts = new Set(
    [...listedPairs, ...keywordPairs]
      .filter(({ label }) => label.role === 'other_amount')
      .map((pair) => pair.value),
  );
  const finishPairs = (pairs: readonly AmountPair[]) =>
    pairs
      .filter((pair) => isDirectPair(pair) || !excludedAmounts.has(pair.value))
      .map((pair) => applyLabelUnit(pair, origin.currency));
  return {
    pairs: finishPairs(listedPairs),
    keywordPairs: finishPairs(keywordPairs),
    prices,
    unlabelledPrices: otherPrices.filter((price) => !excludedAmounts.has(price)),
  };
}
