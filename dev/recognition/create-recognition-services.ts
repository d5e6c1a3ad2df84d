import type { RecognitionServices } from '../../src/services/recognition/recognition-services';
import { canvasImageDecoder } from './canvas-image-decoder';
import { createTesseractJsRecognizer } from './create-tesseract-js-recognizer';

/** Filled by `scripts/copy-tesseract-assets.ts`. tesseract.js uses a CDN for each path that is not set. */
const ASSET_PATH = '/tesseract';

export function createDevRecognitionServices(): RecognitionServices {
  return {
    imageDecoder: canvasImageDecoder,
    textRecognizer: createTesseractJsRecognizer({
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: `${ASSET_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ASSET_PATH,
    }),
  };
}
