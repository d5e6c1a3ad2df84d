import fc from 'fast-check';

import { CORNER_NAMES, enclosesPoint, getEnclosedArea, moveCorner, WHOLE_IMAGE } from './corners';
import { getCorrectedSize } from './get-corrected-size';

const TRAPEZOID = { ...WHOLE_IMAGE, topLeft: { x: 0.25, y: 0.5 }, topRight: { x: 0.75, y: 0.5 } };

describe('moveCorner', () => {
  it('moves only the named corner', () => {
    expect(moveCorner(WHOLE_IMAGE, 'topLeft', { x: 0.1, y: 0.2 })).toEqual({
      ...WHOLE_IMAGE,
      topLeft: { x: 0.1, y: 0.2 },
    });
  });

  it('stops at the edge of the image', () => {
    expect(moveCorner(TRAPEZOID, 'topRight', { x: 2, y: -2 }).topRight).toEqual({ x: 1, y: 0 });
  });

  it.each([
    ['concave', { x: 0.7, y: 0.7 }],
    ['a triangle', { x: 1, y: 0 }],
  ])('ignores a move that makes the outline %s', (_shape, offset) => {
    expect(moveCorner(WHOLE_IMAGE, 'topLeft', offset)).toEqual(WHOLE_IMAGE);
  });

  it('keeps a hundredth of the image enclosed after any moves', () => {
    const distance = fc.double({ min: -1, max: 1, noNaN: true });
    const move = fc.tuple(fc.constantFrom(...CORNER_NAMES), fc.record({ x: distance, y: distance }));
    fc.assert(
      fc.property(fc.array(move, { maxLength: 30 }), (moves) => {
        const corners = moves.reduce(
          (current, [name, offset]) => moveCorner(current, name, offset),
          WHOLE_IMAGE,
        );
        return getEnclosedArea(corners) >= 0.01;
      }),
    );
  });
});

it.each([
  [{ x: 0.5, y: 0.75 }, true],
  [{ x: 0.05, y: 0.55 }, false],
])('reports whether a slanted outline encloses %j', (point, expected) => {
  expect(enclosesPoint(TRAPEZOID, point)).toBe(expected);
});

describe('getCorrectedSize', () => {
  it('takes the longer of each pair of opposite edges', () => {
    expect(getCorrectedSize({ width: 1200, height: 800 }, TRAPEZOID)).toEqual({ width: 1200, height: 500 });
  });

  it('scales a slanted edge that is longer than 2,400 pixels', () => {
    const corners = { ...WHOLE_IMAGE, topLeft: { x: 0.5, y: 0 } };

    expect(getCorrectedSize({ width: 2400, height: 2400 }, corners).height).toBe(2400);
  });
});
