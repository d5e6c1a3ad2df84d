/** A one-dimensional convolution along a sequence of frames. */
export interface ConvolutionLayer {
  /** The input frames that one output frame reads, relative to its own index. */
  frameOffsets: number[];
  /** Indexed by frame offset, then input, then output. */
  weights: Float64Array;
  biases: Float64Array;
}

/**
 * Applies `layer` to the positive values of `frames`. Skipping the other values is the ReLU activation,
 * and it saves most of the multiplications.
 */
export function convolve(frames: Float64Array[], layer: ConvolutionLayer): Float64Array[] {
  const { frameOffsets, weights, biases } = layer;
  const outputCount = biases.length;
  return frames.map((frame, frameIndex) => {
    const outputs = biases.slice();
    frameOffsets.forEach((frameOffset, offsetIndex) => {
      const inputs = frames[frameIndex + frameOffset];
      if (!inputs) return;
      for (let inputIndex = 0; inputIndex < frame.length; inputIndex++) {
        const input = inputs[inputIndex] ?? 0;
        if (input <= 0) continue;
        const rowStart = (offsetIndex * frame.length + inputIndex) * outputCount;
        for (let index = 0; index < outputCount; index++) {
          outputs[index] = (outputs[index] ?? 0) + input * (weights[rowStart + index] ?? 0);
        }
      }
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
