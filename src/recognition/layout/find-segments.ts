import { containsBox, growBox } from '../image/box';
import { invertImage } from '../image/edit-image';
import { decodeView, type RecognitionJob } from '../recognition-job';
import { drawSegment, type Segment } from './draw-segment';
import { findGlyphs, type TextStyle } from './find-glyphs';
import { findLightSegments } from './find-light-segments';
import { type GlyphGroup, groupGlyphs, isLetter } from './group-glyphs';
import { removeGraphics } from './remove-graphics';
import type { PageSurvey } from './survey-page';

const MAX_SHORT_LINE_LETTER_COUNT = 2;
// A short line needs a letter with these fractions of the page's text style.
const MIN_SHORT_LINE_CONTRAST = 0.7;
const MIN_SHORT_LINE_HEIGHT = 0.65;

function isNoise(line: GlyphGroup, style: TextStyle): boolean {
  const letters = line.glyphs.filter((glyph) => isLetter(glyph, style));
  if (letters.length > MAX_SHORT_LINE_LETTER_COUNT) return false;
  return (
    line.letterHeight < MIN_SHORT_LINE_HEIGHT * style.height ||
    letters.every((letter) => letter.contrast < MIN_SHORT_LINE_CONTRAST * style.contrast)
  );
}

/** Cuts the page into segments, each with an image of its own. */
export async function findSegments(
  job: RecognitionJob,
  { view, style, hasLightText }: PageSurvey,
): Promise<Segment[]> {
  const image = await decodeView(job, view);
  const page = hasLightText ? invertImage(image) : image;
  const segments = findLightSegments(page, style);
  await job.checkpoint();

  // The panel shows through between light letters as dark shapes.
  const lightAreas = segments.map((segment) => growBox(segment.box, segment.letterHeight / 2));
  const glyphs = findGlyphs(page).filter((glyph) => !lightAreas.some((area) => containsBox(area, glyph)));
  await job.checkpoint();

  for (const line of groupGlyphs(removeGraphics(glyphs, style.height), style)) {
    await job.checkpoint();
    if (!isNoise(line, style)) segments.push(drawSegment(page, line));
  }
  return segments;
}
