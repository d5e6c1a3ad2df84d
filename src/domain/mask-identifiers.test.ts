import { maskIdentifiers } from './mask-identifiers';

it.each([
  ['an Emirates ID number', 'Renew 784-1990-1234567-1 now', 'Renew •••• now'],
  ['a passport number', 'Renew Z1234567', 'Renew Z••••'],
  ['a national code in Persian digits', 'کد ملی ۰۰۱۲۳۴۵۶۷۸', 'کد ملی ••••'],
  ['a card number', 'Cancel 4242 4242 4242 4242', 'Cancel •••• 4242'],
  ['a mistyped card number', 'Cancel 4242 4242 4242 4241', 'Cancel ••••'],
])('masks %s', (_label, text, expected) => {
  expect(maskIdentifiers(text)).toBe(expected);
});

it.each(['Fees 2026-2027', 'شهریهٔ ۱۴۰۵-۱۴۰۶', 'By 2027-01-12', 'Pay IRR 1,250,000', 'Flat 1204'])(
  'keeps "%s"',
  (text) => {
    expect(maskIdentifiers(text)).toBe(text);
  },
);
