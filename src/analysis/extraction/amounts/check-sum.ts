import { distance as getEditDistance } from 'fastest-levenshtein';

import type { Amount } from './collect-amounts';

/** A total is checked against this many amounts before it. */
const MAX_TERM_COUNT = 4;

/** Returns the sums of the two to four prices before `total`, of which one may be a deduction. */
function listPreviousSums(total: Amount, prices: readonly Amount[]): number[] {
  const index = Math.max(prices.indexOf(total), 0);
  const previous = prices.slice(Math.max(index - MAX_TERM_COUNT, 0), index).map((price) => price.amountMinor);
  return previous.slice(0, -1).flatMap((_, firstIndex) => {
    const terms = previous.slice(firstIndex);
    const sum = terms.reduce((first, second) => first + second);
    return [0, ...terms].map((deduction) => sum - 2 * deduction);
  });
}

export function isSumOfPrevious(total: Amount, prices: readonly Amount[]): boolean {
  return listPreviousSums(total, prices).includes(total.amountMinor);
}

/** Returns whether `total` is a sum of the prices before it, except for one lost or added digit. */
export function missesSumByOneDigit(total: Amount, prices: readonly Amount[]): boolean {
  const digits = String(total.amountMinor);
  const sums = listPreviousSums(total, prices)
    .filter((sum) => sum > 0)
    .map(String);
  return (
    !sums.includes(digits) &&
    sums.some((sum) => sum.length !== digits.length && getEditDistance(sum, digits) === 1)
  );
}
