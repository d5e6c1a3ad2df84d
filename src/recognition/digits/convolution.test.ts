import { type ConvolutionLayer, convolveFrames } from './convolution';

function createLayer(frameOffsets: number[], weightRows: number[][], biases: number[]): ConvolutionLayer {
  return { frameOffsets, weights: Float64Array.from(weightRows.flat()), biases: Float64Array.from(biases) };
}

function convolveValues(frames: number[][], layer: ConvolutionLayer): number[][] {
  const inputs = frames.map((frame) => Float64Array.from(frame));
  return convolveFrames(inputs, layer).map((outputs) => [...outputs]);
}

describe('convolveFrames', () => {
  it.each([1, 4, 5, 7])('adds each of %i weighted inputs to the biases', (inputCount) => {
    const frame = Array.from({ length: inputCount }, () => 2);
    const weightRows = frame.map(() => [1, -3]);

    const outputs = convolveValues([frame], createLayer([0], weightRows, [10, 100]));

    expect(outputs).toEqual([[10 + 2 * inputCount, 100 - 6 * inputCount]]);
  });

  it('treats a negative input as zero', () => {
    const layer = createLayer([0], [[100000], [10000], [1000], [100], [10], [1]], [0]);

    expect(convolveValues([[1, -2, 3, 4, 5, 6]], layer)).toEqual([[103456]]);
  });

  it('skips the frame offsets that lie outside the sequence', () => {
    const layer = createLayer([-1, 0, 1], [[100], [10], [1]], [0]);

    expect(convolveValues([[1], [2], [3]], layer)).toEqual([[12], [123], [230]]);
  });
});
