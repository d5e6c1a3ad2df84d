import type { RecognizedLine } from '../domain/recognized-line';
import type { GrayImage } from '../services/recognition/gray-image';
import type { RecognitionServices } from '../services/recognition/recognition-services';
import type { Checkpoint } from './checkpoint';
import { getTransform, type PageFile, type PageView } from './page-view';

/** Everything that the steps of recognizing one page share. */
export interface RecognitionJob extends RecognitionServices {
  file: PageFile;
  checkpoint: Checkpoint;
  /** Takes the completed fraction of the page. */
  reportProgress(fraction: number): void;
}

export interface PageReading {
  view: PageView;
  /** Their bounding boxes refer to the image of `view`. */
  lines: RecognizedLine[];
}

export async function decodeView(job: RecognitionJob, view: PageView): Promise<GrayImage> {
  await job.checkpoint();
  return job.imageDecoder.decodeImage(job.file.uri, getTransform(job.file, view));
}
