import { hasMinimumLength, normalizePassphrase } from './passphrase';

it.each([
  ['Persian yeh and kaf', 'کلید', 'كليد'],
  ['Persian and Arabic-Indic digits', '۱۲٣٤', '1234'],
  ['a decomposed accent', 'cafe\u0301', 'caf\u00e9'],
  ['a zero-width non-joiner', 'خانه\u200cها', 'خانهها'],
  ['smart punctuation', '“it’s—ok”', '"it\'s--ok"'],
  ['outer spaces', ' two words ', 'two words'],
])('normalizes %s', (_label, passphrase, expected) => {
  expect(normalizePassphrase(passphrase)).toBe(expected);
});

it('preserves letter case', () => {
  expect(normalizePassphrase('Two Words')).toBe('Two Words');
});

it('does not count padding towards the minimum length', () => {
  expect(hasMinimumLength('123456789 \u200c')).toBe(false);
});
