import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { createNodeRecognition } from '../../scripts/recognition/create-node-recognition';
import { analyzePages } from '../../src/analysis/analyze-pages';
import { getTestImage } from './test-images';

let recognition;
let temporaryDirectory;

beforeAll(async () => {
  recognition = await createNodeRecognition();
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'recognition-test-'));
});

afterAll(async () => {
  await recognition.close();
  rmSync(temporaryDirectory, { recursive: true });
});

async function recognizeImage(name, options) {
  return recognition.recognizeImageFile((await getTestImage(name)).uri, options);
}

async function recognizeEditedImage(name, edit) {
  const imagePath = path.join(temporaryDirectory, 'edited.png');
  await edit(sharp((await getTestImage(name)).uri)).toFile(imagePath);
  return recognition.recognizeImageFile(imagePath);
}

async function extractFields(page) {
  const { fields } = await analyzePages([page], { today: '2027-01-09' });
  return Object.fromEntries(fields.reverse().map((field) => [field.key, field]));
}

describe('a photo recognized with Tesseract', () => {
  it('check 5: stores the expiry ۱۴۰۵/۰۱/۰۱ of an Iranian licence as 2026-03-21', async () => {
    const fields = await extractFields(await recognizeImage('persian-licence'));

    expect(fields.expiry_date).toMatchObject({
      dateValue: '2026-03-21',
      printedText: '۱۴۰۵/۰۱/۰۱',
      reviewReasons: [],
    });
  });

  it('check 11: flags the document number of a passport whose MRZ has a bad check digit', async () => {
    const fields = await extractFields(await recognizeImage('passport-bad-check-digit'));

    expect(fields.document_number).toMatchObject({
      value: { en: 'X47329648' },
      reviewReasons: ['checksum_failed'],
    });
  });

  it('counts the fillers of a machine-readable zone', async () => {
    const { lines } = await recognizeImage('passport-bad-check-digit');

    expect(lines.slice(-2).map((line) => line.text)).toEqual([
      'P<GBRWHITLOCK<<DANA<<<<<<<<<<<<<<<<<<<<<<<<<',
      'X473296481GBR8802141F3105179<<<<<<<<<<<<<<06',
    ]);
  });

  it.each([
    ['in white on a dark box', 'english-bill', '2027-01-28', 14862],
    ['beside Arabic labels', 'bilingual-bill', '2027-01-24', 128640],
    ['in Arabic-Indic digits', 'arabic-bill', '2027-01-26', 65438],
  ])('reads a due date and an amount printed %s', async (_, name, dateValue, amountMinor) => {
    const fields = await extractFields(await recognizeImage(name));

    expect(fields).toMatchObject({ due_date: { dateValue }, amount: { amountMinor } });
  });

  it('marks Arabic-Indic digits that the engine cannot confirm', async () => {
    const { lines } = await recognizeImage('arabic-bill');

    expect(lines.find((line) => line.text.includes('٢٠٢٧/٠١/٢٦')).hasUnverifiedDigits).toBe(true);
  });

  it('reads a card whose text is all light', async () => {
    const fields = await extractFields(await recognizeImage('dark-card'));

    expect(fields.expiry_date.dateValue).toBe('2029-08-31');
  });

  it.each([
    ['english-bill', 90, '28 January 2027'],
    ['english-bill', 180, '28 January 2027'],
    ['persian-licence', 180, '۱۴۰۵/۰۱/۰۱'],
    ['persian-licence', 270, '۱۴۰۵/۰۱/۰۱'],
  ])('reads %s that needs a turn of %d degrees', async (name, rotationDegrees, expectedText) => {
    const page = await recognizeEditedImage(name, (image) => image.rotate(-rotationDegrees));

    expect(page.rotationDegrees).toBe(rotationDegrees);
    expect(page.lines.map((line) => line.text).join('\n')).toContain(expectedText);
  });

  it('locates a line of a sideways photo on the upright page', async () => {
    const { lines } = await recognizeEditedImage('english-bill', (image) => image.rotate(90));

    expect(lines.find((line) => line.text === 'Northfield Energy').boundingBox).toMatchObject({
      x: expect.closeTo(0.08, 1.5),
      y: expect.closeTo(0.15, 1.5),
    });
  });

  it.each([
    ['a blank page', (image) => image.linear(0, 230)],
    ['a page out of focus', (image) => image.blur(12)],
    ['a single pixel', (image) => image.resize(1, 1)],
  ])('finds no text in %s', async (_, edit) => {
    expect(await recognizeEditedImage('english-bill', edit)).toMatchObject({ lines: [], rotationDegrees: 0 });
  });

  it('reports progress in small, increasing steps up to 1', async () => {
    const fractions = [0];

    await recognizeImage('bilingual-bill', { onProgress: (fraction) => fractions.push(fraction) });

    const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    expect(steps.filter((step) => step < 0 || step > 0.2)).toEqual([]);
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops within a few lines of being aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(recognizeImage('english-bill', { signal: controller.signal, onProgress })).rejects.toThrow(
      'aborted',
    );
    expect(onProgress.mock.lastCall[0]).toBeLessThan(0.3);
  });

  it('names a file that cannot be decoded', async () => {
    const imagePath = path.join(temporaryDirectory, 'damaged.jpg');
    writeFileSync(imagePath, 'not an image');

    await expect(recognition.recognizeImageFile(imagePath)).rejects.toThrow(
      `Cannot decode the image ${imagePath}`,
    );
  });
});
