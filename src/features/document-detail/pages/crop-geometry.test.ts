import { CROP_ASPECT_RATIO, getCropRegion } from './crop-geometry';

const PAGE = { width: 1200, height: 1600 };

describe.each([
  ['a short value', { x: 0.4, y: 0.5, width: 0.15, height: 0.02 }],
  ['a value in a corner', { x: 0, y: 0, width: 0.1, height: 0.02 }],
  ['a line as wide as the page', { x: 0.02, y: 0.9, width: 0.96, height: 0.03 }],
  ['a tall block', { x: 0.1, y: 0.3, width: 0.8, height: 0.25 }],
])('the crop of %s', (_case, box) => {
  const region = getCropRegion(box, PAGE);

  it('contains the value', () => {
    const margins = [
      box.x - region.x,
      box.y - region.y,
      region.x + region.width - box.x - box.width,
      region.y + region.height - box.y - box.height,
    ];

    expect(Math.min(0, ...margins)).toBeCloseTo(0);
  });

  it('does not distort the page', () => {
    expect((region.width * PAGE.width) / (region.height * PAGE.height)).toBeCloseTo(CROP_ASPECT_RATIO);
  });
});
