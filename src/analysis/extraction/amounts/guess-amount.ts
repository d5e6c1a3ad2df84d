import { isDirectPair } from '../../labels/pair-labels';
import { isProse } from '../../layout/lay-out-pages';
import type { Amount, AmountCandidates } from './collect-amounts';

/** A total is checked against this many amounts before it. */
const MAX_TERM_COUNT = 4;

/**
 * Returns whether `total` is the sum of the two to four prices before it, of which one may be a deduction.
 */
function isSumOfPrevious(total: Amount, prices: readonly Amount[]): boolean {
  const index = prices.indexOf(total);
  const previous = prices.slice(Math.max(index - MAX_TERM_COUNT, 0), index).map((price) => price.amountMinor);
  return previous.slice(0, -1).some((_, firstIndex) => {
    const terms = previous.slice(firstIndex);
    const sum = terms.reduce((first, second) => first + second);
    return [0, ...terms].some((deduction) => sum - 2 * deduction === total.amountMinor);
  });
}

/**
 * Proposes an unlabelled amount as the total: the last one that adds up those before it, or else the last
 * one.
 */
export function guessAmount({ prices, pairs }: AmountCandidates, isRequired: boolean): Amount | undefined {
  const explainedAmounts = new Set(
    pairs
      .filter((pair) => isDirectPair(pair) || pair.label.role === 'other_amount')
      .map((pair) => pair.value),
  );
  const unlabelledPrices = prices.filter((price) => !explainedAmounts.has(price));
  const withUnit = unlabelledPrices.filter(({ unit, line }) => unit && (isRequired || !isProse(line)));
  const withDecimals = unlabelledPrices.filter(
    ({ numberText, isAmbiguous }) => isRequired && !isAmbiguous && /[.,٫٬]\d{2}/.test(numberText),
  );
  const candidates = withUnit.length > 0 ? withUnit : withDecimals;
  return candidates.filter((amount) => isSumOfPrevious(amount, prices)).at(-1) ?? candidates.at(-1);
}
