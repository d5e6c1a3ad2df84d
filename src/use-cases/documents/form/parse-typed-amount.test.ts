import fc from 'fast-check';

import { LANGUAGES } from '../../../domain/language';
import { toDecimalString } from '../../../domain/money';
import { formatNumber } from '../../../i18n/format-number';
import { parseTypedAmount } from './parse-typed-amount';

describe('parseTypedAmount', () => {
  it.each([
    '1250.5',
    '1,250.50',
    '1.250,50',
    '1250,5',
    '1 250,50',
    "1'250.50",
    '1’250.50',
    '١٬٢٥٠٫٥٠',
    '۱۲۵۰/۵',
    ' AED 1250.50 ',
    '1250.50 درهم',
    '+1250.50',
  ])('reads %s as AED 1,250.50', (text) => {
    expect(parseTypedAmount(text, 'AED')).toEqual({ amountMinor: 125050, currency: 'AED' });
  });

  it.each([
    ['0', 'AED', 0],
    ['.5', 'AED', 50],
    ['12.', 'AED', 1200],
    ['1,250', 'AED', 125000],
    ['12.345', 'KWD', 12345],
    ['15000000000', 'IRR', 15_000_000_000],
    ['۱۲۵ هزار تومان', 'IRR', 1_250_000],
  ])('reads %s in %s as %i minor units', (text, currency, amountMinor) => {
    expect(parseTypedAmount(text, currency)).toEqual({ amountMinor, currency });
  });

  it('prefers a typed currency to the selected one', () => {
    expect(parseTypedAmount('usd 20', 'AED')).toEqual({ amountMinor: 2000, currency: 'USD' });
  });

  it.each([
    ['-5', 'AED', 'amountNegative'],
    ['- 5', 'AED', 'amountNegative'],
    ['(5)', 'AED', 'amountNegative'],
    ['12.345', 'AED', 'amountTwoDecimals'],
    ['12.345', 'EUR', 'amountTwoDecimals'],
    ['12.3456', 'KWD', 'amountThreeDecimals'],
    ['12.5', 'IRR', 'amountNoDecimals'],
    ['1,250', 'KWD', 'amountAmbiguous'],
    ['1.2.3', 'AED', 'amountAmbiguous'],
    ['9999999999999', 'AED', 'amountTooLarge'],
    ['ten', 'AED', 'amountUnreadable'],
    ['1e5', 'AED', 'amountUnreadable'],
    ['12 or 13', 'AED', 'amountUnreadable'],
  ])('rejects %s in %s with %s', (text, currency, error) => {
    expect(parseTypedAmount(text, currency)).toEqual({ error });
  });

  it('reads back every amount that the form writes', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom('AED', 'KWD', 'IRR', 'EUR', null),
        fc.constantFrom(...LANGUAGES),
        fc.integer({ min: 0, max: 8 }),
        (base, currency, language, shift) => {
          const amountMinor = Math.floor(base / 10 ** shift);
          const text = formatNumber(toDecimalString(amountMinor, currency), language);
          expect(parseTypedAmount(text, currency)).toEqual({ amountMinor, currency });
        },
      ),
      { numRuns: 1000 },
    );
  });
});
