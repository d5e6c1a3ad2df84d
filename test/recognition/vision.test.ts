import { sharpImageDecoder } from '../../scripts/recognition/sharp-image-decoder';
import { createVisionRecognizer } from '../../src/recognition/engines/create-vision-recognizer';
import { recognizePage } from '../../src/recognition/recognize-page';
import { buildObservation, createFakeVision } from '../fakes/recognition/fake-vision';
import { getTestImage } from './test-images';

const BOX = { x: 0.125, y: 0.25, width: 0.25, height: 0.0625 };
const OTHER_BOX = { ...BOX, y: 0.5 };
/** Around ۱۴۰۵/۰۱/۰۱ in `persian-licence`. */
const EXPIRY_BOX = { x: 0.305, y: 0.7, width: 0.13, height: 0.068 };
/** Around تاريخ الاستحقاق: ٢٠٢٧/٠١/٢٦ in `arabic-bill`. */
const DUE_DATE_BOX = { x: 0.68, y: 0.665, width: 0.24, height: 0.075 };

async function recognizeImage(vision, name = 'english-bill') {
  const services = { textRecognizer: createVisionRecognizer(vision), imageDecoder: sharpImageDecoder };
  return recognizePage(services, await getTestImage(name));
}

describe('the language passes with Vision', () => {
  it('reads Arabic-first and then English, with supported tags only', async () => {
    const vision = createFakeVision([]);

    await recognizeImage(vision);

    expect(vision.requests.map((request) => request.languageTags)).toEqual([['ar-SA', 'en-US'], ['en-US']]);
  });

  it.each([
    [['en-US', 'ar-SA'], ['fa']],
    [['en-US'], ['ar', 'fa']],
  ])('reports the languages missing from %j', async (supportedTags, unsupportedLanguages) => {
    expect(await recognizeImage(createFakeVision([], supportedTags))).toMatchObject({ unsupportedLanguages });
  });

  it('falls back to English on a system without Arabic', async () => {
    const vision = createFakeVision([], ['en-US']);

    await recognizeImage(vision);

    expect(vision.requests).toMatchObject([{ languageTags: ['en-US'] }]);
  });

  it.each([
    ['takes a Latin line from the English pass', 'Arnount due', ['Amount due', BOX], ['Amount due']],
    ['takes an Arabic line from the Arabic pass', 'المبلغ', ['glall', BOX], ['المبلغ']],
    ['adds a line that only the English pass found', 'المبلغ', ['Total', OTHER_BOX], ['المبلغ', 'Total']],
    ['drops noise that only the English pass found', 'المبلغ', ['wlj', OTHER_BOX, 0.3], ['المبلغ']],
  ])('%s', async (_, arabicPassText, englishObservation, expectedTexts) => {
    const vision = createFakeVision([
      [buildObservation(arabicPassText, BOX)],
      [buildObservation(...englishObservation)],
    ]);

    const { lines } = await recognizeImage(vision);

    expect(lines.map((line) => line.text)).toEqual(expectedTexts);
  });

  it('marks a date that the passes read differently', async () => {
    const vision = createFakeVision([
      [buildObservation('Due 21/01/2027', BOX)],
      [buildObservation('Due 27/01/2027', BOX)],
    ]);

    expect(await recognizeImage(vision)).toMatchObject({ lines: [{ hasUnverifiedDigits: true }] });
  });
});

describe('an observation of Vision', () => {
  it('gets a bounding box with the origin at the top left', async () => {
    const { lines } = await recognizeImage(createFakeVision([[buildObservation('Total', BOX)]]));

    expect(lines).toEqual([{ text: 'Total', confidence: 1, boundingBox: BOX }]);
  });

  it.each([
    [0.3, 0.3],
    [0.5, 0.8],
  ])('with the confidence %d gets the confidence %d', async (visionConfidence, confidence) => {
    const vision = createFakeVision([[buildObservation('Total', BOX, visionConfidence)]]);

    expect(await recognizeImage(vision)).toMatchObject({ lines: [{ confidence }] });
  });

  it.each([
    [90, 3],
    [180, 2],
    [270, 1],
  ])(
    'that needs a turn of %d degrees is replaced by a reading of the turned page',
    async (rotationDegrees, shift) => {
      const upright = buildObservation('Total', BOX);
      const corners = [upright.topLeft, upright.topRight, upright.bottomRight, upright.bottomLeft];
      const [topLeft, topRight, bottomRight, bottomLeft] = [...corners, ...corners].slice(shift);
      const turned = { text: 'Tota1', confidence: 1, topLeft, topRight, bottomRight, bottomLeft };

      expect(await recognizeImage(createFakeVision([[turned], [upright]]))).toMatchObject({
        rotationDegrees,
        lines: [{ text: 'Total' }],
      });
    },
  );
});

describe('the second reading of digits after Vision', () => {
  async function recognizeLine(name, text, box) {
    const { lines } = await recognizeImage(
      createFakeVision([[buildObservation(text, box), buildObservation('تاريخ', BOX)]]),
      name,
    );
    return { text: lines[0].text, hasUnverifiedDigits: lines[0].hasUnverifiedDigits ?? false };
  }

  it.each([
    ['confirms a right date', 'تاريخ الاستحقاق: ٢٠٢٧/٠١/٢٦', false],
    ['confirms a right date that Vision wrote in ASCII digits', 'تاريخ الاستحقاق: 2027/01/26', false],
    ['marks a wrong digit', 'تاريخ الاستحقاق: ٢٠٢٧/٠١/٢١', true],
    ['marks an unrelated number in ASCII digits', 'تاريخ الاستحقاق: 1.14.14', true],
  ])('%s', async (_, text, hasUnverifiedDigits) => {
    expect(await recognizeLine('arabic-bill', text, DUE_DATE_BOX)).toEqual({ text, hasUnverifiedDigits });
  });

  it('corrects and marks a Persian 4 that the Arabic model misread', async () => {
    expect(await recognizeLine('persian-licence', '١٣٠٥/٠١/٠١', EXPIRY_BOX)).toEqual({
      text: '۱۴۰۵/۰۱/۰۱',
      hasUnverifiedDigits: true,
    });
  });

  it('marks digits that the digit model does not find', async () => {
    expect(await recognizeLine('english-bill', '٢٠٢٧', BOX)).toMatchObject({ hasUnverifiedDigits: true });
  });
});
