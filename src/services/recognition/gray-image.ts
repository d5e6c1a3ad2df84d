export interface Size {
  width: number;
  height: number;
}

/** One byte a pixel, row by row without padding. 0 is black and 255 is white. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export const WHITE = 255;
