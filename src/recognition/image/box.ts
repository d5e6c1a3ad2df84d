import type { BoundingBox } from '../../domain/recognized-line';
import type { Size } from '../../services/recognition/gray-image';

/** A horizontal interval in pixels. `right` is exclusive. */
export interface Span {
  left: number;
  right: number;
}

/** A rectangle in pixels. `bottom` is exclusive. */
export interface Box extends Span {
  top: number;
  bottom: number;
}

export function getWidth(span: Span): number {
  return span.right - span.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Returns the shared width, or the negated gap when the spans are disjoint. */
export function getOverlapX(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the shared height, or the negated gap when the boxes are disjoint. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function containsX(span: Span, x: number): boolean {
  return x >= span.left && x < span.right;
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    if (left < union.left) union.left = left;
    if (top < union.top) union.top = top;
    if (right > union.right) union.right = right;
    if (bottom > union.bottom) union.bottom = bottom;
  }
  return union;
}

export function growBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function moveBox({ left, top, right, bottom }: Box, offsetX: number, offsetY: number): Box {
  return { left: left + offsetX, top: top + offsetY, right: right + offsetX, bottom: bottom + offsetY };
}

/** Converts `box` to fractions of `size`. */
export function toBoundingBox(box: Box, { width, height }: Size): BoundingBox {
  return {
    x: box.left / width,
    y: box.top / height,
    width: getWidth(box) / width,
    height: getHeight(box) / height,
  };
}

/** Converts `boundingBox` to whole pixels of an image of `size`. */
export function toPixelBox({ x, y, width, height }: BoundingBox, size: Size): Box {
  return {
    left: Math.round(x * size.width),
    top: Math.round(y * size.height),
    right: Math.round((x + width) * size.width),
    bottom: Math.round((y + height) * size.height),
  };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function uniteSpans(spans: readonly Span[]): Span {
  return {
    left: Math.min(...spans.map(({ left }) => left)),
    right: Math.max(...spans.map(({ right }) => right)),
  };
}

export function getImageBox({ width, height }: Size): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}
