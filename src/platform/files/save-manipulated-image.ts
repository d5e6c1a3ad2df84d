import { type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageFile } from '../../services/image-store';

/** Renders `context` to a temporary JPEG. Frees the native bitmaps at once, not at the next garbage collection. */
export async function saveManipulatedImage(
  context: ImageManipulatorContext,
  quality: number,
): Promise<ImageFile> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
