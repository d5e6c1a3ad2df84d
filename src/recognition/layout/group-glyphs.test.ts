import { groupGlyphs } from './group-glyphs';

const STYLE = { height: 20, contrast: 0.7, paperLevel: 240 };

function buildGlyph(left, top, width = 12, height = 20) {
  return {
    left,
    top,
    right: left + width,
    bottom: top + height,
    area: width * height,
    runs: [],
    paperLevel: 240,
    inkLevel: 40,
    contrast: 0.7,
  };
}

/** Five letters, 72 pixels wide. */
function buildWord(left, top, slope = 0) {
  return [0, 15, 30, 45, 60].map((offset) => buildGlyph(left + offset, top + slope * offset));
}

describe('groupGlyphs', () => {
  it.each([
    ['joins words across a space', buildWord(95, 100), [10]],
    ['ends a line at a column gap', buildWord(150, 100), [5, 5]],
    ['keeps tightly spaced lines apart', buildWord(0, 124), [5, 5]],
    ['follows a line that bends', buildWord(80, 102, 0.2), [10]],
    ['adds a dot below a letter', [buildGlyph(32, 123, 4, 4)], [6]],
    ['adds a run of Arabic zeros', [80, 95, 110, 125].map((left) => buildGlyph(left, 108, 5, 5)), [9]],
    ['drops a distant speck', [buildGlyph(130, 108, 4, 4)], [5]],
    [
      'does not join two lines through a logo beside them',
      [buildGlyph(78, 95, 50, 55), ...buildWord(0, 126)],
      [5, 5, 1],
    ],
  ])('%s', (_, otherGlyphs, expectedGlyphCounts) => {
    const lines = groupGlyphs([...buildWord(0, 100), ...otherGlyphs], STYLE);

    expect(lines.map((line) => line.glyphs.length)).toEqual(expectedGlyphCounts);
  });
});
