import { MAX_PAGE_SIDE } from '../../domain/capture/image-limits';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';

/** Returns the page image of the temporary file `photoUri`, and deletes that file. */
export async function consumePhoto(
  { imageEditor, temporaryFiles }: Services,
  photoUri: string,
): Promise<ImageFile> {
  try {
    return await imageEditor.normalizeImage(photoUri, MAX_PAGE_SIDE);
  } finally {
    temporaryFiles.deleteFile(photoUri);
  }
}
