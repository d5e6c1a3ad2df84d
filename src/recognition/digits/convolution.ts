/** A one-dimensional convolution along a sequence of frames. */
export interface ConvolutionLayer {
  /** The input frames that one output frame reads, relative to its own index. */
  frameOffsets: number[];
  /** Indexed by frame offset, then input, then output. */
  weights: Float64Array;
  biases: Float64Array;
}

/** Skipping the inputs that are not positive is the ReLU activation, and saves most of the multiplications. */
function addWeightedInputs(
  outputs: Float64Array,
  inputs: Float64Array,
  weights: Float64Array,
  firstRow: number,
): void {
  const outputCount = outputs.length;
  for (let inputIndex = 0; inputIndex < inputs.length; inputIndex++) {
    const input = inputs[inputIndex] ?? 0;
    if (input <= 0) continue;
    const rowStart = (firstRow + inputIndex) * outputCount;
    for (let index = 0; index < outputCount; index++) {
      outputs[index] = (outputs[index] ?? 0) + input * (weights[rowStart + index] ?? 0);
    }
  }
}

/** Applies a ReLU and then `layer` to `frames`. */
export function convolveFrames(frames: Float64Array[], layer: ConvolutionLayer): Float64Array[] {
  return frames.map((_, frameIndex) => {
    const outputs = layer.biases.slice();
    layer.frameOffsets.forEach((frameOffset, offsetIndex) => {
      const inputs = frames[frameIndex + frameOffset];
      if (inputs) addWeightedInputs(outputs, inputs, layer.weights, offsetIndex * inputs.length);
    });
    return outputs;
  });
}

export function applySoftmax(logits: Float64Array): Float64Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = exponentials.reduce((total, value) => total + value);
  return exponentials.map((value) => value / sum);
}
