import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { ImageDecoder } from '../../src/services/recognition/image-decoder';

export const sharpImageDecoder: ImageDecoder = {
  async decodeImage(uri, { width, height, rotationDegrees }) {
    // The canvas is the bounding box of the transformed image, so resizing to it applies `scale`.
    const pixels = await sharp(await readFile(uri))
      .grayscale()
      .rotate(rotationDegrees, { background: 'white' })
      .resize(width, height, { fit: 'fill', kernel: 'linear' })
      .raw()
      .toBuffer();
    return { width, height, pixels: new Uint8Array(pixels) };
  },
};
