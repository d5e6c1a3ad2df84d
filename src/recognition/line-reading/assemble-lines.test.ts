import { assembleLines } from './assemble-lines';

/** Assembles `words`, given from left to right. */
function assembleWords(...words) {
  const placedWords = words.map((word, index) => ({
    confidence: 0.9,
    left: index * 100,
    right: index * 100 + 100,
    ...(typeof word === 'string' ? { text: word } : word),
  }));
  return assembleLines(
    placedWords,
    { left: 100, top: 50, right: 900, bottom: 75 },
    { width: 1000, height: 500 },
  );
}

describe('assembleLines', () => {
  it.each([
    ['orders Arabic words from right to left', ['2027', 'يناير', '14'], ['14 يناير 2027']],
    [
      'keeps an ASCII number with its Latin label',
      ['Due', '14/01/2027', 'الاستحقاق'],
      ['Due 14/01/2027', 'الاستحقاق'],
    ],
    ['keeps the groups of a card number from left to right', ['6037', '9971', 'کارت'], ['کارت 6037 9971']],
    ['moves the full stop to the end of an Arabic sentence', ['.2027', 'يناير'], ['يناير 2027.']],
    ['restores a code with a Latin prefix', ['٤٤/١٤٤٨', '-RN'], ['RN-٤٤/١٤٤٨']],
    ['drops illegible text', [{ text: 'wvlj', confidence: 0.1 }], []],
    ['keeps a number of any confidence', [{ text: '174.90', confidence: 0.1 }], ['174.90']],
  ])('%s', (_, words, expectedTexts) => {
    expect(assembleWords(...words).map((line) => line.text)).toEqual(expectedTexts);
  });

  it('gives each script its own bounding box', () => {
    expect(assembleWords('Due', 'date', 'الاستحقاق').map((line) => line.boundingBox)).toEqual([
      { x: 0.1, y: 0.1, width: 0.2, height: 0.05 },
      { x: 0.3, y: 0.1, width: 0.1, height: 0.05 },
    ]);
  });

  it('takes the confidence of a line from its number, not from its label', () => {
    expect(assembleWords('Total', 'amount', { text: '42.95', confidence: 0.3 })).toMatchObject([
      { confidence: 0.3 },
    ]);
  });

  it('marks the line of an unverified number', () => {
    expect(assembleWords({ text: '۱۴۰۵', hasUnverifiedDigits: true }, 'سال')).toMatchObject([
      { hasUnverifiedDigits: true },
    ]);
  });
});
