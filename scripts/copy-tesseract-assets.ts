/** Copies the tesseract.js worker, core and models to the directory that the dev server serves. */
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { copyTesseractModels } from './recognition/copy-tesseract-models';

const SCRIPT_MODULES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
];
const outputDirectory = path.join(__dirname, '../dev/public/tesseract');

mkdirSync(outputDirectory, { recursive: true });
for (const moduleName of SCRIPT_MODULES) {
  copyFileSync(require.resolve(moduleName), path.join(outputDirectory, path.basename(moduleName)));
}
copyTesseractModels(outputDirectory);
