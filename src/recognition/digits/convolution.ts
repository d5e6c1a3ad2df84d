/** A one-dimensional convolution along a sequence of frames. */
export interface ConvolutionLayer {
  /** The input frames that one output frame reads, relative to its own index. */
  frameOffsets: number[];
  /** Indexed by frame offset, then input, then output. */
  weights: Float64Array;
  biases: Float64Array;
}

interface ActiveInput {
  value: number;
  /** The index of the input's first weight. */
  rowStart: number;
}

const ZERO_INPUT: ActiveInput = { value: 0, rowStart: 0 };

/** Skipping the inputs that are not positive is the ReLU activation, and saves most of the multiplications. */
function listActiveInputs(
  frames: Float64Array[],
  frameIndex: number,
  layer: ConvolutionLayer,
): ActiveInput[] {
  const outputCount = layer.biases.length;
  const inputs: ActiveInput[] = [];
  layer.frameOffsets.forEach((frameOffset, offsetIndex) => {
    const frame = frames[frameIndex + frameOffset];
    if (!frame) return;
    const inputCount = frame.length;
    for (let index = 0; index < inputCount; index++) {
      const value = frame[index] ?? 0;
      if (value > 0) inputs.push({ value, rowStart: (offsetIndex * inputCount + index) * outputCount });
    }
  });
  return inputs;
}

/** Adds four inputs in each pass over the outputs, because Hermes has no JIT to unroll the loop. */
function sumWeightedInputs(inputs: ActiveInput[], { weights, biases }: ConvolutionLayer): Float64Array {
  const outputs = biases.slice();
  const outputCount = outputs.length;
  for (let inputIndex = 0; inputIndex < inputs.length; inputIndex += 4) {
    const { value: value0, rowStart: rowStart0 } = inputs[inputIndex] ?? ZERO_INPUT;
    const { value: value1, rowStart: rowStart1 } = inputs[inputIndex + 1] ?? ZERO_INPUT;
    const { value: value2, rowStart: rowStart2 } = inputs[inputIndex + 2] ?? ZERO_INPUT;
    const { value: value3, rowStart: rowStart3 } = inputs[inputIndex + 3] ?? ZERO_INPUT;
    for (let index = 0; index < outputCount; index++) {
      outputs[index] =
        (outputs[index] ?? 0) +
        value0 * (weights[rowStart0 + index] ?? 0) +
        value1 * (weights[rowStart1 + index] ?? 0) +
        value2 * (weights[rowStart2 + index] ?? 0) +
        value3 * (weights[rowStart3 + index] ?? 0);
    }
  }
  return outputs;
}

/** Applies a ReLU and then `layer` to `frames`. */
export function convolveFrames(frames: Float64Array[], layer: ConvolutionLayer): Float64Array[] {
  return frames.map((_, frameIndex) => sumWeightedInputs(listActiveInputs(frames, frameIndex, layer), layer));
}

export function applySoftmax(logits: Float64Array): Float64Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = exponentials.reduce((total, value) => total + value);
  return exponentials.map((value) => value / sum);
}
