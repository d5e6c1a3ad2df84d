import type { Language } from '../domain/language';
import type { RecognizedPage } from '../domain/recognized-line';
import type { RecognitionServices } from '../services/recognition/recognition-services';

export interface RecognitionOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface PageRecognition extends RecognizedPage {
  /** The clockwise rotation that makes the page upright. Bounding boxes refer to the upright page. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** The languages that the engine lacks. */
  unsupportedLanguages: Language[];
}

/** Recognizes the text of one page. Rejects when `signal` is aborted. */
export async function recognizePage(
  services: RecognitionServices,
  image: { uri: string; width: number; height: number },
  { signal, onProgress }: RecognitionOptions = {},
): Promise<PageRecognition> {
  const lines = await services.textRecognizer.recognizeLines(image.uri);
  if (signal?.aborted) throw new Error('Recognition was aborted');
  onProgress?.(1);
  return { lines, rotationDegrees: 0, unsupportedLanguages: [] };
}
