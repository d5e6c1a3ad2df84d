import { toPersianDigits } from '../../domain/digits';
import { decodeNumbers } from './decode-numbers';

function buildFrames(labels, probabilities = []) {
  return [...labels].map((label, index) => ({
    label,
    probability: probabilities[index] ?? 1,
    left: 3 * index,
    right: 3 * index + 3,
  }));
}

/** Decodes one frame for each of `labels`, in which ASCII digits stand for Persian ones. */
function decodeTexts(labels) {
  return decodeNumbers(buildFrames(toPersianDigits(labels))).map((number) => number.text);
}

describe('decodeNumbers', () => {
  it.each([
    ['reads adjacent frames as one digit', '_11_44_', ['14']],
    ['reads a repeated digit after a blank', '1_1', ['11']],
    ['ends a number at a word', '2_4_AAA_3_0', ['24', '30']],
    ['ends a number at a space', '2_4_ _3_0', ['24', '30']],
    ['ends a number at a wide gap', '2_4__________3_0', ['24', '30']],
    ['drops the punctuation around a number', '._1_2_:', ['12']],
    ['finds nothing in Latin text', 'LLLL_LLLL', []],
  ])('%s', (_, labels, expectedTexts) => {
    expect(decodeTexts(labels)).toEqual(expectedTexts);
  });

  it('is as confident as its least certain digit', () => {
    expect(decodeNumbers(buildFrames('۱_۲_۳', [0.9, 1, 0.6, 1, 0.8]))).toMatchObject([{ confidence: 0.6 }]);
  });

  it.each([
    ['۱_۴', 'fa'],
    ['۱_٤', 'ar'],
    ['۱_۲', null],
  ])('attributes %s to the language %s', (labels, language) => {
    expect(decodeNumbers(buildFrames(labels))).toMatchObject([{ language }]);
  });
});
