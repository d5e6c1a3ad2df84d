/** The arithmetic of zooming a page. The functions are worklets, because gestures run on the UI thread. */

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the page's centre from the centre of the viewport. */
export interface Zoom extends Point {
  scale: number;
}

export type Swipe = 'left' | 'right' | 'down';

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;
const MIN_SWIPE_DISTANCE = 80;

/** Scales by `factor`, keeping the point of the page that is under `focus`, a point of the viewport, in position. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

/** Limits the offset so that the page leaves no gap at an edge. An axis on which the page fits is centred. */
export function limitOffset({ scale, x, y }: Zoom, page: Size, viewport: Size): Zoom {
  'worklet';
  const displayScale = scale * Math.min(viewport.width / page.width, viewport.height / page.height);
  const maxX = Math.max(page.width * displayScale - viewport.width, 0) / 2;
  const maxY = Math.max(page.height * displayScale - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Returns the swipe that dragged a fitted page to `zoom`. Dragging a zoomed page only pans it. */
export function detectSwipe({ scale, x, y }: Zoom): Swipe | null {
  'worklet';
  if (scale > 1) return null;
  if (Math.abs(y) > Math.abs(x)) return y > MIN_SWIPE_DISTANCE ? 'down' : null;
  if (Math.abs(x) < MIN_SWIPE_DISTANCE) return null;
  return x < 0 ? 'left' : 'right';
}
