import { toPersianDigits } from '../domain/digits';
import type { Language } from '../domain/language';

/** Writes the digits of `value` in the digit script of `language`, without grouping. */
export function localizeDigits(value: string | number, language: Language): string {
  return language === 'fa' ? toPersianDigits(String(value)) : String(value);
}

/** Formats a number or a decimal string with the digits and separators of `language`. */
export function formatNumber(value: string | number, language: Language): string {
  const [groupSeparator, decimalSeparator] = language === 'fa' ? ['٬', '٫'] : [',', '.'];
  const [integerPart = '', fractionPart] = String(value).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return localizeDigits(fractionPart ? groupedPart + decimalSeparator + fractionPart : groupedPart, language);
}
