import { type DocumentOverview, findDocumentOverview } from '../../database/queries/document-overview';
import { useDatabaseQuery } from '../shared/use-database-query';

/** Returns the saved document `documentId`, or null when it is unknown, deleted or still a draft. */
export function useDocumentOverview(documentId: string): DocumentOverview | null {
  const overview = useDatabaseQuery(['document-overview', documentId], (database) =>
    findDocumentOverview(database, documentId),
  );
  return overview?.document.status === 'processing' ? null : overview;
}
