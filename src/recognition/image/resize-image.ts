import { type GrayImage, type Size, WHITE } from '../../services/recognition/gray-image';
import { clampValue } from '../statistics';
import type { Box } from './box';

/** Averages each row of `image` over `length` equal intervals from `start` to `end`, and transposes the result. */
function resampleRows(image: GrayImage, start: number, end: number, length: number): GrayImage {
  const { width, height, pixels } = image;
  const output = new Uint8Array(length * height).fill(WHITE);
  const step = (end - start) / length;
  // An interval of at least one pixel turns the average into linear interpolation when enlarging.
  const intervalLength = Math.max(step, 1);
  for (let index = 0; index < length; index++) {
    const from = start + (index + 0.5) * step - intervalLength / 2;
    const to = from + intervalLength;
    const firstX = Math.max(Math.floor(from), 0);
    const weights: number[] = [];
    for (let x = firstX; x < Math.min(to, width); x++) {
      weights.push((Math.min(to, x + 1) - Math.max(from, x)) / intervalLength);
    }
    const weightCount = weights.length;
    for (let y = 0; y < height; y++) {
      const firstIndex = y * width + firstX;
      // Summing darkness skips the white pixels, which are the majority.
      let darkness = 0;
      for (let offset = 0; offset < weightCount; offset++) {
        const pixel = pixels[firstIndex + offset] ?? WHITE;
        if (pixel !== WHITE) darkness += (weights[offset] ?? 0) * (WHITE - pixel);
      }
      if (darkness > 0) output[index * height + y] = WHITE - darkness + 0.5;
    }
  }
  return { width: height, height: length, pixels: output };
}

/** Scales `region` of a line-sized `image` to `size`. Pixels outside `image` are white. */
export function resizeImage(image: GrayImage, region: Box, size: Size): GrayImage {
  const transposed = resampleRows(image, region.left, region.right, size.width);
  return resampleRows(transposed, region.top, region.bottom, size.height);
}

/** Widens `image` by `widthScale`, which is at least 1, with linear interpolation. */
export function stretchImage(image: GrayImage, widthScale: number): GrayImage {
  if (widthScale === 1) return image;
  const { width: sourceWidth, height, pixels: source } = image;
  const width = Math.ceil(sourceWidth * widthScale);
  const pixelCount = width * height;
  const pixels = new Uint8Array(pixelCount);
  for (let x = 0; x < width; x++) {
    const sourceX = clampValue(((x + 0.5) * sourceWidth) / width - 0.5, 0, sourceWidth - 1);
    const leftX = Math.floor(sourceX);
    const rightWeight = sourceX - leftX;
    for (let index = x, sourceIndex = leftX; index < pixelCount; index += width, sourceIndex += sourceWidth) {
      const left = source[sourceIndex] ?? WHITE;
      const right = source[sourceIndex + 1] ?? WHITE;
      pixels[index] = left === right ? left : left + rightWeight * (right - left) + 0.5;
    }
  }
  return { width, height, pixels };
}
