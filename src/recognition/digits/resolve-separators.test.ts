import { resolveSeparators } from './resolve-separators';

describe('resolveSeparators', () => {
  it.each([
    ['1405,06/29', '1405/06/29'],
    ['6/159,000', '6,159,000'],
    ['59,585.000', '59,585,000'],
    ['12:30', '12:30'],
  ])('turns the Persian %s into %s', (text, expected) => {
    expect(resolveSeparators(text, true)).toBe(expected);
  });

  it.each([
    ['51450/10/23', '1450/10/23'],
    ['3٫381٫00', '3,381٫00'],
    ['2,402,69', '2,402٫69'],
    ['12٫345', '12٫345'],
    ['44/1448', '44/1448'],
  ])('turns the Arabic %s into %s', (text, expected) => {
    expect(resolveSeparators(text, false)).toBe(expected);
  });
});
