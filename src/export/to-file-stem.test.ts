import fc from 'fast-check';

import { toFileStem } from './to-file-stem';

it.each([
  ['markup', '<b>&"x', 'b & x'],
  ['a path', '../../Library/bill', 'Library bill'],
  ['brackets', 'Rent [March]', 'Rent March'],
  ['a direction override', 'bill\u202Efdp', 'bill fdp'],
  ['Persian with a zero-width non-joiner', 'بیمه‌نامه', 'بیمه‌نامه'],
  ['only unusable characters', '???', ''],
])('converts a title with %s', (_label, title, expected) => {
  expect(toFileStem(title)).toBe(expected);
});

it('returns one visible path segment that fits a file name for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
      const stem = toFileStem(title);
      expect(stem).not.toMatch(/^\.|[/\\\0]/);
      expect(Buffer.byteLength(`9999 ${stem}.json`)).toBeLessThanOrEqual(255);
    }),
  );
});
