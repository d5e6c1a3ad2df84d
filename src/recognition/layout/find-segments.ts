import type { GrayImage } from '../../services/recognition/gray-image';
import type { Checkpoint } from '../checkpoint';
import { type Box, containsBox, getHeight, getWidth, growBox, moveBox } from '../image/box';
import { cropImage, invertImage } from '../image/edit-image';
import { sumBy } from '../statistics';
import { drawSegment, type Segment } from './draw-segment';
import { findGlyphs, type Glyph, type TextStyle } from './find-glyphs';
import { type GlyphGroup, groupGlyphs, isLetter } from './group-glyphs';
import { removeGraphics } from './remove-graphics';

// Lengths in text heights.
const MIN_PANEL_WIDTH = 2;
const MIN_PANEL_HEIGHT = 0.7;
const MIN_PANEL_DENSITY = 0.5;

// Fewer or sparser light shapes are the holes of bold letters or the details of a picture.
const MIN_LIGHT_LETTER_COUNT = 3;
const MIN_LIGHT_LETTER_COVERAGE = 0.55;

/** A line with fewer letters is noise unless it has this fraction of the page's text contrast. */
const MIN_FAINT_LETTER_COUNT = 3;
const MIN_SHORT_LINE_CONTRAST = 0.7;

/** Returns whether `glyph` is a filled area that could hold light text. */
function isPanel(glyph: Glyph, textHeight: number): boolean {
  const [width, height] = [getWidth(glyph), getHeight(glyph)];
  return (
    width > MIN_PANEL_WIDTH * textHeight &&
    height > MIN_PANEL_HEIGHT * textHeight &&
    glyph.area > MIN_PANEL_DENSITY * width * height
  );
}

function isLightText(line: GlyphGroup, style: TextStyle): boolean {
  const letters = line.glyphs.filter((glyph) => isLetter(glyph, style));
  return (
    letters.length >= MIN_LIGHT_LETTER_COUNT &&
    sumBy(letters, getWidth) >= MIN_LIGHT_LETTER_COVERAGE * getWidth(line)
  );
}

function isNoise(line: GlyphGroup, style: TextStyle): boolean {
  const letters = line.glyphs.filter((glyph) => isLetter(glyph, style));
  return (
    letters.length < MIN_FAINT_LETTER_COUNT &&
    letters.every((letter) => letter.contrast < MIN_SHORT_LINE_CONTRAST * style.contrast)
  );
}

export async function findSegments(
  page: GrayImage,
  style: TextStyle,
  checkpoint: Checkpoint,
): Promise<Segment[]> {
  const glyphs = findGlyphs(page);
  await checkpoint();
  const segments: Segment[] = [];
  for (const line of groupGlyphs(removeGraphics(glyphs, style.height), style)) {
    await checkpoint();
    if (!isNoise(line, style)) segments.push(drawSegment(page, line));
  }
  return segments;
}
