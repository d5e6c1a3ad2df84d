import type { GrayImage } from '../../services/recognition/gray-image';
import type { Span } from '../image/box';
import { applySoftmax, type ConvolutionLayer, convolveFrames } from './convolution';
import storedLayers from './digit-model.json';
import { extractFrames, FRAME_SIZE } from './extract-frames';
import { BLANK, FRAME_CLASSES, WEIGHT_STEP } from './frame-classes';

/** A narrow column of a line's image, with its most probable member of `FRAME_CLASSES`. */
export interface ClassifiedFrame extends Span {
  label: string;
  probability: number;
}

/** The model needs to see blank paper beside the first and the last digit. */
const MARGIN_FRAME_COUNT = 3;

let digitModel: ConvolutionLayer[] | undefined;

function loadDigitModel(): ConvolutionLayer[] {
  digitModel ??= storedLayers.map(({ frameOffsets, weights, biases }) => ({
    frameOffsets,
    weights: Float64Array.from(weights, (weight) => weight * WEIGHT_STEP),
    biases: Float64Array.from(biases, (bias) => bias * WEIGHT_STEP),
  }));
  return digitModel;
}

/** Runs the digit model along the image of one text line, from left to right. */
export function classifyFrames(image: GrayImage, layers = loadDigitModel()): ClassifiedFrame[] {
  const { frames, frameWidth } = extractFrames(image);
  const margin = Array.from({ length: MARGIN_FRAME_COUNT }, () => new Float64Array(FRAME_SIZE));
  const outputs = layers.reduce(convolveFrames, [...margin, ...frames, ...margin]);
  return outputs.slice(MARGIN_FRAME_COUNT, -MARGIN_FRAME_COUNT).map((logits, index) => {
    const probabilities = applySoftmax(logits);
    const probability = Math.max(...probabilities);
    return {
      label: FRAME_CLASSES[probabilities.indexOf(probability)] ?? BLANK,
      probability,
      left: index * frameWidth,
      right: (index + 1) * frameWidth,
    };
  });
}
