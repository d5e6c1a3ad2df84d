import { copyFileSync } from 'node:fs';
import path from 'node:path';

/** Copies the models into `outputDirectory`, because tesseract.js loads all of them from one `langPath`. */
export function copyTesseractModels(outputDirectory: string): void {
  for (const modelName of ['eng', 'ara', 'fas']) {
    const fileName = `${modelName}.traineddata.gz`;
    const sourcePath = require.resolve(`@tesseract.js-data/${modelName}/4.0.0_best_int/${fileName}`);
    copyFileSync(sourcePath, path.join(outputDirectory, fileName));
  }
}
