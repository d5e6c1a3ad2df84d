import { toAsciiDigits, toPersianDigits } from '../../src/domain/digits';
import { extractFrames } from '../../src/recognition/digits/extract-frames';
import { ARABIC_WORD, BLANK, FRAME_CLASSES, LATIN_WORD } from '../../src/recognition/digits/frame-classes';
import type { GrayImage } from '../../src/services/recognition/gray-image';
import { composeLine, type LabelledSpan } from './compose-line';
import { degradeImage } from './degrade-image';
import type { Random } from './random';
import type { RenderedFace } from './render-fonts';

/** Up to this many frames from a character's centre, both the character and a blank are correct. */
const MAX_CENTER_DISTANCE = 1.3;

export interface Sample {
  image: GrayImage;
  /** The frame class of each word and each character of a number, left to right. */
  text: string;
  /** The concatenated frames of `image`. */
  inputs: Float32Array;
  /** For each frame and each member of `FRAME_CLASSES`, 1 when that class counts as correct. */
  targets: Float32Array;
}

export function concatenateArrays(arrays: ArrayLike<number>[]): Float32Array {
  const result = new Float32Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

function toFrameClass(label: string): string {
  if (FRAME_CLASSES.includes(label)) return label;
  return /[٬،]/.test(label) ? ',' : toPersianDigits(toAsciiDigits(label));
}

/** `spans` and `position` are measured in frames. */
function listAcceptedClasses(spans: LabelledSpan[], position: number): string[] {
  const span = spans.find(({ left, right }) => position >= left && position < right);
  if (!span) return [BLANK];
  const { label, left, right } = span;
  const isAtEdge = Math.min(position - left, right - position) < 0.5;
  if (label === BLANK) return [BLANK, ARABIC_WORD, LATIN_WORD];
  if (label === ARABIC_WORD || label === LATIN_WORD) {
    return Math.min(position - left, right - position) < 1 ? [label, BLANK] : [label];
  }
  const centerDistance = Math.abs(position - (left + right) / 2);
  if (centerDistance <= 0.5) return [label];
  return isAtEdge || centerDistance > MAX_CENTER_DISTANCE ? [BLANK] : [label, BLANK];
}

/** Creates one labelled line in a random face of a random member of `families`. */
export function createSample(families: RenderedFace[][], random: Random): Sample {
  const line = composeLine(random.drawItem(random.drawItem(families)), random.drawItem(families), random);
  const image = degradeImage(line.image, random);
  const { frames, frameWidth } = extractFrames(image);
  const framesPerPixel = image.width / line.image.width / frameWidth;
  const spans = line.spans.map(({ label, left, right }) => ({
    label: toFrameClass(label),
    left: left * framesPerPixel,
    right: right * framesPerPixel,
  }));
  const targets = frames.map((_, index) => {
    const acceptedClasses = listAcceptedClasses(spans, index + 0.5);
    return FRAME_CLASSES.map((frameClass) => Number(acceptedClasses.includes(frameClass)));
  });
  return {
    image,
    text: spans.map(({ label }) => label).join(''),
    inputs: concatenateArrays(frames),
    targets: concatenateArrays(targets),
  };
}
