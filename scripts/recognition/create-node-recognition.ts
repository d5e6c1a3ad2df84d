import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { createTesseractJsRecognizer } from '../../dev/recognition/create-tesseract-js-recognizer';
import { MAX_PAGE_SIDE } from '../../src/domain/capture/image-limits';
import {
  type PageRecognition,
  type RecognitionOptions,
  recognizePage,
} from '../../src/recognition/recognize-page';
import { copyTesseractModels } from './copy-tesseract-models';
import { sharpImageDecoder } from './sharp-image-decoder';

const JPEG_QUALITY = 90;

export interface NodeRecognition {
  /** Stores the image as the phone's import does, and recognizes it. */
  recognizeImageFile(imagePath: string, options?: RecognitionOptions): Promise<PageRecognition>;
  close(): Promise<void>;
}

export async function createNodeRecognition(): Promise<NodeRecognition> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'recognition-'));
  copyTesseractModels(temporaryDirectory);
  const textRecognizer = createTesseractJsRecognizer({ langPath: temporaryDirectory });
  return {
    async recognizeImageFile(imagePath, options) {
      const uri = path.join(temporaryDirectory, `${randomUUID()}.jpg`);
      const { width, height } = await sharp(await readFile(imagePath))
        .autoOrient()
        .resize(MAX_PAGE_SIDE, MAX_PAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toFile(uri)
        .catch((cause: unknown) => {
          throw new Error(`Cannot decode the image ${imagePath}`, { cause });
        });
      return recognizePage(
        { textRecognizer, imageDecoder: sharpImageDecoder },
        { uri, width, height },
        options,
      );
    },
    async close() {
      await textRecognizer.close();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
