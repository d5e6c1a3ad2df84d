/** A rectangle in fractions (0 to 1) of the page size, with the origin at the top left. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  /** The text in logical order. */
  text: string;
  /** From 0 to 1. */
  confidence: number;
  boundingBox: BoundingBox;
  /** True when the line has digits that a second reading did not confirm. */
  hasUnverifiedDigits?: boolean;
}

export interface RecognizedPage {
  lines: RecognizedLine[];
}
