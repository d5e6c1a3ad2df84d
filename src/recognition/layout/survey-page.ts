import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { invertImage } from '../image/edit-image';
import type { PageView } from '../page-view';
import { decodeView, type RecognitionJob } from '../recognition-job';
import { clampValue, getQuantile } from '../statistics';
import type { TextStyle } from './find-glyphs';
import { measureTextGeometry, type TextGeometry } from './measure-text-geometry';

// The long side of the image, in pixels.
const PREVIEW_SIDE = 1000;
const MIN_READING_SIDE = 600;
const MAX_READING_SIDE = 2400;
/** The page is scaled to this text height. Larger text is read no better, and takes longer. */
const READING_TEXT_HEIGHT = 26;
/** With fewer dark letters than this, the page's text may be light. */
const MIN_CONCLUSIVE_LETTER_COUNT = 30;

export interface PageSurvey {
  /** Levels the lines, which may still be upside down. */
  view: PageView;
  /** The text style in the image of `view`. */
  style: TextStyle;
  /** True when most of the text is lighter than its background. */
  hasLightText: boolean;
}

function isMostlyDark({ width, height, pixels }: GrayImage): boolean {
  const middleRowStart = Math.floor(height / 2) * width;
  return getQuantile([...pixels.subarray(middleRowStart, middleRowStart + width)], 0.5) < WHITE / 2;
}

/** Measures the light text of `preview` when there is more of it than of the dark text in `darkGeometry`. */
async function findLightGeometry(
  job: RecognitionJob,
  preview: GrayImage,
  darkGeometry: TextGeometry,
): Promise<TextGeometry | null> {
  if (darkGeometry.letterCount >= MIN_CONCLUSIVE_LETTER_COUNT && !isMostlyDark(preview)) return null;
  const geometry = await measureTextGeometry(invertImage(preview), job.checkpoint);
  return geometry.letterCount > darkGeometry.letterCount ? geometry : null;
}

/** Finds the direction, tilt, size and colour of a page's text in a small preview. Returns null without text. */
export async function surveyPage(job: RecognitionJob): Promise<PageSurvey | null> {
  const scale = PREVIEW_SIDE / Math.max(job.file.width, job.file.height);
  const preview = await decodeView(job, { rotationDegrees: 0, skewDegrees: 0, scale });
  const darkGeometry = await measureTextGeometry(preview, job.checkpoint);
  await job.checkpoint();
  const lightGeometry = await findLightGeometry(job, preview, darkGeometry);
  const hasLightText = lightGeometry !== null;

  let geometry = lightGeometry ?? darkGeometry;
  const rotationDegrees = geometry.isVertical ? 90 : 0;
  if (geometry.isVertical) {
    const rotatedPreview = await decodeView(job, { rotationDegrees, skewDegrees: 0, scale });
    geometry = await measureTextGeometry(
      hasLightText ? invertImage(rotatedPreview) : rotatedPreview,
      job.checkpoint,
    );
  }

  const { style, skewDegrees } = geometry;
  if (style.height === 0) return null;
  const readingSide = (PREVIEW_SIDE * READING_TEXT_HEIGHT) / style.height;
  const zoom = clampValue(readingSide, MIN_READING_SIDE, MAX_READING_SIDE) / PREVIEW_SIDE;
  return {
    view: { rotationDegrees, skewDegrees, scale: scale * zoom },
    style: { ...style, height: style.height * zoom },
    hasLightText,
  };
}
