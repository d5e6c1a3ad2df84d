import { type Corners, WHOLE_IMAGE } from '../../domain/capture/corners';
import type { ImageFile } from '../../services/image-store';

/** A page that is not saved yet. Its images are temporary files. */
export interface CapturedPage {
  id: string;
  source: 'camera' | 'import';
  /** The whole photo. Every edit starts from it, so edits do not add up JPEG loss. */
  original: ImageFile;
  corners: Corners;
  rotationDegrees: number;
  /** `original`, cut to `corners` and then rotated clockwise by `rotationDegrees`. */
  image: ImageFile;
}

export function createCapturedPage(
  id: string,
  source: CapturedPage['source'],
  image: ImageFile,
): CapturedPage {
  return { id, source, original: image, corners: WHOLE_IMAGE, rotationDegrees: 0, image };
}
