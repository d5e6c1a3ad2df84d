import sharp from 'sharp';

import type { ImageDecoder } from '../../src/services/recognition/image-decoder';

/** sharp sizes the canvas itself, to within a pixel or two of the transform's size. */
export const sharpImageDecoder: ImageDecoder = {
  async decodeImage(uri, { scale, rotationDegrees }) {
    const image = sharp(uri);
    const { width, height } = await image.metadata();
    const { data, info } = await image
      .grayscale()
      .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill', kernel: 'linear' })
      .rotate(rotationDegrees, { background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
  },
};
