import type { Corners, Point } from './corners';
import { MAX_PAGE_SIDE } from './image-limits';

/** Returns the size in pixels of the page that `corners` outline in `image`, after perspective correction. */
export function getCorrectedSize(
  image: { width: number; height: number },
  { topLeft, topRight, bottomRight, bottomLeft }: Corners,
): { width: number; height: number } {
  const measureEdge = (start: Point, end: Point) =>
    Math.hypot((end.x - start.x) * image.width, (end.y - start.y) * image.height);
  const width = Math.max(measureEdge(topLeft, topRight), measureEdge(bottomLeft, bottomRight));
  const height = Math.max(measureEdge(topLeft, bottomLeft), measureEdge(topRight, bottomRight));
  const scale = Math.min(1, MAX_PAGE_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
