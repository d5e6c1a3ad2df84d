import { createFakeRecognitionServices } from '../../test/fakes/recognition/create-recognition-services';
import { recognizePage } from './recognize-page';

const FILE = { uri: 'file:///page.jpg', width: 1200, height: 1600 };

describe('recognizePage', () => {
  it('returns the lines of a faultless engine unchanged', async () => {
    const services = createFakeRecognitionServices();
    const lines = [
      {
        text: 'تاریخ اعتبار: ۱۴۰۵/۰۱/۰۱',
        confidence: 0.9,
        boundingBox: { x: 0.1, y: 0.3, width: 0.7, height: 0.03 },
      },
      { text: 'No. 4471', confidence: 0.4, boundingBox: { x: 0.1, y: 0.1, width: 0.2, height: 0.03 } },
    ];
    services.textRecognizer.enqueuePage(lines);

    expect(await recognizePage(services, FILE)).toEqual({
      lines,
      rotationDegrees: 0,
      unsupportedLanguages: [],
    });
  });

  it('rejects when it is aborted while the engine runs', async () => {
    const services = createFakeRecognitionServices();
    const releasePage = services.textRecognizer.holdNextPage();
    const controller = new AbortController();
    const recognition = recognizePage(services, FILE, { signal: controller.signal });
    await new Promise(setImmediate);

    controller.abort();
    releasePage();

    await expect(recognition).rejects.toThrow('aborted');
  });

  it('rejects when the engine fails', async () => {
    const services = createFakeRecognitionServices();
    services.textRecognizer.failNextPage();

    await expect(recognizePage(services, FILE)).rejects.toThrow('Text recognition failed');
  });
});
