import { useState } from 'react';

import type { DocumentContents } from '../../database/queries/document-contents';
import type { ImageFile } from '../../services/image-store';
import type { ProcessingOutcome } from '../../use-cases/processing/process-document';
import { useServices } from '../shared/services-context';
import { listPreviewPages } from './list-preview-pages';
import { ProcessingView } from './processing-view';
import { RenewalSheet } from './renewal-sheet';
import { useProcessing } from './use-processing';

interface AddedPagesProcessingProps {
  contents: DocumentContents;
  addedImages: readonly ImageFile[];
  isPaused: boolean;
  onFinish: () => void;
  onFailure: (error: unknown) => void;
}

/** Processing as a step of Capture, which keeps the added pages for another attempt until they are saved. */
export function AddedPagesProcessing({
  contents,
  addedImages,
  isPaused,
  onFinish,
  onFailure,
}: AddedPagesProcessingProps) {
  const { imageStore } = useServices();
  const documentId = contents.document.id;
  const [olderDocumentId, setOlderDocumentId] = useState<string | null>(null);

  function handleOutcome(outcome: ProcessingOutcome): void {
    if (outcome.status === 'failed') {
      onFailure(outcome.error);
    } else if (outcome.status === 'saved' && outcome.followUp?.kind === 'replace') {
      setOlderDocumentId(outcome.followUp.olderDocumentId);
    } else {
      onFinish();
    }
  }

  const { progress } = useProcessing(documentId, { addedImages, isPaused, onOutcome: handleOutcome });
  const addedPages = addedImages.map((image) => ({ image, isBlurred: contents.document.sensitive }));
  return (
    <>
      <ProcessingView
        pages={[...listPreviewPages(imageStore, contents), ...addedPages]}
        progress={progress}
      />
      {olderDocumentId !== null && (
        <RenewalSheet newerDocumentId={documentId} olderDocumentId={olderDocumentId} onClose={onFinish} />
      )}
    </>
  );
}
