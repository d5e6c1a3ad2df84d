import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { TESSERACT_MODEL_NAMES } from '../../src/recognition/engines/create-tesseract-recognizer';

/** Copies the models into `outputDirectory`, because tesseract.js loads all of them from one `langPath`. */
export function copyTesseractModels(outputDirectory: string): void {
  for (const modelName of Object.values(TESSERACT_MODEL_NAMES)) {
    const fileName = `${modelName}.traineddata.gz`;
    const sourcePath = require.resolve(`@tesseract.js-data/${modelName}/4.0.0_best_int/${fileName}`);
    copyFileSync(sourcePath, path.join(outputDirectory, fileName));
  }
}
