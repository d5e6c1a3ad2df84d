import { type DocumentOverview, findDocumentOverview } from '../../database/queries/document-overview';
import { getCurrentSummary } from '../../use-cases/documents/get-current-summary';
import { useDatabaseQuery } from '../shared/use-database-query';

/** Returns the saved document `documentId`, or null when it is unknown, deleted or still a draft. */
export function useDocumentOverview(documentId: string): DocumentOverview | null {
  return useDatabaseQuery(['document-overview', documentId], (database) => {
    const overview = findDocumentOverview(database, documentId);
    if (!overview || overview.document.status === 'processing') return null;
    return { ...overview, document: { ...overview.document, summary: getCurrentSummary(overview) } };
  });
}
