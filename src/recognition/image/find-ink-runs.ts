import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import type { Span } from './box';
import { type BrightnessMaps, CELL_SIZE } from './measure-brightness';

/** A pixel is ink when it lies at least this far from the paper's brightness towards the ink's. */
const INK_FRACTION = 0.33;
/** Ink is darker than the paper by this fraction plus `NOISE_LEVEL`. Anything fainter is a pattern or noise. */
const MIN_CONTRAST = 0.11;
const NOISE_LEVEL = 10;

/** Consecutive ink pixels of row `y`. */
export interface InkRun extends Span {
  y: number;
}

/** Thresholds `image` against its local brightness. The runs are ordered by row, then from left to right. */
export function findInkRuns({ width, height, pixels }: GrayImage, { paper, ink }: BrightnessMaps): InkRun[] {
  const thresholds = paper.pixels.map((paperLevel, cellIndex) => {
    const contrast = paperLevel - (ink.pixels[cellIndex] ?? 0);
    const minContrast = MIN_CONTRAST * paperLevel + NOISE_LEVEL;
    return contrast > minContrast ? paperLevel - Math.max(INK_FRACTION * contrast, minContrast) : 0;
  });

  const runs: InkRun[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let cellIndex = Math.floor(y / CELL_SIZE) * paper.width;
    let run: InkRun | undefined;
    for (let cellLeft = 0; cellLeft < width; cellLeft += CELL_SIZE, cellIndex++) {
      const threshold = thresholds[cellIndex];
      if (!threshold) continue;
      const cellRight = Math.min(cellLeft + CELL_SIZE, width);
      for (let x = cellLeft; x < cellRight; x++) {
        if ((pixels[rowStart + x] ?? WHITE) >= threshold) continue;
        if (run?.right === x) {
          run.right++;
        } else {
          run = { y, left: x, right: x + 1 };
          runs.push(run);
        }
      }
    }
  }
  return runs;
}
