import { type Corners, enclosesPoint, getEnclosedArea, type Point } from '../../domain/capture/corners';
import type { GrayImage } from '../../services/recognition/gray-image';
import { findComponents } from '../image/find-components';
import type { InkRun } from '../image/find-ink-runs';
import { getQuantile, sumBy } from '../statistics';

/** The least difference in brightness between the page and the surface beneath it. */
const MIN_CONTRAST = 24;
/** A smaller region, as a fraction of the image, is clutter or a reflection. */
const MIN_REGION_AREA = 0.03;
/** Print and portraits leave holes in the page's pixels, but they fill at least this much of a true outline. */
const MIN_FILL_RATIO = 0.65;
/** A true outline encloses at least this much of the page's pixels. */
const MIN_ENCLOSED_RATIO = 0.95;

/** Returns the median of the pixels whose distance from the centre (0 there, 1 at the border) is in the range. */
function measureRing({ width, height, pixels }: GrayImage, minDistance: number, maxDistance: number): number {
  const ringPixels = [...pixels].filter((_pixel, index) => {
    const x = (index % width) / (width - 1);
    const y = Math.floor(index / width) / (height - 1);
    const distance = 2 * Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
    return distance >= minDistance && distance <= maxDistance;
  });
  return getQuantile(ringPixels, 0.5);
}

function findRuns({ width, height, pixels }: GrayImage, isPagePixel: (pixel: number) => boolean): InkRun[] {
  const runs: InkRun[] = [];
  for (let y = 0; y < height; y++) {
    pixels.subarray(y * width, (y + 1) * width).forEach((pixel, x) => {
      if (!isPagePixel(pixel)) return;
      const lastRun = runs.at(-1);
      if (lastRun?.y === y && lastRun.right === x) lastRun.right += 1;
      else runs.push({ y, left: x, right: x + 1 });
    });
  }
  return runs;
}

/** Returns the point of `points` that lies furthest along each diagonal. `points` must not be empty. */
function findExtremePoints(points: readonly Point[]): Corners {
  const findFurthest = (getDistance: (point: Point) => number) =>
    points.reduce((furthest, point) => (getDistance(point) > getDistance(furthest) ? point : furthest));
  return {
    topLeft: findFurthest(({ x, y }) => -x - y),
    topRight: findFurthest(({ x, y }) => x - y),
    bottomRight: findFurthest(({ x, y }) => x + y),
    bottomLeft: findFurthest(({ x, y }) => y - x),
  };
}

function countEnclosedPixels(
  { width, height }: GrayImage,
  corners: Corners,
  { y, left, right }: InkRun,
): number {
  let pixelCount = 0;
  for (let x = left; x < right; x++) {
    if (enclosesPoint(corners, { x: (x + 0.5) / width, y: (y + 0.5) / height })) pixelCount += 1;
  }
  return pixelCount;
}

/**
 * Finds a page that covers the centre of `image` and is lighter or darker than the surface around it. `image` is
 * small enough that print blurs into the paper. Returns null when no region has four straight sides.
 */
export function findPageCorners(image: GrayImage): Corners | null {
  const { width, height } = image;
  const pageBrightness = measureRing(image, 0, 0.4);
  const surfaceBrightness = measureRing(image, 0.95, 1);
  if (Math.abs(pageBrightness - surfaceBrightness) < MIN_CONTRAST) return null;

  const isPagePixel = (pixel: number) =>
    Math.abs(pixel - pageBrightness) < Math.abs(pixel - surfaceBrightness);
  // A dark band, such as a magnetic stripe, splits one page into several regions.
  const runs = findComponents(findRuns(image, isPagePixel))
    .filter(({ area }) => area >= MIN_REGION_AREA * width * height)
    .flatMap((region) => region.runs);
  if (runs.length === 0) return null;

  const corners = findExtremePoints(
    runs.flatMap(({ y, left, right }) => [left, right].map((x) => ({ x: x / width, y: (y + 0.5) / height }))),
  );
  const enclosedCount = sumBy(runs, (run) => countEnclosedPixels(image, corners, run));
  const fillsOutline = enclosedCount >= MIN_FILL_RATIO * getEnclosedArea(corners) * width * height;
  const staysInOutline = enclosedCount >= MIN_ENCLOSED_RATIO * sumBy(runs, ({ left, right }) => right - left);
  return fillsOutline && staysInOutline ? corners : null;
}
