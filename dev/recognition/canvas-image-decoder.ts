import type { ImageDecoder } from '../../src/services/recognition/image-decoder';

const CHANNEL_COUNT = 4;

export const canvasImageDecoder: ImageDecoder = {
  async decodeImage(uri, { width, height, scale, rotationDegrees }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} pixels`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.filter = 'grayscale(1)';
    context.imageSmoothingQuality = 'high';
    context.translate(width / 2, height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.scale(scale, scale);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    bitmap.close();
    const { data } = context.getImageData(0, 0, width, height);
    return {
      width,
      height,
      pixels: new Uint8Array(width * height).map((_, index) => data[index * CHANNEL_COUNT] ?? 0),
    };
  },
};
