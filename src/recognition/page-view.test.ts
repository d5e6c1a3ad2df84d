import fc from 'fast-check';

import { getTransform, roundToQuarterTurn, toUprightBox } from './page-view';

const SIZE = { width: 1000, height: 2000 };

describe('roundToQuarterTurn', () => {
  it.each([
    [3, 0],
    [-88, 270],
    [-180, 180],
    [270, 270],
    [449, 90],
  ])('rounds %d degrees to %d', (degrees, expected) => {
    expect(roundToQuarterTurn(degrees)).toBe(expected);
  });
});

describe('getTransform', () => {
  it('swaps the sides for a quarter turn', () => {
    expect(getTransform(SIZE, { rotationDegrees: 90, skewDegrees: 0, scale: 0.5 })).toMatchObject({
      width: 1000,
      height: 500,
    });
  });

  it('turns against the skew, on a canvas that keeps the corners', () => {
    expect(getTransform(SIZE, { rotationDegrees: 0, skewDegrees: 3, scale: 1 })).toEqual({
      rotationDegrees: -3,
      scale: 1,
      width: 1103,
      height: 2050,
    });
  });
});

describe('toUprightBox', () => {
  it('moves a box right of the centre down on a page tilted clockwise', () => {
    const box = { x: 0.8, y: 0.49, width: 0.1, height: 0.02 };

    const { y, height } = toUprightBox(box, SIZE, { rotationDegrees: 0, skewDegrees: 3, scale: 1 });

    expect((y + height / 2) * SIZE.height).toBeCloseTo(1020, 0);
  });

  it('keeps every box on the page', () => {
    const position = fc.double({ min: 0, max: 0.8, noNaN: true });
    fc.assert(
      fc.property(position, position, fc.integer({ min: -14, max: 14 }), (x, y, skewDegrees) => {
        const box = toUprightBox({ x, y, width: 0.2, height: 0.2 }, SIZE, {
          rotationDegrees: 90,
          skewDegrees,
          scale: 1,
        });

        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(box.x + box.width, box.y + box.height)).toBeLessThanOrEqual(1);
      }),
    );
  });
});
