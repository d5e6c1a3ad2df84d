import { getCenterX, getHeight, getWidth, uniteBoxes } from '../image/box';
import type { Component } from '../image/find-components';
import { findMaxBy } from '../statistics';

const MAX_RUN_COUNT = 1500;
/** The number of slopes tried on each side of the current estimate. */
const STEP_COUNT = 10;

/**
 * Returns the slope (dy / dx, at most `maxSlope`) along which the ink of `components` falls into the fewest
 * rows, or 0 when no slope improves on the horizontal by the factor `minGain`.
 */
export function estimateSlope(components: Component[], maxSlope: number, minGain: number): number {
  if (components.length === 0) return 0;
  const box = uniteBoxes(components);
  const allRuns = components.flatMap((component) => component.runs);
  const runStep = Math.ceil(allRuns.length / MAX_RUN_COUNT);
  const margin = Math.ceil(maxSlope * getWidth(box));
  const centerX = getCenterX(box);
  const points = allRuns
    .filter((_, index) => index % runStep === 0)
    .map((run) => ({ x: getCenterX(run) - centerX, y: margin + run.y - box.top, mass: getWidth(run) }));

  function measureConcentration(slope: number): number {
    const rowMasses = new Int32Array(getHeight(box) + 2 * margin);
    points.forEach(({ x, y, mass }) => {
      const row = Math.round(y - slope * x);
      rowMasses[row] = (rowMasses[row] ?? 0) + mass;
    });
    return rowMasses.reduce((sum, mass) => sum + mass * mass, 0);
  }

  function searchAround(center: number, range: number): number {
    const slopes = Array.from(
      { length: 2 * STEP_COUNT + 1 },
      (_, index) => center + (index / STEP_COUNT - 1) * range,
    );
    const bestSlope = findMaxBy(slopes, measureConcentration) ?? center;
    const step = range / STEP_COUNT;
    const isWithinOnePixel = (step * getWidth(box)) / 4 <= 1;
    return isWithinOnePixel ? bestSlope : searchAround(bestSlope, step);
  }

  const slope = searchAround(0, maxSlope);
  return measureConcentration(slope) > minGain * measureConcentration(0) ? slope : 0;
}
