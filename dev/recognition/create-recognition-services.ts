import type { RecognitionServices } from '../../src/services/recognition/recognition-services';
import { createTesseractRecognizer } from './create-tesseract-recognizer';

/** Filled by `scripts/copy-tesseract-assets.ts`. tesseract.js uses a CDN for each path that is not set. */
const ASSET_PATH = '/tesseract';

export function createDevRecognitionServices(): RecognitionServices {
  return {
    textRecognizer: createTesseractRecognizer({
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: `${ASSET_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ASSET_PATH,
    }),
  };
}
