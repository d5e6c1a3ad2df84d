import path from 'node:path';

import { analyzePages } from '../../src/analysis/analyze-pages';
import type { RecognizedPage } from '../../src/domain/recognized-line';
import type { IsoDate } from '../../src/domain/time';
import type { createNodeRecognition } from '../recognition/create-node-recognition';
import { type CaseOutput, createCaseOutput } from './case-output';
import type { DocumentCase } from './document-case';

export interface CaseAnalyzer {
  /** Relative image paths resolve against `baseDirectory`. */
  analyzeCase(documentCase: DocumentCase, baseDirectory: string): Promise<CaseOutput>;
  close(): Promise<void>;
}

/** Runs the app's pipeline on cases. The recognition engine loads with the first image. */
export function createCaseAnalyzer(today: IsoDate): CaseAnalyzer {
  let recognition: Awaited<ReturnType<typeof createNodeRecognition>> | undefined;

  async function recognizeImages(imagePaths: readonly string[]): Promise<RecognizedPage[]> {
    recognition ??= await (await import('../recognition/create-node-recognition')).createNodeRecognition();
    const pages: RecognizedPage[] = [];
    for (const imagePath of imagePaths) pages.push(await recognition.recognizeImageFile(imagePath));
    return pages;
  }

  return {
    async analyzeCase({ id, pages, images = [] }, baseDirectory) {
      const imagePaths = images.map((imagePath) => path.resolve(baseDirectory, imagePath));
      return createCaseOutput(
        id,
        await analyzePages(pages ?? (await recognizeImages(imagePaths)), { today }),
      );
    },
    async close() {
      await recognition?.close();
    },
  };
}
