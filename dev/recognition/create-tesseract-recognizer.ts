import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';

import type { TextRecognizer } from '../../src/services/recognition/text-recognizer';

export function createTesseractRecognizer(
  options: Partial<WorkerOptions>,
): TextRecognizer & { close(): Promise<void> } {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeLines(imageUri) {
      workerPromise ??= createWorker('eng+ara+fas', OEM.LSTM_ONLY, { ...options, cacheMethod: 'none' });
      const worker = await workerPromise;
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
      const { data } = await worker.recognize(imageUri, {}, { blocks: true, tsv: true });
      const [width = 1, height = 1] = (data.tsv ?? '').split('\t').slice(8, 10).map(Number);
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map(({ text, confidence, bbox }) => ({
          text: text.trim(),
          confidence: confidence / 100,
          boundingBox: {
            x: bbox.x0 / width,
            y: bbox.y0 / height,
            width: (bbox.x1 - bbox.x0) / width,
            height: (bbox.y1 - bbox.y0) / height,
          },
        }));
    },
    async close() {
      await (await workerPromise)?.terminate();
    },
  };
}
