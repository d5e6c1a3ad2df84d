import type { GrayImage } from '../../services/recognition/gray-image';
import type { Checkpoint } from '../checkpoint';
import { type Box, containsBox, getImageBox, getWidth, growBox, moveBox } from '../image/box';
import { cropImage, invertImage } from '../image/edit-image';
import { sumBy } from '../statistics';
import { drawSegment, type Segment } from './draw-segment';
import { findGlyphs, type Glyph, type TextStyle } from './find-glyphs';
import { type GlyphGroup, groupGlyphs, isLetter } from './group-glyphs';
import { isNoise } from './is-noise';
import { removeGraphics } from './remove-graphics';

/** Fewer light shapes are the details of a picture. */
const MIN_LETTER_COUNT = 3;
/** The holes of dark letters fill less of their line's width. */
const MIN_LETTER_COVERAGE = 0.6;
const MIN_ENCLOSED_FRACTION = 0.75;
/** The distance in pixels at which a letter's background is sampled. */
const BACKGROUND_DISTANCE = 3;

/** Distinguishes a light letter from the paper between two dark ones, which continues above and below it. */
function isEnclosed({ width, pixels }: GrayImage, letter: Glyph): boolean {
  const threshold = (letter.inkLevel + letter.paperLevel) / 2;
  const x = (letter.left + letter.right) >> 1;
  return [letter.top - BACKGROUND_DISTANCE, letter.bottom + BACKGROUND_DISTANCE - 1].every(
    (y) => (pixels[y * width + x] ?? 0) > threshold,
  );
}

function isLightText(image: GrayImage, line: GlyphGroup, style: TextStyle): boolean {
  const letters = line.glyphs.filter((glyph) => isLetter(glyph, style));
  const enclosedCount = letters.filter((letter) => isEnclosed(image, letter)).length;
  return (
    sumBy(letters, getWidth) >= MIN_LETTER_COVERAGE * getWidth(line) &&
    enclosedCount >= Math.max(MIN_LETTER_COUNT, MIN_ENCLOSED_FRACTION * letters.length) &&
    !isNoise(line, style)
  );
}

/** Returns the light text on a dark `panel` of `page`, where bills often print the amount and the due date. */
export async function findLightSegments(
  page: GrayImage,
  panel: Box,
  style: TextStyle,
  checkpoint: Checkpoint,
): Promise<Segment[]> {
  const image = invertImage(cropImage(page, panel));
  const interior = growBox(getImageBox(image), -1);
  const glyphs = (await findGlyphs(image, checkpoint)).filter((glyph) => containsBox(interior, glyph));
  return groupGlyphs(removeGraphics(glyphs, style.height), style)
    .filter((line) => isLightText(image, line, style))
    .map((line) => drawSegment(image, line))
    .map((segment) => ({ ...segment, box: moveBox(segment.box, panel.left, panel.top) }));
}
