import {
  type Box,
  containsX,
  getCenterX,
  getHeight,
  getOverlapX,
  getWidth,
  type Span,
  uniteSpans,
} from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { splitWhere } from '../statistics';

/** Includes the antialiased edge of the outermost glyphs. */
const SPAN_MARGIN = 2;
/** A stretch without a glyph of this fraction of the letter height is punctuation or noise. */
const MIN_LETTER_HEIGHT = 0.45;

export function encloseGlyphs(glyphs: Span[]): Span {
  const { left, right } = uniteSpans(glyphs);
  return { left: Math.floor(left) - SPAN_MARGIN, right: Math.ceil(right) + SPAN_MARGIN };
}

export function getFullSpan(segment: Segment): Span {
  return encloseGlyphs(segment.glyphs);
}

/** Fits `span` to the glyphs of `segment` that it overlaps by more than `minOverlapFraction` of the narrower one. */
export function snapToGlyphs(segment: Segment, span: Span, minOverlapFraction = 0.25): Span {
  const overlapsSpan = (glyph: Span) =>
    getOverlapX(glyph, span) > minOverlapFraction * Math.min(getWidth(glyph), getWidth(span));
  const glyphs = segment.glyphs.filter(overlapsSpan);
  return encloseGlyphs(glyphs.length > 0 ? glyphs : [span]);
}

export function isCoveredBy(spans: Span[], inner: Span): boolean {
  return spans.some((span) => containsX(span, getCenterX(inner)));
}

/** Returns the stretches of `segment` within `span` whose glyphs lie outside `coveredSpans`. */
export function findUncoveredSpans(
  segment: Segment,
  coveredSpans: Span[],
  span = getFullSpan(segment),
): Span[] {
  const isCovered = (glyph: Span) => isCoveredBy(coveredSpans, glyph);
  const isLetterSized = (glyph: Box) => getHeight(glyph) >= MIN_LETTER_HEIGHT * segment.letterHeight;
  const spanGlyphs = segment.glyphs.filter((glyph) => isCoveredBy([span], glyph));
  return splitWhere(spanGlyphs, (previous, next) => isCovered(previous) || isCovered(next))
    .filter((glyphs) => !glyphs.some(isCovered) && glyphs.some(isLetterSized))
    .map(encloseGlyphs);
}
