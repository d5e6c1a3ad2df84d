import { containsX, getCenterX, getOverlapX, type Span, uniteSpans } from '../image/box';
import type { Segment } from '../layout/draw-segment';
import { splitWhere } from '../statistics';

/** Includes the antialiased edge of the outermost glyphs. */
const SPAN_MARGIN = 1;

export function encloseGlyphs(glyphs: Span[]): Span {
  const { left, right } = uniteSpans(glyphs);
  return { left: Math.floor(left) - SPAN_MARGIN, right: Math.ceil(right) + SPAN_MARGIN };
}

export function getFullSpan(segment: Segment): Span {
  return encloseGlyphs(segment.glyphs);
}

/** Widens `span` so that it cuts no glyph of `segment`. */
export function snapToGlyphs(segment: Segment, span: Span): Span {
  return encloseGlyphs([span, ...segment.glyphs.filter((glyph) => getOverlapX(glyph, span) > 0)]);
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
  const spanGlyphs = segment.glyphs.filter((glyph) => isCoveredBy([span], glyph));
  return splitWhere(spanGlyphs, (previous, next) => isCovered(previous) || isCovered(next))
    .filter((glyphs) => !glyphs.some(isCovered))
    .map(encloseGlyphs);
}
