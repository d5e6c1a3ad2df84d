import '@tensorflow/tfjs-backend-wasm';

import * as tf from '@tensorflow/tfjs';

import type { ConvolutionLayer } from '../../src/recognition/digits/convolution';
import { FRAME_SIZE } from '../../src/recognition/digits/extract-frames';
import { FRAME_CLASSES } from '../../src/recognition/digits/frame-classes';
import { concatenateArrays, createSample, type Sample } from './create-sample';
import type { Random } from './random';
import type { RenderedFace } from './render-fonts';

/** The growing offsets let each output see 17 frames: a digit and two neighbours on each side. */
const LAYER_SHAPES = [
  { frameOffsets: [-1, 0, 1], outputCount: 80 },
  { frameOffsets: [-1, 0, 1], outputCount: 96 },
  { frameOffsets: [-2, 0, 2], outputCount: 80 },
  { frameOffsets: [-4, 0, 4], outputCount: 64 },
  { frameOffsets: [0], outputCount: FRAME_CLASSES.length },
];

const BATCH_SIZE = 16;
/** Generating a line costs more than training on it, so each batch is drawn from a pool of recent lines. */
const NEW_SAMPLES_PER_STEP = 4;
const POOL_SIZE = 12_000;
const MAX_LEARNING_RATE = 0.003;
const WARM_UP_STEP_COUNT = 200;
/** Penalizes active units. `convolveFrames` skips inactive ones, so this shortens inference. */
const ACTIVATION_PENALTY = 2e-4;
const MIN_PROBABILITY = 1e-6;
const STEPS_PER_REPORT = 1000;

interface TrainableLayer {
  frameOffsets: number[];
  weights: tf.Variable;
  biases: tf.Variable;
}

class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  setLearningRate(learningRate: number): void {
    this.learningRate = learningRate;
  }
}

/** `tf.matMul` whose gradient transposes explicitly: the WebAssembly backend uses SIMD only for plain products. */
const multiplyMatrices = tf.customGrad((...inputs) => {
  const [left, right, save] = inputs as [tf.Tensor, tf.Tensor, tf.GradSaveFunc];
  save([left, right]);
  return {
    value: tf.matMul(left, right),
    gradFunc(gradient: tf.Tensor, saved: tf.Tensor[]) {
      const [savedLeft, savedRight] = saved as [tf.Tensor, tf.Tensor];
      return [
        tf.matMul(gradient, tf.transpose(savedRight)),
        tf.transpose(tf.matMul(tf.transpose(gradient), savedLeft)),
      ];
    },
  };
});

/** Creates the layers with He-uniform weights. */
function createLayers(random: Random): TrainableLayer[] {
  return LAYER_SHAPES.map(({ frameOffsets, outputCount }, index) => {
    const rowCount = frameOffsets.length * (LAYER_SHAPES[index - 1]?.outputCount ?? FRAME_SIZE);
    const limit = Math.sqrt(6 / rowCount);
    const weights = new Float32Array(rowCount * outputCount).map(() => random.drawNumber(-limit, limit));
    return {
      frameOffsets,
      weights: tf.variable(tf.tensor2d(weights, [rowCount, outputCount])),
      biases: tf.variable(tf.zeros([outputCount])),
    };
  });
}

/** Joins each row of `frames` with the rows at `frameOffsets` from it. */
function joinNeighborFrames(frames: tf.Tensor, frameOffsets: number[]): tf.Tensor {
  const padding = Math.max(...frameOffsets);
  const zeros = tf.zeros([padding, ...frames.shape.slice(1)]);
  const paddedFrames = tf.concat([zeros, frames, zeros]);
  return tf.concat(
    frameOffsets.map((offset) => tf.slice(paddedFrames, [padding + offset, 0], frames.shape)),
    1,
  );
}

function stackRows(arrays: Float32Array[], rowLength: number): tf.Tensor {
  return tf.reshape(tf.tensor1d(concatenateArrays(arrays)), [-1, rowLength]);
}

/** Returns the cross-entropy of the accepted classes plus the activation penalty, for one line on average. */
function computeLoss(layers: TrainableLayer[], batch: Sample[]): tf.Scalar {
  const targets = stackRows(
    batch.map((sample) => sample.targets),
    FRAME_CLASSES.length,
  );
  let frames = stackRows(
    batch.map((sample) => sample.inputs),
    FRAME_SIZE,
  );
  const activationSums: tf.Tensor[] = [];
  for (const { frameOffsets, weights, biases } of layers) {
    const activations = tf.relu(frames);
    activationSums.push(tf.sum(activations));
    frames = tf.add(multiplyMatrices(joinNeighborFrames(activations, frameOffsets), weights), biases);
  }
  const acceptedProbabilities = tf.sum(tf.mul(tf.softmax(frames), targets), 1);
  const logLikelihood = tf.sum(tf.log(tf.add(acceptedProbabilities, MIN_PROBABILITY)));
  return tf.div(tf.sub(tf.mul(tf.addN(activationSums), ACTIVATION_PENALTY), logLikelihood), batch.length);
}

/** Trains a new model for `stepCount` batches of lines generated from `families`. */
export async function trainModel(
  families: RenderedFace[][],
  stepCount: number,
  random: Random,
): Promise<ConvolutionLayer[]> {
  await tf.setBackend('wasm');
  const layers = createLayers(random);
  const optimizer = new ScheduledAdamOptimizer(MAX_LEARNING_RATE, 0.9, 0.995);
  const pool = Array.from({ length: WARM_UP_STEP_COUNT }, () => createSample(families, random));
  let lossSum = 0;
  for (let step = 1; step <= stepCount; step++) {
    pool.push(...Array.from({ length: NEW_SAMPLES_PER_STEP }, () => createSample(families, random)));
    pool.splice(0, pool.length - POOL_SIZE);
    const batch = Array.from({ length: BATCH_SIZE }, () => random.drawItem(pool));
    optimizer.setLearningRate(MAX_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / stepCount));
    lossSum += tf.tidy(() => optimizer.minimize(() => computeLoss(layers, batch), true)?.arraySync() ?? NaN);
    if (step % STEPS_PER_REPORT === 0) {
      console.log(`step ${step}: loss ${(lossSum / STEPS_PER_REPORT).toFixed(3)}`);
      lossSum = 0;
    }
  }
  return layers.map(({ frameOffsets, weights, biases }) => ({
    frameOffsets,
    weights: Float64Array.from(weights.dataSync()),
    biases: Float64Array.from(biases.dataSync()),
  }));
}
