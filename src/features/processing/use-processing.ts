import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ImageFile } from '../../services/image-store';
import { processDocument, type ProcessingOutcome } from '../../use-cases/processing/process-document';
import type { ProcessingProgress } from '../../use-cases/processing/processing-progress';
import { useServices } from '../shared/services-context';

interface ProcessingOptions {
  /** Must keep its identity between renders. */
  addedImages?: readonly ImageFile[];
  /** Holds processing before its next page or stage, so that it does not finish behind the cancel confirmation. */
  isPaused: boolean;
  isCancelled?: boolean;
  /** Called once the screen has focus, so that it can navigate. Not called after a cancellation. */
  onOutcome: (outcome: ProcessingOutcome) => void;
}

export interface DuplicateQuestion {
  originalId: string;
  onAnswer: (shouldKeep: boolean) => void;
}

interface Processing {
  /** Null once the analysis has finished. */
  progress: ProcessingProgress | null;
  duplicateQuestion: DuplicateQuestion | null;
}

const INITIAL_PROGRESS: ProcessingProgress = { stage: 'recognize', pageIndex: 0, fraction: 0 };

/** Processes the document until it is cancelled or the component unmounts. */
export function useProcessing(
  documentId: string,
  { addedImages, isPaused, isCancelled, onOutcome }: ProcessingOptions,
): Processing {
  const services = useServices();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [duplicateQuestion, setDuplicateQuestion] = useState<DuplicateQuestion | null>(null);
  const [outcome, setOutcome] = useState<ProcessingOutcome | null>(null);
  const resumptionRef = useRef<Promise<void>>(null);

  useEffect(() => {
    if (isCancelled) return;

    async function onProgress(nextProgress: ProcessingProgress): Promise<void> {
      setProgress(nextProgress);
      // A timer lets the stage render, and a press on Cancel arrive, before the synchronous work of the stage.
      await new Promise((resolve) => setTimeout(resolve, 0));
      await resumptionRef.current;
    }
    const shouldKeepDuplicate = (originalId: string) =>
      new Promise<boolean>((onAnswer) => setDuplicateQuestion({ originalId, onAnswer }));

    const controller = new AbortController();
    const options = { addedImages, signal: controller.signal, onProgress, shouldKeepDuplicate };
    void processDocument(services, documentId, options).then((result) => {
      setDuplicateQuestion(null);
      if (!controller.signal.aborted) setOutcome(result);
    });
    return () => controller.abort();
  }, [services, documentId, addedImages, isCancelled]);

  useEffect(() => {
    if (!isPaused) return;
    let resume: () => void;
    resumptionRef.current = new Promise((resolve) => (resume = resolve));
    return () => resume();
  }, [isPaused]);

  const reportOutcome = useEffectEvent((result: ProcessingOutcome) => {
    services.device.playHaptic(result.status === 'failed' ? 'error' : 'success');
    onOutcome(result);
  });
  useEffect(() => {
    if (outcome && isFocused) reportOutcome(outcome);
  }, [outcome, isFocused]);

  const isAnalyzed = duplicateQuestion !== null || (outcome !== null && outcome.status !== 'failed');
  return { progress: isAnalyzed ? null : progress, duplicateQuestion };
}
