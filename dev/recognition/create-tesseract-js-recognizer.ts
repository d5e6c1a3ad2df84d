import {
  createScheduler,
  createWorker,
  OEM,
  type Page,
  PSM,
  type Scheduler,
  type WorkerOptions,
} from 'tesseract.js';

import {
  createTesseractRecognizer,
  type TesseractWord,
} from '../../src/recognition/engines/create-tesseract-recognizer';
import { type GrayImage, WHITE } from '../../src/services/recognition/gray-image';
import type { TextRecognizer } from '../../src/services/recognition/text-recognizer';

/** Android also runs up to three instances of each model. */
const WORKERS_PER_MODEL = 3;

interface TesseractJsRecognizer extends TextRecognizer {
  close(): Promise<void>;
}

/** Encodes `image` as a binary portable graymap, the simplest format that Tesseract reads. */
function encodeGraymap({ width, height, pixels }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n${WHITE}\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}

function listWordsByLine({ blocks }: Page): TesseractWord[][] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) =>
      line.words.map(({ text, confidence, bbox }) => ({
        text,
        confidence,
        left: bbox.x0,
        top: bbox.y0,
        right: bbox.x1,
        bottom: bbox.y1,
      })),
    );
}

async function startScheduler(modelName: string, options: Partial<WorkerOptions>): Promise<Scheduler> {
  const scheduler = createScheduler();
  const addWorker = async () => {
    const worker = await createWorker(modelName, OEM.LSTM_ONLY, { ...options, cacheMethod: 'none' });
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.RAW_LINE,
      tessedit_do_invert: '0',
      debug_file: '/dev/null',
    });
    scheduler.addWorker(worker);
  };
  await Promise.all(Array.from({ length: WORKERS_PER_MODEL }, addWorker));
  return scheduler;
}

/** Runs Android's engine and models as WebAssembly, in a browser or on Node. Each model starts on first use. */
export function createTesseractJsRecognizer(options: Partial<WorkerOptions>): TesseractJsRecognizer {
  const schedulersByModel: Record<string, Promise<Scheduler>> = {};
  const recognizer = createTesseractRecognizer(async (image, modelName, pageSegmentationMode) => {
    const scheduler = await (schedulersByModel[modelName] ??= startScheduler(modelName, options));
    const mode = String(pageSegmentationMode) as PSM;
    // A job with parameters saves and restores all of them, which takes as long as reading a word.
    const parameters: object = mode === PSM.RAW_LINE ? {} : { tessedit_pageseg_mode: mode };
    // tesseract.js accepts any byte array, though its types name only Buffer.
    const { data } = await scheduler.addJob('recognize', encodeGraymap(image) as Buffer, parameters, {
      text: false,
      blocks: true,
    });
    return listWordsByLine(data);
  });
  return {
    ...recognizer,
    async close() {
      for (const scheduler of await Promise.all(Object.values(schedulersByModel)))
        await scheduler.terminate();
    },
  };
}
