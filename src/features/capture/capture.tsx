import { router } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { DocumentContents } from '../../database/queries/document-contents';
import { findCaptureProblem } from '../../domain/capture/capture-problem';
import { MAX_PAGE_COUNT } from '../../domain/document';
import type { ImageFile } from '../../services/image-store';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { createCaptureSession } from '../../use-cases/capture/capture-session';
import { saveCapturedPages } from '../../use-cases/capture/save-captured-pages';
import { AddedPagesProcessing } from '../processing/added-pages-processing';
import { useDiscardPrompt } from '../shared/discard-prompt';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { CaptureSteps } from './capture-steps';
import { PreparingStep } from './preparing-step';
import { type CaptureStart, useAutomaticImport } from './use-automatic-import';
import { useCaptureFlow } from './use-capture-flow';

interface CaptureProps {
  start: CaptureStart;
  /** The saved document that receives the pages. Without it, they become a new document. */
  target?: DocumentContents;
}

/** Collects pages and hands them to Processing. Asks before leaving with pages that are not saved. */
export function Capture({ start, target }: CaptureProps) {
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const [session] = useState(() =>
    createCaptureSession(services.temporaryFiles, MAX_PAGE_COUNT - (target?.pages.length ?? 0)),
  );
  const { pages } = useSyncExternalStore(session.subscribe, session.getState);
  const [addedImages, setAddedImages] = useState<ImageFile[] | null>(null);
  const [hasDraft, setHasDraft] = useState(false);
  useEffect(() => session.dispose, [session]);

  const { prompt, leaveWithoutPrompt } = useDiscardPrompt(pages.length > 0, {
    text: {
      title: t('capture.discard.title'),
      message: t('capture.discard.message'),
      confirmLabel: t('capture.discard.confirm'),
      cancelLabel: t('capture.discard.cancel'),
    },
  });

  async function startProcessing(): Promise<void> {
    if (target) return setAddedImages(session.getState().pages.map((page) => page.image));
    const id = await saveCapturedPages(services, session);
    setHasDraft(true);
    leaveWithoutPrompt(() => router.replace({ pathname: '/processing/[id]', params: { id } }));
  }

  const flow = useCaptureFlow({ session, startsInCamera: start === 'camera', onFinish: startProcessing });
  useAutomaticImport(start, flow);

  function returnToPages(error: unknown): void {
    setAddedImages(null);
    const problem = findCaptureProblem(error);
    if (problem) flow.reportProblems([problem]);
    else showToast({ message: t('capture.processing.savedFailed') });
  }

  if (hasDraft) return <PreparingStep pageCount={pages.length} />;
  return (
    <>
      {target && addedImages ? (
        <AddedPagesProcessing
          contents={target}
          addedImages={addedImages}
          isPaused={Boolean(prompt)}
          onFinish={() => leaveWithoutPrompt(goBack)}
          onFailure={returnToPages}
        />
      ) : (
        <CaptureSteps flow={flow} isAddingPages={target !== undefined} />
      )}
      {prompt}
    </>
  );
}
