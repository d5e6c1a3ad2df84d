import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { type Box, getHeight, getWidth, uniteBoxes } from '../image/box';
import { type Component, findComponents } from '../image/find-components';
import type { InkRun } from '../image/find-ink-runs';
import { splitWhere, sumBy } from '../statistics';
import type { TextStyle } from './find-glyphs';

/** Large panels are found among every third pixel of every third row. */
const SAMPLE_STEP = 3;
/** A fraction of the paper's brightness. */
const MAX_PANEL_BRIGHTNESS = 0.72;
const MIN_ROW_FILL = 0.45;
// Lengths in text heights.
const MIN_PANEL_WIDTH = 3;
const MIN_PANEL_HEIGHT = 1.1;
/** Each letter interrupts several rows of its panel. */
const MIN_INTERRUPTION_COUNT = 20;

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

/** Returns the bands of nearly full rows of `area`, such as a table's header. Scales them by `scale`. */
function findFilledBands(area: Component, scale: number, textHeight: number): Box[] {
  if (getWidth(area) * scale < MIN_PANEL_WIDTH * textHeight) return [];
  const filledRuns = splitWhere(area.runs, (previous, next) => next.y > previous.y)
    .filter((row) => sumBy(row, getWidth) >= MIN_ROW_FILL * getWidth(area))
    .flat();
  return splitWhere(filledRuns, (previous, next) => next.y > previous.y + 1).flatMap((runs) => {
    const band = uniteBoxes(
      runs.map(({ y, left, right }) => ({
        left: left * scale,
        top: y * scale,
        right: right * scale,
        bottom: (y + 1) * scale,
      })),
    );
    const interruptionCount = runs.length - getHeight(band) / scale;
    return getHeight(band) >= MIN_PANEL_HEIGHT * textHeight && interruptionCount >= MIN_INTERRUPTION_COUNT
      ? [band]
      : [];
  });
}

/**
 * Returns the filled dark boxes of `page` that have something light on them. A large one is darker than the
 * page's paper. A narrow one is among `glyphs`, even in a shadow.
 */
export function findPanels(page: GrayImage, glyphs: Component[], style: TextStyle): Box[] {
  const darkAreas = findDarkAreas(page, MAX_PANEL_BRIGHTNESS * style.paperLevel);
  return [
    ...darkAreas.flatMap((area) => findFilledBands(area, SAMPLE_STEP, style.height)),
    ...glyphs.flatMap((glyph) => findFilledBands(glyph, 1, style.height)),
  ];
}
