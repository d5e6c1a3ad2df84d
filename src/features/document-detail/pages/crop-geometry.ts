import type { BoundingBox } from '../../../domain/recognized-line';
import type { Size } from './zoom-geometry';

export const CROP_ASPECT_RATIO = 4.5;
export const WHOLE_PAGE: BoundingBox = { x: 0, y: 0, width: 1, height: 1 };

/** The crop is at least this many times as large as the value, so that its surroundings show. */
const CONTEXT_FACTOR = { width: 1.25, height: 3.5 };
/** The gap between the value and its outline, in heights of the value. */
const OUTLINE_GAP = 0.3;

/** Returns the start of a range of `length` around `centre`. A range that fits in the page stays inside it. */
function getRangeStart(centre: number, length: number): number {
  return length >= 1 ? (1 - length) / 2 : Math.min(Math.max(centre - length / 2, 0), 1 - length);
}

/** Returns the part of `page` to show for the value in `box`. In pixels it has `CROP_ASPECT_RATIO`. */
export function getCropRegion(box: BoundingBox, page: Size): BoundingBox {
  const widthPerHeight = (CROP_ASPECT_RATIO * page.height) / page.width;
  const valueWidth = Math.max(box.width, box.height * widthPerHeight);
  const contextWidth = Math.max(
    box.width * CONTEXT_FACTOR.width,
    box.height * CONTEXT_FACTOR.height * widthPerHeight,
  );
  const width = Math.max(valueWidth, Math.min(contextWidth, 1));
  const height = width / widthPerHeight;
  return {
    x: getRangeStart(box.x + box.width / 2, width),
    y: getRangeStart(box.y + box.height / 2, height),
    width,
    height,
  };
}

export function getOutlineBox(box: BoundingBox, page: Size): BoundingBox {
  const gapY = box.height * OUTLINE_GAP;
  const gapX = (gapY * page.height) / page.width;
  return { x: box.x - gapX, y: box.y - gapY, width: box.width + 2 * gapX, height: box.height + 2 * gapY };
}
