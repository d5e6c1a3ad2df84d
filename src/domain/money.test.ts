import { toDecimalString, toMinorUnits } from './money';

describe('toMinorUnits', () => {
  it.each([
    ['AED', '19', '9', 1990],
    ['KWD', '12', '5', 12500],
    ['IRR', '5000000000', '', 5_000_000_000],
    ['AED', '1', '500', 150],
    [null, '1', '15', 115],
  ])('converts %s %s.%s', (currency, integerDigits, fractionDigits, expected) => {
    expect(toMinorUnits(integerDigits, fractionDigits, currency)).toBe(expected);
  });

  it('rejects more decimals than the currency has', () => {
    expect(toMinorUnits('1', '005', 'AED')).toBeNull();
  });

  it('rejects an amount beyond the safe integers', () => {
    expect(toMinorUnits('9007199254740993', '', 'IRR')).toBeNull();
  });
});

describe('toDecimalString', () => {
  it.each([
    [5, 'AED', '0.05'],
    [-4520, 'AED', '-45.20'],
    [7250, 'BHD', '7.250'],
    [450000, 'IRR', '450000'],
  ])('writes %d minor units of %s as %s', (amountMinor, currency, expected) => {
    expect(toDecimalString(amountMinor, currency)).toBe(expected);
  });
});
