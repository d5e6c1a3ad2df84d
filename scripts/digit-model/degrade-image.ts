import { resizeImage } from '../../src/recognition/image/resize-image';
import { type GrayImage, WHITE } from '../../src/services/recognition/gray-image';
import type { InkImage } from './compose-line';
import type { Random } from './random';

/** Averages each value with the two that are `stride` indexes away. */
function blurValues(values: Float32Array, stride: number): Float32Array {
  const blurred = new Float32Array(values.length);
  for (let index = stride; index < values.length - stride; index++) {
    blurred[index] =
      ((values[index - stride] ?? 0) + (values[index] ?? 0) + (values[index + stride] ?? 0)) / 3;
  }
  return blurred;
}

function blurImage(image: InkImage, passCount: number): InkImage {
  let { values } = image;
  for (let pass = 0; pass < passCount; pass++) values = blurValues(blurValues(values, 1), image.width);
  return { ...image, values };
}

/** Thickens the strokes for a `threshold` below 0.5, and thins them above it. */
function changeStrokeWeight(image: InkImage, threshold: number): InkImage {
  const { values } = blurImage(image, 1);
  return {
    ...image,
    values: values.map((value) => Math.min(Math.max(2.5 * (value - threshold) + 0.5, 0), 1)),
  };
}

/** Imitates printing and photographing `image`: ink spread, defocus, low resolution and noise. */
export function degradeImage(image: InkImage, random: Random): GrayImage {
  const printed = random.drawBoolean(0.4) ? changeStrokeWeight(image, random.drawNumber(0.25, 0.55)) : image;
  const { width, height, values } = blurImage(printed, random.drawItem([0, 0, 0, 0, 1, 1, 2, 3]));
  const maxInk = values.reduce((max, value) => Math.max(max, value), Number.EPSILON);
  const pixels = new Uint8Array(values.map((value) => WHITE * (1 - value / maxInk)));

  const scale = random.drawNumber(0.38, 0.9);
  const resized = resizeImage(
    { width, height, pixels },
    { left: 0, top: 0, right: width, bottom: height },
    { width: Math.round(width * scale), height: Math.round(height * scale) },
  );

  const noiseLevel = random.drawNumber(0, 30);
  const gain = random.drawNumber(1, 1.5);
  const offset = random.drawNumber(0, 30);
  const noisyPixels = resized.pixels.map((pixel) => {
    const ink = (WHITE - pixel) * gain - offset + random.drawNumber(-noiseLevel, noiseLevel);
    return WHITE - Math.min(Math.max(ink, 0), WHITE);
  });
  return { ...resized, pixels: noisyPixels };
}
