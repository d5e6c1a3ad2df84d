import type { ConvolutionLayer } from '../../src/recognition/digits/convolution';
import type { Random } from './random';

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.995;
const WEIGHT_DECAY = 0.02;
const EPSILON = 1e-6;
/** Penalizes active units. Inference skips inactive ones, so this shortens it. */
const ACTIVATION_PENALTY = 1e-4;

/** An array of weights with its accumulated gradients and the state of the Adam optimizer. */
interface Parameter {
  values: Float64Array;
  gradients: Float64Array;
  means: Float64Array;
  variances: Float64Array;
}

export interface TrainableLayer extends ConvolutionLayer {
  weightParameter: Parameter;
  biasParameter: Parameter;
}

function createParameter(values: Float64Array): Parameter {
  const createZeros = () => new Float64Array(values.length);
  return { values, gradients: createZeros(), means: createZeros(), variances: createZeros() };
}

/** Creates a layer with He-uniform weights. */
export function createLayer(
  frameOffsets: number[],
  inputCount: number,
  outputCount: number,
  random: Random,
): TrainableLayer {
  const fanIn = frameOffsets.length * inputCount;
  const limit = Math.sqrt(6 / fanIn);
  const weights = new Float64Array(fanIn * outputCount).map(() => random.drawNumber(-limit, limit));
  const biases = new Float64Array(outputCount);
  return {
    frameOffsets,
    weights,
    biases,
    weightParameter: createParameter(weights),
    biasParameter: createParameter(biases),
  };
}

/** Accumulates the gradients of `layer` for its input `frames`, and returns the gradients of those frames. */
export function backpropagate(
  layer: TrainableLayer,
  frames: Float64Array[],
  outputGradients: Float64Array[],
): Float64Array[] {
  const { frameOffsets, weights } = layer;
  const weightGradients = layer.weightParameter.gradients;
  const biasGradients = layer.biasParameter.gradients;
  const outputCount = biasGradients.length;
  const frameGradients = frames.map((frame) => new Float64Array(frame.length));
  outputGradients.forEach((gradients, frameIndex) => {
    for (let index = 0; index < outputCount; index++) {
      biasGradients[index] = (biasGradients[index] ?? 0) + (gradients[index] ?? 0);
    }
    frameOffsets.forEach((frameOffset, offsetIndex) => {
      const inputs = frames[frameIndex + frameOffset];
      const inputGradients = frameGradients[frameIndex + frameOffset];
      if (!inputs || !inputGradients) return;
      for (let inputIndex = 0; inputIndex < inputs.length; inputIndex++) {
        const input = inputs[inputIndex] ?? 0;
        if (input <= 0) continue;
        const rowStart = (offsetIndex * inputs.length + inputIndex) * outputCount;
        let inputGradient = ACTIVATION_PENALTY;
        for (let index = 0; index < outputCount; index++) {
          const gradient = gradients[index] ?? 0;
          inputGradient += gradient * (weights[rowStart + index] ?? 0);
          weightGradients[rowStart + index] = (weightGradients[rowStart + index] ?? 0) + gradient * input;
        }
        inputGradients[inputIndex] = (inputGradients[inputIndex] ?? 0) + inputGradient;
      }
    });
  });
  return frameGradients;
}

/** Takes one AdamW step and clears the accumulated gradients. */
export function updateLayer(layer: TrainableLayer, learningRate: number): void {
  for (const { values, gradients, means, variances } of [layer.weightParameter, layer.biasParameter]) {
    for (let index = 0; index < values.length; index++) {
      const value = values[index] ?? 0;
      const gradient = gradients[index] ?? 0;
      const mean = MEAN_DECAY * (means[index] ?? 0) + (1 - MEAN_DECAY) * gradient;
      const variance = VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * gradient * gradient;
      // Rounding to single precision keeps the state of an inactive unit from becoming a slow subnormal number.
      means[index] = Math.fround(mean);
      variances[index] = Math.fround(variance);
      values[index] = value - learningRate * (mean / (Math.sqrt(variance) + EPSILON) + WEIGHT_DECAY * value);
    }
    gradients.fill(0);
  }
}
