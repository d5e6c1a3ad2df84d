import {
  passesIranianBillCheck,
  passesIranianNationalNumberCheck,
  passesIranianPaymentCheck,
  passesKuwaitiCivilNumberCheck,
  passesLuhnCheck,
} from './checksums';

describe.each([
  ['Luhn', passesLuhnCheck, '784199012345676', '784199012345671'],
  ['Kuwaiti civil number', passesKuwaitiCivilNumberCheck, '290011500017', '290011600017'],
  ['Iranian national number', passesIranianNationalNumberCheck, '0012345679', '0012345678'],
  ['Iranian bill ID', passesIranianBillCheck, '1234567804121', '1234567804221'],
  [
    'Iranian payment ID',
    (digits) => passesIranianPaymentCheck(digits, '1234567804121'),
    '125050608',
    '126050608',
  ],
])('%s check', (_name, passesCheck, validNumber, misreadNumber) => {
  it('accepts a valid number', () => {
    expect(passesCheck(validNumber)).toBe(true);
  });

  it('rejects one wrong digit', () => {
    expect(passesCheck(misreadNumber)).toBe(false);
  });
});

it('rejects an Iranian national number of one repeated digit', () => {
  expect(passesIranianNationalNumberCheck('1111111111')).toBe(false);
});
