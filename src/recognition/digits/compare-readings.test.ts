import { haveSameDigits } from './compare-readings';

describe('haveSameDigits', () => {
  it.each([
    ['Persian digits', '1405/01/01', '۱۴۰۵/۰۱/۰۱'],
    ['surrounding punctuation', '1405', '(١٤٠٥).'],
    ['a dropped thousands separator', '615,900', '۶۱۵۹۰۰'],
  ])('accepts %s', (_, modelText, engineText) => {
    expect(haveSameDigits(modelText, engineText)).toBe(true);
  });

  it.each([
    ['a different digit', '1404/01/01', '۱۳۰۳/۰۱/۰۱'],
    ['an additional digit', '1405/01/2', '۱۴۰۵/۰۱/۲۰'],
    ['a moved separator', '1405/1/12', '۱۴۰۵/۱۱/۲'],
    ['a decimal separator read as zero', '12٫50', '۱۲۰۵۰'],
  ])('rejects %s', (_, modelText, engineText) => {
    expect(haveSameDigits(modelText, engineText)).toBe(false);
  });
});
