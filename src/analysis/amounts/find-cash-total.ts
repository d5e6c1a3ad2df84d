import { getCurrencyExponent } from '../../domain/money';
import type { LabelRole } from '../labels/label-roles';
import type { AmountSpan, ParsedDocument } from '../parse-pages';
import { looksLikeMoney } from './find-amounts';
import { readAmount } from './read-amount';

/** In major units. */
const SMALLEST_BANKNOTE = 5;
const SETTLEMENT_ROLES: readonly LabelRole[] = ['tendered', 'paid', 'change'];

/**
 * Returns the third price from the end of `amounts` when the last two are the banknotes that paid it and the
 * change. Every price in Iranian rials is round, so banknotes cannot be told there.
 */
export function findCashTotal<Amount extends AmountSpan>(
  amounts: readonly Amount[],
  { labels, origin: { currency } }: ParsedDocument,
): Amount | undefined {
  const prices = amounts.filter(looksLikeMoney).slice(-3);
  const [total = 0, cash = 0, change = 0] = prices.map((price) => readAmount(price, currency)?.amountMinor);
  const isBanknotes =
    currency !== 'IRR' && cash % (SMALLEST_BANKNOTE * 10 ** getCurrencyExponent(currency)) === 0;
  if (!isBanknotes || total <= 0 || change <= 0 || total + change !== cash) return undefined;

  const settlementLabels = prices
    .slice(1)
    .flatMap(({ line }) => line.row.flatMap((cell) => labels.get(cell) ?? []));
  return settlementLabels.every(({ role }) => SETTLEMENT_ROLES.includes(role)) ? prices[0] : undefined;
}
