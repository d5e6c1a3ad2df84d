import { formatAmount } from './format-amount';

it.each([
  [189000, 'AED', 'en', 'AED 1,890.00'],
  [12345, 'OMR', 'ar', '12.345 ر.ع'],
  [1250000, 'IRR', 'fa', '۱٬۲۵۰٬۰۰۰ ریال'],
  [-5, null, 'en', '-0.05'],
])('formats %i minor units of %s in %s', (amountMinor, currency, language, expected) => {
  expect(formatAmount(amountMinor, currency, language)).toBe(expected);
});
