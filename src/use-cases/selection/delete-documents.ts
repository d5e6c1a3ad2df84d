import type { DatabaseServices } from '../../database/database';
import { writeRecords } from '../../database/write-records';
import { assertPaidPlan } from '../plan/plan-limits';

/** Deletes `documentIds` with their pages, fields and tasks in one transaction. */
export function deleteDocuments(services: DatabaseServices, documentIds: readonly string[]): void {
  writeRecords(services, (writer) => {
    assertPaidPlan(services.database, 'selection');
    for (const documentId of documentIds) writer.deleteRecord('Document', documentId);
  });
}
