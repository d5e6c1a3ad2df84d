import { findDraft } from '../../database/queries/drafts';
import { writeRecords } from '../../database/write-records';
import type { DocumentReviewReason } from '../../domain/document';
import type { Services } from '../../services/services';

/**
 * Turns a draft that was not analyzed into a saved document. It is sensitive, because its content is unknown.
 * A failure is logged and leaves the draft for the next launch. Does nothing to a saved document.
 */
export function saveDraftForReview(
  services: Services,
  documentId: string,
  reason: DocumentReviewReason,
): void {
  const draft = findDraft(services.database, documentId);
  if (!draft) return;
  try {
    writeRecords(services, (writer) =>
      writer.saveRecord('Document', {
        ...draft,
        status: 'needs_review',
        sensitive: true,
        reviewReasons: [reason],
      }),
    );
  } catch (error) {
    services.logger.logError('saveDraftForReview', error);
  }
}
