import { COLORS, TONES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ['onAccent', 'accent'],
  ['text', 'surfaceVariant'],
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    [background, 'surface', 'background'].map((backgroundName) => [foreground, backgroundName]),
  ),
];

it.each(['light', 'dark'])('gives every text colour enough contrast in the %s theme', (theme) => {
  const colors = COLORS[theme];

  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
