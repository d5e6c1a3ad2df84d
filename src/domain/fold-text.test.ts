import { foldText } from './fold-text';

it.each([
  ['case and accents', 'CAFÉ', 'cafe'],
  ['digit scripts', '۱۴۰۵/١١', '1405/11'],
  ['Persian and Arabic yeh and kaf', 'کارت ملی', 'كارت ملى'],
  ['alef forms', 'إيصال آخر', 'ايصال اخر'],
  ['teh marbuta and heh', 'فاتورة', 'فاتوره'],
  ['vowel marks and tatweel', 'شَرِكـــة', 'شركة'],
  ['a zero-width non-joiner', 'بیمه‌نامه', 'بیمهنامه'],
  ['presentation forms', 'ﻓﺎﺗﻮﺭﺓ', 'فاتورة'],
  ['direction marks', '\u200f42\u2069', '42'],
])('ignores %s', (_difference, first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

it('keeps letters that differ in meaning apart', () => {
  expect(foldText('گاز')).not.toBe(foldText('کاز'));
});
