import { findField } from '../../../analysis/document-facts';
import type { DatabaseServices } from '../../../database/database';
import { listDocumentTasks, listFields } from '../../../database/queries/document-contents';
import { writeRecords } from '../../../database/write-records';
import { writeArchivedState } from '../../documents/archive-document';
import { writeCompletion } from '../../tasks/complete-task';

/** Archives a document that a newer one replaces, and completes the task that came from its expiry date. */
export function archiveRenewedDocument(services: DatabaseServices, documentId: string): void {
  const { database } = services;
  writeRecords(services, (writer) => {
    const expiryField = findField(listFields(database, documentId), 'expiry_date');
    for (const task of listDocumentTasks(database, documentId)) {
      if (task.sourceFieldId === expiryField?.id && task.completedAt === null) {
        writeCompletion(services, writer, task);
      }
    }
    writeArchivedState(services, writer, documentId, true);
  });
}
