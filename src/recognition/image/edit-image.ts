import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { type Box, getHeight, getWidth, type Span } from './box';

export function createWhiteImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height).fill(WHITE) };
}

/** Copies `source` into `target` with its top left corner at (`left`, `top`), clipped to `target`. */
export function pasteImage(target: GrayImage, source: GrayImage, left: number, top: number): void {
  const startX = Math.max(-left, 0);
  const endX = Math.min(source.width, target.width - left);
  if (endX <= startX) return;
  for (let y = Math.max(-top, 0); y < Math.min(source.height, target.height - top); y++) {
    const row = source.pixels.subarray(y * source.width + startX, y * source.width + endX);
    target.pixels.set(row, (top + y) * target.width + left + startX);
  }
}

/** Returns `region` of `image`. Its edges are integers, and pixels outside `image` are white. */
export function cropImage(image: GrayImage, region: Box): GrayImage {
  const cropped = createWhiteImage(getWidth(region), getHeight(region));
  pasteImage(cropped, image, -region.left, -region.top);
  return cropped;
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((pixel) => WHITE - pixel) };
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.slice().reverse() };
}

export function cropColumns(image: GrayImage, { left, right }: Span): GrayImage {
  return cropImage(image, { left, right, top: 0, bottom: image.height });
}

/** Adds a white border. */
export function padImage(image: GrayImage, paddingX: number, paddingY: number): GrayImage {
  return cropImage(image, {
    left: -paddingX,
    top: -paddingY,
    right: image.width + paddingX,
    bottom: image.height + paddingY,
  });
}
