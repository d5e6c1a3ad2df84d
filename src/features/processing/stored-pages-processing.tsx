import { type Href, router } from 'expo-router';
import { useState } from 'react';

import { type DocumentContents, findDocumentContents } from '../../database/queries/document-contents';
import { findDraft } from '../../database/queries/drafts';
import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { discardDraft } from '../../use-cases/processing/discard-draft';
import type { ProcessingOutcome } from '../../use-cases/processing/process-document';
import type { FollowUp } from '../../use-cases/processing/related/find-follow-up';
import { useDiscardPrompt } from '../shared/discard-prompt';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useDatabaseQuery } from '../shared/use-database-query';
import { DuplicateSheet } from './duplicate-sheet';
import { listPreviewPages } from './list-preview-pages';
import { ProcessingView } from './processing-view';
import { RenewalSheet } from './renewal-sheet';
import { useProcessing } from './use-processing';

/** Processes a draft and opens the result, or analyzes a saved document again and returns to it. */
export function StoredPagesProcessing({ contents }: { contents: DocumentContents }) {
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);
  const [isCancelled, setIsCancelled] = useState(false);
  const documentId = contents.document.id;
  const documentKind = contents.document.status === 'processing' ? 'draft' : 'saved';
  // The preview follows the saved result, which can rotate a page or make the document sensitive.
  const currentContents = useDatabaseQuery(['processing-preview', documentId], (database) =>
    findDocumentContents(database, documentId),
  );

  const cancelProcessing = useAction(() => {
    setIsCancelled(true);
    discardDraft(services, documentId);
  });
  const { prompt, leaveWithoutPrompt } = useDiscardPrompt(followUp === null, {
    text: {
      title: t('capture.processing.cancellation.title'),
      message: t(`capture.processing.cancellation.${documentKind}.message`),
      confirmLabel: t(`capture.processing.cancellation.${documentKind}.confirm`),
      cancelLabel: t('capture.processing.cancellation.cancel'),
    },
    onDiscard: cancelProcessing.run,
  });

  /** Replaces this screen with the detail of the document `id`, and opens `nextHref` above it. */
  function openDocument(id: string, nextHref?: Href): void {
    leaveWithoutPrompt(() => {
      router.replace({ pathname: '/document/[id]', params: { id } });
      if (nextHref) router.push(nextHref);
    });
  }

  function handleOutcome(outcome: ProcessingOutcome): void {
    if (documentKind === 'saved') {
      showToast({
        message: t(
          outcome.status === 'failed' ? 'capture.processing.savedFailed' : 'capture.processing.updated',
        ),
      });
      leaveWithoutPrompt(goBack);
    } else if (findDraft(services.database, documentId)) {
      // Not even the review status could be written. The next launch recovers the draft.
      showToast({ message: t('capture.processing.draftNotWritable') });
      leaveWithoutPrompt(goBack);
    } else if (outcome.status === 'failed') {
      showToast({ message: t('capture.processing.draftFailed') });
      openDocument(documentId, { pathname: '/document/[id]/edit', params: { id: documentId } });
    } else if (outcome.status === 'discarded_duplicate') {
      openDocument(outcome.originalId);
    } else if (outcome.status === 'saved' && outcome.followUp) {
      setFollowUp(outcome.followUp);
    } else {
      openDocument(documentId);
    }
  }

  const { progress, duplicateQuestion } = useProcessing(documentId, {
    isPaused: Boolean(prompt),
    isCancelled,
    onOutcome: handleOutcome,
  });

  return (
    <>
      <ProcessingView
        pages={listPreviewPages(services.imageStore, currentContents ?? contents)}
        progress={progress}
      />
      {duplicateQuestion && <DuplicateSheet {...duplicateQuestion} />}
      {followUp?.kind === 'replace' && (
        <RenewalSheet
          newerDocumentId={documentId}
          olderDocumentId={followUp.olderDocumentId}
          onClose={() => openDocument(documentId)}
        />
      )}
      {followUp?.kind === 'scan_back' && (
        <ConfirmationSheet
          title={t('capture.cardBack.title')}
          message={t('capture.cardBack.message')}
          confirmLabel={t('capture.cardBack.scan')}
          cancelLabel={t('capture.cardBack.skip')}
          onConfirm={() =>
            openDocument(documentId, { pathname: '/capture', params: { documentId, start: 'camera' } })
          }
          onCancel={() => openDocument(documentId)}
        />
      )}
      {!followUp && prompt}
    </>
  );
}
