import { resizeImage, stretchImage } from './resize-image';

const IMAGE = { width: 4, height: 1, pixels: Uint8Array.of(0, 100, 200, 200) };

describe('resizeImage', () => {
  it.each([
    ['averages pixels when it reduces', 0, 4, 2, [50, 200]],
    ['interpolates when it enlarges', 1, 2, 2, [75, 125]],
    ['reads white outside the image', -1, 1, 2, [255, 0]],
  ])('%s', (_, left, right, width, expectedPixels) => {
    const { pixels } = resizeImage(IMAGE, { left, right, top: 0, bottom: 1 }, { width, height: 1 });

    expect([...pixels]).toEqual(expectedPixels);
  });
});

describe('stretchImage', () => {
  it('interpolates between columns and repeats the outermost ones', () => {
    expect([...stretchImage(IMAGE, 2).pixels]).toEqual([0, 25, 75, 125, 175, 200, 200, 200]);
  });
});
