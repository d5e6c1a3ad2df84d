import { isDirectPair } from '../../labels/pair-labels';
import { isProse } from '../../layout/lay-out-pages';
import { isSumOfPrevious } from './check-sum';
import type { Amount, AmountCandidates } from './collect-amounts';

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
