import { maskCardNumbers } from './card-number';
import { toAsciiDigits } from './digits';

/** Seven or more digits of any script, the length of the shortest passport number: `784-1990-1234567-1`. */
const LONG_NUMBER = /[0-9٠-٩۰-۹](?:[\p{Zs}\p{Pd}]?[0-9٠-٩۰-۹]){6,}/gu;
/** `2027-01-12`, `12-01-2027` or `2026-2027` */
const DATE_OR_YEAR_RANGE = /^(?:\d{4}-\d\d?-\d\d?|\d\d?-\d\d?-\d{4}|(14|20)\d\d\p{Pd}\1\d\d)$/u;

/** Masks each card number and each number long enough to be an ID, for text that is shown outside the app. */
export function maskIdentifiers(text: string): string {
  return maskCardNumbers(text).replace(LONG_NUMBER, (number) =>
    DATE_OR_YEAR_RANGE.test(toAsciiDigits(number)) ? number : '••••',
  );
}
