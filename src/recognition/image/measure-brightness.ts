import { type GrayImage, WHITE } from '../../services/recognition/gray-image';

export const CELL_SIZE = 8;
/** Strokes are at least this wide, so the pixels in between add nothing. */
const SAMPLE_STEP = 2;
/** A dark area wider than `2 * FILTER_RADIUS + 1` cells is a shadow or a background, not a stroke. */
const FILTER_RADIUS = 2;

/** Images with one pixel for each cell of `CELL_SIZE` by `CELL_SIZE` page pixels. */
export interface BrightnessMaps {
  /** The brightness of the paper, with the text removed. */
  paper: GrayImage;
  /** The darkest pixel near the cell. */
  ink: GrayImage;
}

type Filter = 'maximum' | 'minimum';

/** Applies `filter` to the pixels within `radius` in each row, and transposes the result. */
function filterRows({ width, height, pixels }: GrayImage, filter: Filter, radius: number): GrayImage {
  const output = new Uint8Array(pixels.length);
  const isMaximum = filter === 'maximum';
  for (let x = 0; x < width; x++) {
    const firstX = Math.max(x - radius, 0);
    const lastX = Math.min(x + radius, width - 1);
    for (let y = 0; y < height; y++) {
      const lastIndex = y * width + lastX;
      let value = pixels[lastIndex] ?? 0;
      for (let index = y * width + firstX; index < lastIndex; index++) {
        const pixel = pixels[index] ?? 0;
        if (isMaximum ? pixel > value : pixel < value) value = pixel;
      }
      output[x * height + y] = value;
    }
  }
  return { width: height, height: width, pixels: output };
}

function filterImage(image: GrayImage, filter: Filter, radius: number): GrayImage {
  return filterRows(filterRows(image, filter, radius), filter, radius);
}

/** Estimates the local paper and ink brightness of `image`, so that shadows and faded print do not matter. */
export function measureBrightness({ width, height, pixels }: GrayImage): BrightnessMaps {
  const size = { width: Math.ceil(width / CELL_SIZE), height: Math.ceil(height / CELL_SIZE) };
  const maxima = new Uint8Array(size.width * size.height);
  const minima = new Uint8Array(maxima.length).fill(WHITE);
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    const rowEnd = (y + 1) * width;
    let cellIndex = Math.floor(y / CELL_SIZE) * size.width;
    for (let cellStart = y * width; cellStart < rowEnd; cellStart += CELL_SIZE, cellIndex++) {
      let max = maxima[cellIndex] ?? 0;
      let min = minima[cellIndex] ?? 0;
      for (let index = cellStart; index < cellStart + CELL_SIZE && index < rowEnd; index += SAMPLE_STEP) {
        const pixel = pixels[index] ?? 0;
        if (pixel > max) max = pixel;
        if (pixel < min) min = pixel;
      }
      maxima[cellIndex] = max;
      minima[cellIndex] = min;
    }
  }
  return {
    // A morphological closing removes strokes and keeps the edge of a shadow in place.
    // Eroding by one more cell keeps the dark half of a cell on that edge from counting as ink.
    paper: filterImage(
      filterImage({ ...size, pixels: maxima }, 'maximum', FILTER_RADIUS),
      'minimum',
      FILTER_RADIUS + 1,
    ),
    ink: filterImage({ ...size, pixels: minima }, 'minimum', 1),
  };
}

/** Returns the value of a brightness `map` at the page pixel (`x`, `y`). */
export function getBrightness(map: GrayImage, x: number, y: number): number {
  return map.pixels[Math.floor(y / CELL_SIZE) * map.width + Math.floor(x / CELL_SIZE)] ?? WHITE;
}
