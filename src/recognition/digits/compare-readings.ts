import { toAsciiDigits, toPersianDigits } from '../../domain/digits';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
/** 2,849,000 */
const GROUPED_AMOUNT = /^\d{1,3}(,\d{3})+$/;

/** Writes the ASCII digits of `text` in the digits of `language`. */
export function localizeDigits(text: string, language: 'ar' | 'fa'): string {
  if (language === 'fa') return toPersianDigits(text);
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Returns whether `engineText` has the same groups of digits as the digit model's `modelText`. */
export function haveSameDigits(modelText: string, engineText: string): boolean {
  // Tesseract has no thousands separator U+066C, so it drops one or reads it as a digit.
  const separator = GROUPED_AMOUNT.test(modelText) ? '.?' : '\\D+';
  return new RegExp(`^\\D*${modelText.split(/\D+/).join(separator)}\\D*$`).test(toAsciiDigits(engineText));
}
