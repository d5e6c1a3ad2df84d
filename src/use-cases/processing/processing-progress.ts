import { PROCESSING_STAGES, type ProcessingStage } from '../../domain/document-analysis';

export interface ProcessingProgress {
  stage: ProcessingStage;
  /** The page that is being recognized, or the last page in the later stages. */
  pageIndex: number;
  /** The completed part of the whole run, from 0 to 1. */
  fraction: number;
}

/** Recognition takes most of the time. The other stages share the rest equally. */
const RECOGNITION_FRACTION = 0.6;

export function getRecognitionProgress(
  pageIndex: number,
  pageCount: number,
  pageFraction: number,
): ProcessingProgress {
  const fraction = (RECOGNITION_FRACTION * (pageIndex + pageFraction)) / pageCount;
  return { stage: 'recognize', pageIndex, fraction };
}

export function getAnalysisProgress(stage: ProcessingStage, pageCount: number): ProcessingProgress {
  const stageFraction = (1 - RECOGNITION_FRACTION) / (PROCESSING_STAGES.length - 1);
  const fraction = RECOGNITION_FRACTION + (PROCESSING_STAGES.indexOf(stage) - 1) * stageFraction;
  return { stage, pageIndex: pageCount - 1, fraction };
}
