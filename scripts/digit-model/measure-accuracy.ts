import { toAsciiDigits } from '../../src/domain/digits';
import { classifyFrames } from '../../src/recognition/digits/classify-frames';
import type { ConvolutionLayer } from '../../src/recognition/digits/convolution';
import { decodeNumbers } from '../../src/recognition/digits/decode-numbers';
import { createSample } from './create-sample';
import type { Random } from './random';
import type { RenderedFace } from './render-fonts';

const SAMPLE_COUNT = 500;

function getDigitGroups(text: string): string {
  return toAsciiDigits(text).replace(/\D+/g, ' ').trim();
}

/** Returns the fraction of distorted lines in `faces` whose groups of digits `layers` read exactly. */
export function measureAccuracy(layers: ConvolutionLayer[], faces: RenderedFace[], random: Random): number {
  const samples = Array.from({ length: SAMPLE_COUNT }, () => createSample([faces], random)).filter(
    ({ text }) => getDigitGroups(text) !== '',
  );
  const correctSamples = samples.filter(({ image, text }) => {
    const numbers = decodeNumbers(classifyFrames(image, layers));
    return getDigitGroups(numbers.map((number) => number.text).join(' ')) === getDigitGroups(text);
  });
  return correctSamples.length / samples.length;
}
