import { applySoftmax, type ConvolutionLayer, convolve } from '../../src/recognition/digits/convolution';
import { FRAME_SIZE } from '../../src/recognition/digits/extract-frames';
import { FRAME_CLASSES } from '../../src/recognition/digits/frame-classes';
import { createSample, type Sample } from './create-sample';
import type { Random } from './random';
import type { RenderedFace } from './render-fonts';
import { backpropagate, createLayer, type TrainableLayer, updateLayer } from './trainable-layer';

const BATCH_SIZE = 8;
const MAX_LEARNING_RATE = 0.002;
const WARM_UP_STEP_COUNT = 300;
const STEPS_PER_REPORT = 1000;

/** Accumulates the gradients for `sample` and returns its loss: the cross-entropy of the accepted classes. */
function accumulateGradients(layers: TrainableLayer[], sample: Sample): number {
  let outputs = sample.frames;
  const forwardSteps = layers.map((layer) => {
    const inputs = outputs;
    outputs = convolve(inputs, layer);
    return { layer, inputs };
  });

  let loss = 0;
  const logitGradients = outputs.map(applySoftmax).map((probabilities, frameIndex): Float64Array => {
    const accepted = (sample.acceptedClasses[frameIndex] ?? []).map((label) => FRAME_CLASSES.indexOf(label));
    const acceptedSum = accepted.reduce((sum, index) => sum + (probabilities[index] ?? 0), Number.MIN_VALUE);
    loss -= Math.log(acceptedSum);
    return probabilities.map((value, index) =>
      accepted.includes(index) ? value - value / acceptedSum : value,
    );
  });

  forwardSteps.reduceRight(
    (gradients, { layer, inputs }) => backpropagate(layer, inputs, gradients),
    logitGradients,
  );
  return loss;
}

/** Trains a new model for `stepCount` batches of lines generated from `families`. */
export function trainModel(
  families: RenderedFace[][],
  stepCount: number,
  random: Random,
): ConvolutionLayer[] {
  // The growing offsets let each output see 17 frames: a digit and two neighbours on each side.
  const layers = [
    createLayer([-1, 0, 1], FRAME_SIZE, 80, random),
    createLayer([-1, 0, 1], 80, 96, random),
    createLayer([-2, 0, 2], 96, 80, random),
    createLayer([-4, 0, 4], 80, 64, random),
    createLayer([0], 64, FRAME_CLASSES.length, random),
  ];
  let lossSum = 0;
  for (let step = 1; step <= stepCount; step++) {
    for (let index = 0; index < BATCH_SIZE; index++) {
      lossSum += accumulateGradients(layers, createSample(families, random));
    }
    const learningRate = MAX_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / stepCount);
    for (const layer of layers) updateLayer(layer, learningRate);
    if (step % STEPS_PER_REPORT === 0) {
      console.log(`step ${step}: loss ${(lossSum / STEPS_PER_REPORT / BATCH_SIZE).toFixed(3)} a line`);
      lossSum = 0;
    }
  }
  return layers;
}
