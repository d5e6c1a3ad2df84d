import type { BoundingBox } from '../domain/recognized-line';
import type { Size } from '../services/recognition/gray-image';
import type { ImageTransform } from '../services/recognition/image-decoder';
import { clampValue } from './statistics';

export interface PageFile extends Size {
  uri: string;
}

const QUARTER_TURNS = [0, 90, 180, 270] as const;
export type QuarterTurn = (typeof QUARTER_TURNS)[number];

/** How a page's file is transformed for reading. */
export interface PageView {
  /** The clockwise rotation that makes the page upright. */
  rotationDegrees: QuarterTurn;
  /** The clockwise tilt of the text on the upright page, which the view removes. */
  skewDegrees: number;
  scale: number;
}

export const ORIGINAL_VIEW: PageView = { rotationDegrees: 0, skewDegrees: 0, scale: 1 };

export function roundToQuarterTurn(degrees: number): QuarterTurn {
  return QUARTER_TURNS.at(Math.round(degrees / 90) % QUARTER_TURNS.length) ?? 0;
}

function getRotatedSize({ width, height }: Size, degrees: number): Size {
  const cosine = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the transform that shows the whole of a page of `size` in `view`. */
export function getTransform(size: Size, view: PageView): ImageTransform {
  const rotationDegrees = view.rotationDegrees - view.skewDegrees;
  const { width, height } = getRotatedSize(size, rotationDegrees);
  const toPixelCount = (length: number) => Math.max(Math.round(length * view.scale), 1);
  return { scale: view.scale, rotationDegrees, width: toPixelCount(width), height: toPixelCount(height) };
}

/** Maps `box` from the deskewed image of `view` to the upright page. The box keeps its size. */
export function toUprightBox(box: BoundingBox, size: Size, view: PageView): BoundingBox {
  if (view.skewDegrees === 0) return box;
  const deskewed = getRotatedSize(size, view.rotationDegrees - view.skewDegrees);
  const upright = getRotatedSize(size, view.rotationDegrees);
  const angle = (view.skewDegrees * Math.PI) / 180;
  const offsetX = (box.x + box.width / 2 - 0.5) * deskewed.width;
  const offsetY = (box.y + box.height / 2 - 0.5) * deskewed.height;
  const centerX = 0.5 + (offsetX * Math.cos(angle) - offsetY * Math.sin(angle)) / upright.width;
  const centerY = 0.5 + (offsetX * Math.sin(angle) + offsetY * Math.cos(angle)) / upright.height;
  const width = Math.min((box.width * deskewed.width) / upright.width, 1);
  const height = Math.min((box.height * deskewed.height) / upright.height, 1);
  return {
    x: clampValue(centerX - width / 2, 0, 1 - width),
    y: clampValue(centerY - height / 2, 0, 1 - height),
    width,
    height,
  };
}
