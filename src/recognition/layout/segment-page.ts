import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { invertImage } from '../image/edit-image';
import { getTransform, type PageView } from '../page-view';
import type { RecognitionJob } from '../recognition-job';
import type { Segment } from './draw-segment';
import type { TextStyle } from './find-glyphs';
import { findSegments } from './find-segments';
import { measureTextGeometry } from './measure-text-geometry';

const PREVIEW_SIDE = 1000;
const MAX_SIDE = 2400;
const TEXT_HEIGHT = 26;

export interface PageSurvey {
  view: PageView;
  style: TextStyle;
}

export async function surveyPage(job: RecognitionJob): Promise<PageSurvey> {
  const longSide = Math.max(job.file.width, job.file.height);
  let view: PageView = { rotationDegrees: 0, skewDegrees: 0, scale: PREVIEW_SIDE / longSide };
  let geometry = measureTextGeometry(
    await job.imageDecoder.decodeImage(job.file.uri, getTransform(job.file, view)),
  );
  if (geometry.verticalLetterCount > geometry.horizontalLetterCount) {
    view = { ...view, rotationDegrees: 90 };
    geometry = measureTextGeometry(
      await job.imageDecoder.decodeImage(job.file.uri, getTransform(job.file, view)),
    );
  }
  const { style, skewDegrees } = geometry;
  const zoom = Math.min(TEXT_HEIGHT / style.height, MAX_SIDE / PREVIEW_SIDE);
  return {
    view: { ...view, skewDegrees, scale: view.scale * zoom },
    style: { ...style, height: style.height * zoom },
  };
}

export async function segmentPage(job: RecognitionJob, { view, style }: PageSurvey): Promise<Segment[]> {
  return findSegments(
    await job.imageDecoder.decodeImage(job.file.uri, getTransform(job.file, view)),
    style,
    job.checkpoint,
  );
}
