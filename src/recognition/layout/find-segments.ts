import { type Box, getCenterY, getOverlapX } from '../image/box';
import { invertImage } from '../image/edit-image';
import { decodeView, type RecognitionJob } from '../recognition-job';
import { drawSegment, type Segment } from './draw-segment';
import { findGlyphs } from './find-glyphs';
import { findLightSegments } from './find-light-segments';
import { findPanels } from './find-panels';
import { groupGlyphs } from './group-glyphs';
import { isNoise } from './is-noise';
import { removeGraphics } from './remove-graphics';
import type { PageSurvey } from './survey-page';

function liesOnSegment(box: Box, segments: Segment[]): boolean {
  const y = getCenterY(box);
  return segments.some(
    (segment) => y >= segment.box.top && y < segment.box.bottom && getOverlapX(segment.box, box) > 0,
  );
}

/** Cuts the page into segments, each with an image of its own. */
export async function findSegments(
  job: RecognitionJob,
  { view, style, hasLightText }: PageSurvey,
): Promise<Segment[]> {
  const image = await decodeView(job, view);
  const page = hasLightText ? invertImage(image) : image;
  const glyphs = await findGlyphs(page, job.checkpoint);
  await job.checkpoint();

  const segments: Segment[] = [];
  for (const panel of findPanels(page, glyphs, style)) {
    await job.checkpoint();
    const lightSegments = await findLightSegments(page, panel, style, job.checkpoint);
    segments.push(...lightSegments.filter(({ box }) => !liesOnSegment(box, segments)));
  }
  await job.checkpoint();

  // A panel shows through between its light letters as dark shapes.
  const darkGlyphs = glyphs.filter((glyph) => !liesOnSegment(glyph, segments));
  for (const line of groupGlyphs(removeGraphics(darkGlyphs, style.height), style)) {
    await job.checkpoint();
    if (!isNoise(line, style)) segments.push(drawSegment(page, line));
  }
  return segments;
}
