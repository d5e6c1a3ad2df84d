import type { Corners } from '../../domain/capture/corners';
import type { ImageFile } from '../image-store';
import type { Size } from '../recognition/gray-image';

/**
 * Whole-image operations. Each returned image is a new temporary JPEG without metadata, which the caller deletes.
 * Every method rejects with the CaptureError `undecodable_image` when `uri` is not an image.
 */
export interface ImageEditor {
  /** Reads only the file's header. */
  readSize(uri: string): Promise<Size>;
  /** Applies the EXIF orientation, replaces transparency with white, and scales down to fit `maxSide` pixels. */
  normalizeImage(uri: string, maxSide: number): Promise<ImageFile>;
  /** Rotates clockwise. `degrees` is a multiple of 90. */
  rotateImage(uri: string, degrees: number): Promise<ImageFile>;
  /** Maps the outline `corners` to a rectangle of `size`. */
  correctPerspective(uri: string, corners: Corners, size: Size): Promise<ImageFile>;
  /** The platform's page detector, which returns null when it finds no page. Null on a platform that has none. */
  detectCorners: ((uri: string) => Promise<Corners | null>) | null;
}
