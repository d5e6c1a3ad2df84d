import { type GrayImage, type Size, WHITE } from '../../services/recognition/gray-image';
import { type Box, getImageBox } from './box';

/** Averages each row of `image` over `length` equal intervals from `start` to `end`, and transposes the result. */
function resampleRows(image: GrayImage, start: number, end: number, length: number): GrayImage {
  const { width, height, pixels } = image;
  const output = new Uint8Array(length * height);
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
    const outsideSum = WHITE * weights.reduce((remainder, weight) => remainder - weight, 1);
    for (let y = 0; y < height; y++) {
      let sum = outsideSum;
      for (let offset = 0; offset < weights.length; offset++) {
        sum += (weights[offset] ?? 0) * (pixels[y * width + firstX + offset] ?? 0);
      }
      output[index * height + y] = sum + 0.5;
    }
  }
  return { width: height, height: length, pixels: output };
}

/** Scales `region` of a line-sized `image` to `size`. Pixels outside `image` are white. */
export function resizeImage(image: GrayImage, region: Box, size: Size): GrayImage {
  const transposed = resampleRows(image, region.left, region.right, size.width);
  return resampleRows(transposed, region.top, region.bottom, size.height);
}

export function stretchImage(image: GrayImage, widthScale: number): GrayImage {
  if (widthScale === 1) return image;
  return resizeImage(image, getImageBox(image), {
    width: Math.ceil(image.width * widthScale),
    height: image.height,
  });
}
