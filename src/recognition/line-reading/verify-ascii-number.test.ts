import { verifyAsciiNumber } from './verify-ascii-number';

const SEGMENT = { image: null, glyphs: [], letterHeight: 26 };

function buildWord(text, confidence) {
  return { text, confidence, left: 0, right: 100 };
}

function createReader(...words) {
  return async () => words.splice(0, 1);
}

describe('verifyAsciiNumber', () => {
  it('trusts a confident number without a second reading', async () => {
    const word = buildWord('21/01/2027', 0.95);

    expect(await verifyAsciiNumber(createReader(), SEGMENT, word)).toEqual(word);
  });

  it('replaces a doubtful number when two other readings agree', async () => {
    const readWords = createReader(buildWord('27/01/2027', 0.8), buildWord('27/01/2027', 0.9));

    expect(await verifyAsciiNumber(readWords, SEGMENT, buildWord('21/01/2027', 0.6))).toMatchObject({
      text: '27/01/2027',
    });
  });

  it('verifies a doubtful number that the second reading confirms', async () => {
    const readWords = createReader(buildWord('21/01/2027', 0.8));

    expect(await verifyAsciiNumber(readWords, SEGMENT, buildWord('21/01/2027', 0.6))).toEqual(
      buildWord('21/01/2027', 0.8),
    );
  });

  it('marks a number when a confident reading dissents from the majority', async () => {
    const readWords = createReader(buildWord('27/01/2027', 0.8), buildWord('21/01/2027', 0.8));

    expect(await verifyAsciiNumber(readWords, SEGMENT, buildWord('21/01/2027', 0.9))).toMatchObject({
      hasUnverifiedDigits: true,
    });
  });

  it('marks a number in tiny print that may have lost its decimal point', async () => {
    const segment = { ...SEGMENT, letterHeight: 12 };

    expect(await verifyAsciiNumber(createReader(), segment, buildWord('12967', 0.96))).toMatchObject({
      hasUnverifiedDigits: true,
    });
  });

  it('marks a number on which no two readings agree', async () => {
    const readWords = createReader(buildWord('27/01/2027', 0.7), buildWord('21/07/2027', 0.5));

    expect(await verifyAsciiNumber(readWords, SEGMENT, buildWord('21/01/2027', 0.6))).toMatchObject({
      hasUnverifiedDigits: true,
    });
  });
});
