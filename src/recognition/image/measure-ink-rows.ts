import { type GrayImage, WHITE } from '../../services/recognition/gray-image';

const INK_THRESHOLD = 0.8 * WHITE;

/** Returns the mean and the standard deviation of the vertical position of the ink in a black-on-white image. */
export function measureInkRows({ width, height, pixels }: GrayImage): { mean: number; deviation: number } {
  let mass = Number.EPSILON;
  let sum = 0;
  let squareSum = 0;
  for (let y = 0; y < height; y++) {
    let rowMass = 0;
    for (let index = y * width; index < (y + 1) * width; index++) {
      const pixel = pixels[index] ?? WHITE;
      if (pixel < INK_THRESHOLD) rowMass += INK_THRESHOLD - pixel;
    }
    mass += rowMass;
    sum += rowMass * (y + 0.5);
    squareSum += rowMass * (y + 0.5) ** 2;
  }
  const mean = sum / mass;
  return { mean, deviation: Math.sqrt(Math.max(squareSum / mass - mean ** 2, 0)) };
}
