import { type Language, LANGUAGES } from '../domain/language';
import type { RecognizedPage } from '../domain/recognized-line';
import type { RecognitionServices } from '../services/recognition/recognition-services';
import { createCheckpoint } from './checkpoint';
import { readPageByLine } from './line-reading/read-page-by-line';
import { readWholePage } from './page-reading/read-whole-page';
import { type PageFile, type QuarterTurn, toUprightBox } from './page-view';
import type { RecognitionJob } from './recognition-job';

export interface RecognitionOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface PageRecognition extends RecognizedPage {
  /** The clockwise rotation that makes the page upright. Bounding boxes refer to the upright page. */
  rotationDegrees: QuarterTurn;
  /** The languages that the engine lacks. */
  unsupportedLanguages: Language[];
}

/** Recognizes the text of one page. Rejects when `signal` is aborted. */
export async function recognizePage(
  { textRecognizer, imageDecoder }: RecognitionServices,
  file: PageFile,
  { signal, onProgress }: RecognitionOptions = {},
): Promise<PageRecognition> {
  const job: RecognitionJob = {
    textRecognizer,
    imageDecoder,
    file,
    checkpoint: createCheckpoint(signal),
    reportProgress: (fraction) => onProgress?.(fraction),
  };
  const capabilities = await textRecognizer.getCapabilities();
  const { view, lines } =
    capabilities.preferredLayout === 'page'
      ? await readWholePage(job, capabilities)
      : await readPageByLine(job);
  await job.checkpoint();
  job.reportProgress(1);
  return {
    lines: lines.map((line) => ({ ...line, boundingBox: toUprightBox(line.boundingBox, file, view) })),
    rotationDegrees: view.rotationDegrees,
    unsupportedLanguages: LANGUAGES.filter((language) => !capabilities.languages.includes(language)),
  };
}
