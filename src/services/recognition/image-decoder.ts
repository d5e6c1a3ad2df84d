import type { GrayImage, Size } from './gray-image';

/** Scales and rotates an image about its centre, and centres it on a white canvas of `width` by `height`. */
export interface ImageTransform extends Size {
  scale: number;
  /** Clockwise. */
  rotationDegrees: number;
}

export interface ImageDecoder {
  /** Decodes the image at `uri` to grayscale and applies `transform`. Ignores the EXIF orientation. */
  decodeImage(uri: string, transform: ImageTransform): Promise<GrayImage>;
}
