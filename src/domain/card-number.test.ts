import { formatMaskedCardNumber, maskCardNumbers } from './card-number';

it('shows only the last four digits', () => {
  expect(formatMaskedCardNumber('4242 4242 4242 4242')).toBe('•••• 4242');
});

it.each([
  ['spaces', '5555 5555 5555 4444', '•••• 4444'],
  ['hyphens', '5555-5555-5555-4444', '•••• 4444'],
  ['no groups', '5555555555554444', '•••• 4444'],
  ['15 digits', '3782 822463 10005', '•••• 0005'],
  ['Persian digits', '۶۰۳۷ ۹۹۰۰ ۰۰۰۰ ۰۰۰۶', '•••• 0006'],
  ['an expiry date after it', '5555 5555 5555 4444 12/29', '•••• 4444 12/29'],
])('masks a card number with %s', (_form, text, expected) => {
  expect(maskCardNumbers(`Pay with ${text} today`)).toBe(`Pay with ${expected} today`);
});

it.each([
  ['an Emirates ID number', '784-1990-1234567-6'],
  ['an IBAN', 'AE07 5555 5555 5555 4444 123'],
  ['a bill ID', '6234567804127'],
  ['a number that fails the Luhn check', '5555 5555 5555 4445'],
])('keeps %s', (_kind, text) => {
  expect(maskCardNumbers(text)).toBe(text);
});
