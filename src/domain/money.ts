const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

/** Returns the number of decimals of `currency`. An unknown currency has two. */
export function getCurrencyExponent(currency: string | null): number {
  if (currency === 'IRR') return 0;
  return currency !== null && THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/**
 * Converts strings of ASCII digits to minor units without floating-point arithmetic. Returns null when
 * `fractionDigits` is more precise than `currency` allows or the result is not a safe integer.
 */
export function toMinorUnits(
  integerDigits: string,
  fractionDigits: string,
  currency: string | null,
): number | null {
  const exponent = getCurrencyExponent(currency);
  if (/[1-9]/.test(fractionDigits.slice(exponent))) return null;
  const amountMinor = Number(integerDigits + fractionDigits.slice(0, exponent).padEnd(exponent, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Returns `amountMinor` in major units without grouping: 12345 OMR is `12.345`. */
export function toDecimalString(amountMinor: number, currency: string | null): string {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinor);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}
