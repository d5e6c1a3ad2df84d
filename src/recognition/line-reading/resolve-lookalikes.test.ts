import { resolveLookalikes } from './resolve-lookalikes';

describe('resolveLookalikes', () => {
  it.each([
    ['turns a digit as low as the letters into a letter', '294J0R', [24, 27, 27, 24, 24, 24], 'Z94JOR'],
    ['turns a letter as tall as the digits into a digit', 'P9O4', [24, 27, 27, 27], 'P904'],
    ['keeps a character between the two heights', 'P9O4', [24, 27, 25, 27], 'P9O4'],
    ['changes nothing when letters and digits are equally tall', 'P9O40', [26, 27, 27, 27, 26], 'P9O40'],
    ['changes nothing without a letter to compare with', '9O40', [27, 27, 27, 27], '9O40'],
  ])('%s', (_, text, heights, expected) => {
    expect(resolveLookalikes(text, heights)).toBe(expected);
  });
});
