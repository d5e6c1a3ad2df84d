import type { ImageEditor } from '../../src/services/capture/image-editor';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { decodeBitmap, drawJpeg } from './draw-jpeg';

export function createCanvasImageEditor(fileSystem: InMemoryFileSystem): ImageEditor {
  const openImage = (uri: string) => decodeBitmap(fileSystem.readFile(uri));
  return {
    readSize: openImage,

    async normalizeImage(uri, maxSide) {
      const bitmap = await openImage(uri);
      const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
      const size = { width: bitmap.width * scale, height: bitmap.height * scale };
      return drawJpeg(fileSystem, bitmap, { size, transform: new DOMMatrix().scale(scale) });
    },

    async rotateImage(uri, degrees) {
      const bitmap = await openImage(uri);
      const size = degrees % 180 === 0 ? bitmap : { width: bitmap.height, height: bitmap.width };
      const transform = new DOMMatrix()
        .translate(size.width / 2, size.height / 2)
        .rotate(degrees)
        .translate(-bitmap.width / 2, -bitmap.height / 2);
      return drawJpeg(fileSystem, bitmap, { size, transform });
    },

    /** A canvas has no perspective transform, so this cuts out the parallelogram of three corners. */
    async correctPerspective(uri, { topLeft: { x, y }, topRight, bottomLeft }, size) {
      const bitmap = await openImage(uri);
      const pageToPhoto = new DOMMatrix()
        .scale(bitmap.width, bitmap.height)
        .multiply(new DOMMatrix([topRight.x - x, topRight.y - y, bottomLeft.x - x, bottomLeft.y - y, x, y]))
        .scale(1 / size.width, 1 / size.height);
      return drawJpeg(fileSystem, bitmap, { size, transform: pageToPhoto.inverse() });
    },

    // As on Android, the app's own detector runs.
    detectCorners: null,
  };
}
