import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { type Box, containsBox, getHeight, getImageBox, getWidth, growBox, moveBox } from '../image/box';
import { cropImage, invertImage } from '../image/edit-image';
import { type Component, findComponents } from '../image/find-components';
import type { InkRun } from '../image/find-ink-runs';
import { getQuantile } from '../statistics';
import { drawSegment, type Segment } from './draw-segment';
import { findGlyphs, type TextStyle } from './find-glyphs';
import { type GlyphGroup, groupGlyphs, isLetter } from './group-glyphs';
import { removeGraphics } from './remove-graphics';

/** Panels are found among every third pixel of every third row. */
const SAMPLE_STEP = 3;
/** A fraction of the paper's brightness. */
const MAX_PANEL_BRIGHTNESS = 0.72;
const MIN_PANEL_DENSITY = 0.6;
/** Each letter interrupts several rows of its panel. */
const MIN_INTERRUPTION_COUNT = 20;
/** Fewer light shapes are the details of a picture. */
const MIN_LETTER_COUNT = 3;

function findDarkAreas({ width, height, pixels }: GrayImage, threshold: number): Component[] {
  const runs: InkRun[] = [];
  for (let y = 0; y < Math.floor(height / SAMPLE_STEP); y++) {
    let run: InkRun | undefined;
    for (let x = 0, endX = Math.floor(width / SAMPLE_STEP); x < endX; x++) {
      if ((pixels[(y * width + x) * SAMPLE_STEP] ?? WHITE) >= threshold) continue;
      if (run?.right === x) run.right++;
      else runs.push((run = { y, left: x, right: x + 1 }));
    }
  }
  return findComponents(runs);
}

/** Returns the filled dark boxes of `page` that have something light on them. */
function findPanels(page: GrayImage, threshold: number, textHeight: number): Box[] {
  return findDarkAreas(page, threshold)
    .filter(
      (area) =>
        getHeight(area) * SAMPLE_STEP > textHeight &&
        area.area >= MIN_PANEL_DENSITY * getWidth(area) * getHeight(area) &&
        area.runs.length >= getHeight(area) + MIN_INTERRUPTION_COUNT,
    )
    .map(({ left, top, right, bottom }) => ({
      left: left * SAMPLE_STEP,
      top: top * SAMPLE_STEP,
      right: right * SAMPLE_STEP,
      bottom: bottom * SAMPLE_STEP,
    }));
}

/** Distinguishes light letters from the paper between dark ones, which has no dark row above it. */
function hasDarkRowAbove(panelImage: GrayImage, line: GlyphGroup, threshold: number): boolean {
  const { pixels } = cropImage(panelImage, { ...line, top: line.top - 2, bottom: line.top - 1 });
  return getQuantile([...pixels], 0.9) < threshold;
}

/** Returns the light text on the dark panels of `page`, where bills often print the amount and the due date. */
export function findLightSegments(page: GrayImage, style: TextStyle): Segment[] {
  const threshold = MAX_PANEL_BRIGHTNESS * style.paperLevel;
  return findPanels(page, threshold, style.height).flatMap((panel) => {
    const panelImage = cropImage(page, panel);
    const image = invertImage(panelImage);
    const interior = growBox(getImageBox(image), -1);
    const glyphs = findGlyphs(image).filter(
      (glyph) => containsBox(interior, glyph) && WHITE - glyph.inkLevel > threshold,
    );
    return groupGlyphs(removeGraphics(glyphs, style.height), style)
      .filter((line) => line.glyphs.filter((glyph) => isLetter(glyph, style)).length >= MIN_LETTER_COUNT)
      .filter((line) => hasDarkRowAbove(panelImage, line, threshold))
      .map((line) => drawSegment(image, line))
      .map((segment) => ({ ...segment, box: moveBox(segment.box, panel.left, panel.top) }));
  });
}
