import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { createTesseractJsRecognizer } from '../../dev/recognition/create-tesseract-js-recognizer';
import type { RecognizedPage } from '../../src/domain/recognized-line';
import { recognizePage } from '../../src/recognition/recognize-page';
import { copyTesseractModels } from './copy-tesseract-models';
import { sharpImageDecoder } from './sharp-image-decoder';

export interface NodeRecognition {
  recognizeImageFile(imagePath: string): Promise<RecognizedPage>;
  close(): Promise<void>;
}

export async function createNodeRecognition(): Promise<NodeRecognition> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'recognition-'));
  copyTesseractModels(temporaryDirectory);
  const textRecognizer = createTesseractJsRecognizer({ langPath: temporaryDirectory });
  return {
    async recognizeImageFile(imagePath) {
      const uri = path.join(temporaryDirectory, 'page.jpg');
      const { width, height } = await sharp(imagePath)
        .autoOrient()
        .resize(2400, 2400, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 90 })
        .toFile(uri)
        .catch((cause: unknown) => {
          throw new Error(`Cannot decode the image ${imagePath}`, { cause });
        });
      return recognizePage({ textRecognizer, imageDecoder: sharpImageDecoder }, { uri, width, height });
    },
    async close() {
      await textRecognizer.close();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
