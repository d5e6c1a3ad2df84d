import { resolveCurrency } from '../../../analysis/amounts/currencies';
import { findAmounts } from '../../../analysis/amounts/find-amounts';
import { readAmount } from '../../../analysis/amounts/read-amount';
import { extractDigits } from '../../../domain/digits';
import { foldText } from '../../../domain/fold-text';
import { getCurrencyExponent } from '../../../domain/money';

interface TypedAmount {
  amountMinor: number;
  currency: string | null;
}

type AmountError =
  | 'amountUnreadable'
  | 'amountNegative'
  | 'amountAmbiguous'
  | 'amountTooLarge'
  | 'amountNoDecimals'
  | 'amountTwoDecimals'
  | 'amountThreeDecimals';

/** With three decimals, an amount of this many integer digits is still a safe integer in minor units. */
const MAX_INTEGER_DIGIT_COUNT = 12;
/** `12.345`, which analysis can read as a grouped number. */
const THREE_DECIMALS = /^[^.٫]+[.٫]\d{3}$/;

/** Completes `.5` and `12.`, and groups a long run of digits, which analysis would take for a code. */
function normalizeAmountText(text: string): string {
  return foldText(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\+/, '')
    .replaceAll('’', "'")
    .replace(/^[.,٫](?=\d)/, '0.')
    .replace(/(?<=\d)[.,٫]$/, '')
    .replace(/(?<=^\D*)\d{7,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '٬'));
}

function getDecimalsError(exponent: number): AmountError {
  if (exponent === 0) return 'amountNoDecimals';
  return exponent === 2 ? 'amountTwoDecimals' : 'amountThreeDecimals';
}

/** Reads an amount in any digit script and with any separators. A typed unit overrides `selectedCurrency`. */
export function parseTypedAmount(
  typedText: string,
  selectedCurrency: string | null,
): TypedAmount | { error: AmountError } {
  const text = normalizeAmountText(typedText);
  const [token] = findAmounts(text);
  if (token?.isNegative || /^[-−–]/.test(text)) return { error: 'amountNegative' };
  if (!token || token.end - token.start < text.length) return { error: 'amountUnreadable' };
  if (extractDigits(token.numberText.replace(/[.٫]\d+$/, '')).length > MAX_INTEGER_DIGIT_COUNT)
    return { error: 'amountTooLarge' };

  const exponent = getCurrencyExponent(resolveCurrency(token.unit, selectedCurrency));
  const amount = readAmount(token, selectedCurrency);
  if (!amount || (exponent === 2 && THREE_DECIMALS.test(token.numberText)))
    return { error: getDecimalsError(exponent) };
  if (amount.isAmbiguous) return { error: 'amountAmbiguous' };
  return { amountMinor: amount.amountMinor, currency: amount.currency };
}
