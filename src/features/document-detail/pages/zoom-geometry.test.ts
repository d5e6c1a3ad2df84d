import { detectSwipe, FITTED_ZOOM, limitOffset, scaleAround } from './zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };
const CARD = { width: 1600, height: 1000 };

describe('scaleAround', () => {
  it('keeps the point under the fingers in position', () => {
    expect(scaleAround(FITTED_ZOOM, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
  });

  it.each([
    [0.2, 1],
    [50, 6],
  ])('limits a factor of %d to a scale of %d', (factor, scale) => {
    expect(scaleAround(FITTED_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(scale);
  });
});

describe('limitOffset', () => {
  it('stops at the edge of the page and centres the axis that fits', () => {
    expect(limitOffset({ scale: 2, x: 500, y: 90 }, CARD, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 0 });
  });
});

describe('detectSwipe', () => {
  it.each([
    [{ scale: 1, x: -120, y: 10 }, 'left'],
    [{ scale: 1, x: 120, y: 10 }, 'right'],
    [{ scale: 1, x: 10, y: 120 }, 'down'],
    [{ scale: 1, x: 30, y: 10 }, null],
    [{ scale: 2, x: -120, y: 10 }, null],
  ])('reads %j as %s', (zoom, expectedSwipe) => {
    expect(detectSwipe(zoom)).toBe(expectedSwipe);
  });
});
