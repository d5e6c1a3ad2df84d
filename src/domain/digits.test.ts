import { extractDigits, toAsciiDigits, toPersianDigits } from './digits';

it.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
])('converts %s digits to ASCII', (_script, digits) => {
  expect(toAsciiDigits(digits)).toBe('0123456789');
});

it('converts only the digits of a text to Persian', () => {
  expect(toPersianDigits('A-1405')).toBe('A-۱۴۰۵');
});

it('extracts digits of mixed scripts without their separators', () => {
  expect(extractDigits('00-۱۲ ٣٤')).toBe('001234');
});
