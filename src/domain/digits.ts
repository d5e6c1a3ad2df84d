const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Replaces Arabic-Indic (U+0660 to U+0669) and Persian (U+06F0 to U+06F9) digits with ASCII digits. */
export function toAsciiDigits(text: string): string {
  // In both ranges the last hexadecimal digit of the code point is the digit's value.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toPersianDigits(text: string): string {
  return text.replace(/\d/g, (digit) => PERSIAN_DIGITS.charAt(Number(digit)));
}

/** Returns the digits of `text` in ASCII, without any other character. */
export function extractDigits(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}
