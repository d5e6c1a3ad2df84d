import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import type { Checkpoint } from '../checkpoint';
import { getCenterX, getCenterY, getHeight } from '../image/box';
import { type Component, findComponents } from '../image/find-components';
import { findInkRuns } from '../image/find-ink-runs';
import { getBrightness, measureBrightness } from '../image/measure-brightness';
import { getWeightedQuantile } from '../statistics';

const MIN_GLYPH_AREA = 3;
const MIN_LETTER_HEIGHT = 5;
/** Lowers the contrast of shapes in dark areas, where noise is large relative to the brightness. */
const BRIGHTNESS_OFFSET = 40;

/** A component with its brightness. */
export interface Glyph extends Component {
  paperLevel: number;
  inkLevel: number;
  /** From 0 to 1, and nearly independent of the lighting. */
  contrast: number;
}

/** Describes the body text of a page. */
export interface TextStyle {
  /** The height of a capital letter, a digit or an alef. */
  height: number;
  contrast: number;
  paperLevel: number;
}

/** Returns the dark shapes of `image`. */
export async function findGlyphs(image: GrayImage, checkpoint: Checkpoint): Promise<Glyph[]> {
  const brightness = measureBrightness(image);
  await checkpoint();
  const runs = findInkRuns(image, brightness);
  await checkpoint();
  return findComponents(runs)
    .filter((component) => component.area >= MIN_GLYPH_AREA)
    .map((component) => {
      const inkLevel = component.runs.reduce(
        (level, run) =>
          Math.min(level, image.pixels[run.y * image.width + ((run.left + run.right) >> 1)] ?? WHITE),
        WHITE,
      );
      const localLevel = getBrightness(brightness.paper, getCenterX(component), getCenterY(component));
      const paperLevel = Math.max(localLevel, inkLevel + 1);
      return {
        ...component,
        paperLevel,
        inkLevel,
        contrast: (paperLevel - inkLevel) / (paperLevel + BRIGHTNESS_OFFSET),
      };
    });
}

/** Weights `glyphs` by contrast, so that the many faint shapes of a textured background count little. */
export function estimateTextStyle(glyphs: Glyph[]): TextStyle {
  const letters = glyphs.filter((glyph) => getHeight(glyph) >= MIN_LETTER_HEIGHT);
  const getWeight = (glyph: Glyph) => glyph.contrast ** 2;
  return {
    height: getWeightedQuantile(letters, 0.7, getHeight, getWeight),
    contrast: getWeightedQuantile(letters, 0.5, (glyph) => glyph.contrast, getWeight),
    paperLevel: getWeightedQuantile(letters, 0.5, (glyph) => glyph.paperLevel, getWeight),
  };
}
