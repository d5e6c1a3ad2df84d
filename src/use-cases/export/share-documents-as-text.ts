import type { Language } from '../../domain/language';
import { buildShareText } from '../../export/build-share-text';
import type { Services } from '../../services/services';
import { assertPaidPlan } from '../plan/plan-limits';
import { readDocumentReport } from './read-document-report';

/** Keeps the text well below the size at which Android refuses to pass it to another app. */
export const MAX_SHARED_DOCUMENT_COUNT = 20;
const DOCUMENT_SEPARATOR = '\n\n――――――――\n\n';

export async function shareDocumentsAsText(
  services: Services,
  documentIds: readonly string[],
  language: Language,
): Promise<void> {
  assertPaidPlan(services.database, 'share');
  if (documentIds.length > MAX_SHARED_DOCUMENT_COUNT) {
    throw new RangeError(
      `documentIds must have at most ${MAX_SHARED_DOCUMENT_COUNT} items, got ${documentIds.length}`,
    );
  }
  const reports = documentIds.flatMap(
    (documentId) => readDocumentReport(services, documentId, language) ?? [],
  );
  await services.textSharing.shareText(reports.map(buildShareText).join(DOCUMENT_SEPARATOR));
}
