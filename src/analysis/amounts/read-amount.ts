import { getCurrencyExponent, toMinorUnits } from '../../domain/money';
import { resolveCurrency } from './currencies';
import type { AmountToken } from './find-amounts';

export interface AmountReading {
  amountMinor: number;
  currency: string | null;
  /** True when the separators or the unit can be read in another way. */
  isAmbiguous: boolean;
}

const GROUP_LENGTH = 3;
/** A longer run of digits without separators is a code. */
const MAX_UNGROUPED_LENGTH = 10;

/**
 * Decides whether the only separator of a number, with three digits after it, is a decimal point: `12.500`.
 */
function readSingleSeparator(separator: string, currency: string | null) {
  if (separator === '٬' || separator === ' ') return { isDecimal: false, isAmbiguous: false };
  const isPoint = separator === '.' || separator === '٫';
  if (getCurrencyExponent(currency) === GROUP_LENGTH) return { isDecimal: true, isAmbiguous: !isPoint };
  return { isDecimal: false, isAmbiguous: isPoint && currency !== 'EUR' };
}

/** Decides whether the last separator of a number is a decimal point. */
function readLastSeparator(
  groups: readonly string[],
  separators: readonly string[],
  currency: string | null,
  scaleExponent: number,
) {
  const separator = separators.at(-1);
  const exponent = getCurrencyExponent(currency);
  if (separator === undefined) return { isDecimal: false, isAmbiguous: false };
  const lastGroupLength = groups.at(-1)?.length ?? 0;
  if (lastGroupLength !== GROUP_LENGTH || groups[0] === '0') {
    // `250,00` rials is a group that lost a digit, and no fraction.
    return {
      isDecimal: true,
      isAmbiguous:
        (exponent === 0 || separator === separators[0]) && lastGroupLength > exponent + scaleExponent,
    };
  }
  if (exponent === 0) return { isDecimal: false, isAmbiguous: false };
  if (separators.length === 1) return readSingleSeparator(separator, currency);
  const isDecimal = separator !== separators[0];
  return { isDecimal, isAmbiguous: isDecimal !== (exponent === GROUP_LENGTH) };
}

/**
 * Converts `token` to minor units. Returns null when it is more precise than its currency or is no amount.
 */
export function readAmount(token: AmountToken, documentCurrency: string | null): AmountReading | null {
  const currency = resolveCurrency(token.unit, documentCurrency);
  const groups = token.numberText.split(/\D/);
  if (groups.some((group) => group.length > MAX_UNGROUPED_LENGTH)) return null;
  const { isDecimal, isAmbiguous } = readLastSeparator(
    groups,
    token.numberText.match(/\D/g) ?? [],
    currency,
    token.scaleExponent,
  );
  const integerGroups = isDecimal ? groups.slice(0, -1) : groups;

  const shift = token.scaleExponent + (token.unit?.exponent ?? 0);
  const fraction = (isDecimal ? (groups.at(-1) ?? '') : '').padEnd(shift, '0');
  const magnitude = toMinorUnits(
    integerGroups.join('') + fraction.slice(0, shift),
    fraction.slice(shift),
    currency,
  );
  if (magnitude === null) return null;

  const hasIrregularGroups =
    integerGroups.length > 1 &&
    integerGroups.some((group, index) =>
      index === 0 ? group.length > GROUP_LENGTH : group.length !== GROUP_LENGTH,
    );
  return {
    amountMinor: token.isNegative && magnitude > 0 ? -magnitude : magnitude,
    currency,
    isAmbiguous:
      isAmbiguous ||
      hasIrregularGroups ||
      (token.unit?.needsOrigin === true && currency !== documentCurrency),
  };
}
