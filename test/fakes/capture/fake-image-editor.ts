import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { ImageEditor } from '../../../src/services/capture/image-editor';
import { readFakeImage, writeFakeImage } from './fake-image';

/** Detects no page, until a test replaces `detectCorners`. */
export function createFakeImageEditor(fileSystem: InMemoryFileSystem): ImageEditor {
  return {
    readSize: async (uri) => readFakeImage(fileSystem, uri),
    async normalizeImage(uri, maxSide) {
      const { name, width, height } = readFakeImage(fileSystem, uri);
      const scale = Math.min(1, maxSide / Math.max(width, height));
      return writeFakeImage(fileSystem, {
        name,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
    },
    async rotateImage(uri, degrees) {
      const image = readFakeImage(fileSystem, uri);
      return writeFakeImage(
        fileSystem,
        degrees % 180 === 0 ? image : { ...image, width: image.height, height: image.width },
      );
    },
    correctPerspective: async (uri, _corners, size) =>
      writeFakeImage(fileSystem, { ...readFakeImage(fileSystem, uri), ...size }),
    detectCorners: async () => null,
  };
}
