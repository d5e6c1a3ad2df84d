import { CaptureError } from '../../src/domain/capture/capture-problem';
import type { ImageFile } from '../../src/services/image-store';
import type { Size } from '../../src/services/recognition/gray-image';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';

/** Applies the EXIF orientation. */
export function decodeBitmap(bytes: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes])).catch((cause: unknown) => {
    throw new CaptureError('undecodable_image', { cause });
  });
}

/** Draws `bitmap` with `transform` on a canvas of `size`, and stores the canvas as a JPEG. */
export async function drawJpeg(
  fileSystem: InMemoryFileSystem,
  bitmap: ImageBitmap,
  { size, transform, background = 'white' }: { size: Size; transform: DOMMatrix; background?: string },
): Promise<ImageFile> {
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(size.width)),
    Math.max(1, Math.round(size.height)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(transform);
  context.drawImage(bitmap, 0, 0);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  const uri = fileSystem.addFile('page.jpg', new Uint8Array(await jpeg.arrayBuffer()));
  return { uri, width: canvas.width, height: canvas.height };
}
