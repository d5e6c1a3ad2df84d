import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { measureInkRows } from '../image/measure-ink-rows';
import { resizeImage } from '../image/resize-image';

const FRAME_HEIGHT = 28;
const FRAME_WIDTH = 3;
export const FRAME_SIZE = FRAME_HEIGHT * FRAME_WIDTH;

/** The frame height in standard deviations of the ink's vertical position. */
const HEIGHT_IN_DEVIATIONS = 6;
/** Keeps a rule or a row of dots from being enlarged without limit. */
const MIN_SOURCE_HEIGHT = 12;
/** Paper noise below this darkness becomes a negative input, which the model skips. */
const NOISE_DARKNESS = 0.2;

interface FrameSequence {
  frames: Float64Array[];
  /** The width of one frame in pixels of the source image. */
  frameWidth: number;
}

/** Scales the image of one text line to the model's height and cuts it into frames, left to right. */
export function extractFrames(image: GrayImage): FrameSequence {
  const { mean, deviation } = measureInkRows(image);
  const sourceHeight = Math.max(deviation * HEIGHT_IN_DEVIATIONS, MIN_SOURCE_HEIGHT);
  const frameWidth = (sourceHeight / FRAME_HEIGHT) * FRAME_WIDTH;
  const frameCount = Math.ceil(image.width / frameWidth);
  const { width, pixels } = resizeImage(
    image,
    {
      left: 0,
      right: frameCount * frameWidth,
      top: mean - sourceHeight / 2,
      bottom: mean + sourceHeight / 2,
    },
    { width: frameCount * FRAME_WIDTH, height: FRAME_HEIGHT },
  );
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const frame = new Float64Array(FRAME_SIZE);
    for (let y = 0; y < FRAME_HEIGHT; y++) {
      for (let x = 0; x < FRAME_WIDTH; x++) {
        const pixel = pixels[y * width + frameIndex * FRAME_WIDTH + x] ?? WHITE;
        frame[y * FRAME_WIDTH + x] = 1 - pixel / WHITE - NOISE_DARKNESS;
      }
    }
    return frame;
  });
  return { frames, frameWidth };
}
