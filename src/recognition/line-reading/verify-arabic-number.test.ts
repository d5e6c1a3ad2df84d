import { createWhiteImage } from '../image/edit-image';
import { verifyArabicNumber } from './verify-arabic-number';

const SPAN = { left: 20, right: 120 };

/** Verifies the digit model's reading 1404/05/06 against an engine that always reads `engineText`. */
function verifyDate({ engineText, engineConfidence = 0.9, modelConfidence = 0.99, unreadSpans = [] }) {
  return verifyArabicNumber(
    async () => [{ ...SPAN, text: engineText, confidence: engineConfidence }],
    { ...SPAN, text: '1404/05/06', confidence: modelConfidence, meanProbability: 0.99, language: 'fa' },
    {
      segment: { image: createWhiteImage(200, 30), letterHeight: 26 },
      page: { language: 'fa', legibleWordImages: [createWhiteImage(60, 30)] },
      engineWords: [],
      unreadSpans,
    },
  );
}

describe('verifyArabicNumber', () => {
  it('verifies a number on which the digit model and the engine agree', async () => {
    expect(await verifyDate({ engineText: '۱۴۰۴/۰۵/۰۶' })).toMatchObject({
      text: '۱۴۰۴/۰۵/۰۶',
      hasUnverifiedDigits: false,
    });
  });

  it.each([
    ['the engine reads another digit', { engineText: '۱۴۰۳/۰۵/۰۶' }],
    ['the engine only guesses the same digits', { engineText: '۱۴۰۴/۰۵/۰۶', engineConfidence: 0.3 }],
    ['the digit model only guesses', { engineText: '۱۴۰۴/۰۵/۰۶', modelConfidence: 0.4 }],
    ['an unread glyph adjoins it', { engineText: '۱۴۰۴/۰۵/۰۶', unreadSpans: [{ left: 5, right: 16 }] }],
  ])('keeps and marks a number when %s', async (_, readings) => {
    expect(await verifyDate(readings)).toMatchObject({ text: '۱۴۰۴/۰۵/۰۶', hasUnverifiedDigits: true });
  });

  it('takes and marks the reading of a confident engine when the digit model is doubtful', async () => {
    expect(await verifyDate({ engineText: '۱۴۰۳/۰۵/۰۶', modelConfidence: 0.6 })).toMatchObject({
      text: '۱۴۰۳/۰۵/۰۶',
      hasUnverifiedDigits: true,
    });
  });
});
