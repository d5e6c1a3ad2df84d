import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { type Box, getCenterX, getHeight, getWidth, growBox, moveBox, uniteBoxes } from '../image/box';
import { createWhiteImage } from '../image/edit-image';
import { getQuantile, getWeightedQuantile, sortBy } from '../statistics';
import { estimateSlope } from './estimate-slope';
import type { GlyphGroup } from './group-glyphs';

/** Includes the antialiased edge of a glyph, which is lighter than the ink threshold. */
const GLYPH_MARGIN = 2;
/** This fraction of the contrast next to the paper's brightness is noise and becomes white. */
const NOISE_FRACTION = 0.13;
/** This fraction next to the darkest ink becomes black, which strengthens thin strokes. */
const SATURATED_FRACTION = 0.12;

/** The tilt that perspective and curved paper leave after the page is deskewed. */
const MAX_SLOPE = 0.15;
const MIN_SLOPE_GAIN = 1.1;
/** The slope of a shorter line reflects the shapes of its letters. */
const MIN_SLOPED_ASPECT_RATIO = 4;
/** In letter heights. */
const MIN_SLOPED_HEIGHT = 1.2;

/** In letter heights. */
const USUAL_LETTER_WIDTH = 0.65;
const MIN_WIDTH_CORRECTION = 1.15;
const MAX_WIDTH_CORRECTION = 2.2;

/** The text of one line within one column. */
export interface Segment {
  /** The position of `image` on the page. */
  box: Box;
  /** The segment's own glyphs, level and black on white. */
  image: GrayImage;
  /** Their positions in `image`, from left to right. */
  glyphs: Box[];
  letterHeight: number;
  /** The factor that would give condensed Latin letters their usual width. At least 1. */
  widthCorrection: number;
}

function measureWidthCorrection({ glyphs, letterHeight }: GlyphGroup): number {
  const letterWidths = glyphs.filter((glyph) => getHeight(glyph) > letterHeight / 2).map(getWidth);
  const correction = (USUAL_LETTER_WIDTH * letterHeight) / getQuantile(letterWidths, 0.7);
  return correction < MIN_WIDTH_CORRECTION ? 1 : Math.min(correction, MAX_WIDTH_CORRECTION);
}

/** Copies the glyphs of `line` out of `page`, which leaves rules, patterns and neighbouring lines behind. */
export function drawSegment(page: GrayImage, line: GlyphGroup): Segment {
  const isLong = getWidth(line) > MIN_SLOPED_ASPECT_RATIO * getHeight(line);
  const hasRoomForTilt = getHeight(line) > MIN_SLOPED_HEIGHT * line.letterHeight;
  const slope = isLong && hasRoomForTilt ? estimateSlope(line.glyphs, MAX_SLOPE, MIN_SLOPE_GAIN) : 0;
  const levelGlyph = (glyph: Box) =>
    moveBox(glyph, 0, -Math.round(slope * (getCenterX(glyph) - getCenterX(line))));
  const frame = growBox(uniteBoxes(line.glyphs.map(levelGlyph)), GLYPH_MARGIN);
  const image = createWhiteImage(getWidth(frame), getHeight(frame));
  const clampedPixels = new Uint8ClampedArray(image.pixels.buffer);
  const inkRatio = getWeightedQuantile(
    line.glyphs,
    0.5,
    (glyph) => glyph.inkLevel / glyph.paperLevel,
    (glyph) => glyph.area,
  );

  const glyphs = line.glyphs.map((glyph) => {
    const target = moveBox(levelGlyph(glyph), -frame.left, -frame.top);
    const { paperLevel } = glyph;
    const inkLevel = (inkRatio + SATURATED_FRACTION * (1 - inkRatio)) * paperLevel;
    const gain = WHITE / ((paperLevel - inkLevel) * (1 - NOISE_FRACTION));
    const source = growBox(glyph, GLYPH_MARGIN);
    const [startX, endX] = [Math.max(source.left, 0), Math.min(source.right, page.width)];
    for (let y = Math.max(source.top, 0); y < Math.min(source.bottom, page.height); y++) {
      const sourceStart = y * page.width;
      const targetStart = (y + target.top - glyph.top) * image.width - frame.left;
      for (let x = startX; x < endX; x++) {
        clampedPixels[targetStart + x] = ((page.pixels[sourceStart + x] ?? WHITE) - inkLevel) * gain;
      }
    }
    return target;
  });
  return {
    box: frame,
    image,
    letterHeight: line.letterHeight,
    widthCorrection: measureWidthCorrection(line),
    glyphs: sortBy(glyphs, getCenterX),
  };
}
