import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { writeRecords } from '../../database/write-records';
import { writeArchivedState } from '../documents/archive-document';
import { assertPaidPlan } from '../plan/plan-limits';

/** Archives or restores `documentIds` in one transaction, and returns the ids of those that changed. */
export function setDocumentsArchived(
  services: DatabaseServices,
  documentIds: readonly string[],
  isArchived: boolean,
): string[] {
  return writeRecords(services, (writer) => {
    assertPaidPlan(services.database, 'selection');
    const changedIds = documentIds.filter((documentId) => {
      const document = findLiveRecord(services.database, 'Document', documentId);
      return document !== null && (document.archivedAt !== null) !== isArchived;
    });
    for (const documentId of changedIds) writeArchivedState(services, writer, documentId, isArchived);
    return changedIds;
  });
}
