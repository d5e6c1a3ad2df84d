import type { ImageFile } from '../image-store';
import type { IncomingFile } from './shared-files';

export interface CropperLabels {
  title: string;
  confirm: string;
  cancel: string;
}

export interface PhotoPicker {
  /**
   * Returns copies of the chosen photos, or none when the user cancels. Rejects with the CaptureError
   * `photo_access_denied`. Android's fallback picker can return more than `maxCount`.
   */
  pickPhotos(maxCount: number): Promise<IncomingFile[]>;
  /** Opens the rectangular cropper. Returns the URI of a temporary file, or null when the user cancels. */
  cropPhoto(image: ImageFile, labels: CropperLabels): Promise<string | null>;
}
