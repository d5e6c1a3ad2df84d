/** A position in fractions (0 to 1) of the image size, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

/** In clockwise order. */
export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
export type CornerName = (typeof CORNER_NAMES)[number];

/** The outline of a page within a photo. */
export type Corners = Record<CornerName, Point>;

export const WHOLE_IMAGE: Corners = {
  topLeft: { x: 0, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: 0, y: 1 },
};

/** That of a corner of a square whose side is a tenth of the image. */
const MIN_CORNER_AREA = 0.005;

/** Returns the area of the triangle, which is negative when its points are in anticlockwise order. */
function getSignedArea(a: Point, b: Point, c: Point): number {
  return ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;
}

function listEdges({ topLeft, topRight, bottomRight, bottomLeft }: Corners): [Point, Point][] {
  return [
    [topLeft, topRight],
    [topRight, bottomRight],
    [bottomRight, bottomLeft],
    [bottomLeft, topLeft],
  ];
}

/** Returns the fraction of the image that `corners` enclose. */
export function getEnclosedArea({ topLeft, topRight, bottomRight, bottomLeft }: Corners): number {
  return getSignedArea(topLeft, topRight, bottomRight) + getSignedArea(topLeft, bottomRight, bottomLeft);
}

export function enclosesPoint(corners: Corners, point: Point): boolean {
  return listEdges(corners).every(([start, end]) => getSignedArea(start, end, point) >= 0);
}

/** Returns whether `corners` form a convex outline that is large enough for perspective correction. */
export function isValidOutline({ topLeft, topRight, bottomRight, bottomLeft }: Corners): boolean {
  return [
    getSignedArea(bottomLeft, topLeft, topRight),
    getSignedArea(topLeft, topRight, bottomRight),
    getSignedArea(topRight, bottomRight, bottomLeft),
    getSignedArea(bottomRight, bottomLeft, topLeft),
  ].every((area) => area >= MIN_CORNER_AREA);
}

export function isWholeImage(corners: Corners): boolean {
  return CORNER_NAMES.every(
    (name) => corners[name].x === WHOLE_IMAGE[name].x && corners[name].y === WHOLE_IMAGE[name].y,
  );
}

/** Moves the corner `name` by `offset`, within the image. Ignores a move that would make the outline invalid. */
export function moveCorner(corners: Corners, name: CornerName, offset: Point): Corners {
  const clampToImage = (value: number) => Math.min(Math.max(value, 0), 1);
  const { x, y } = corners[name];
  const moved = { ...corners, [name]: { x: clampToImage(x + offset.x), y: clampToImage(y + offset.y) } };
  return isValidOutline(moved) ? moved : corners;
}
