import type { DatabaseServices } from '../../database/database';
import { writeRecords } from '../../database/write-records';

/** Deletes the document with its pages, rows and tasks. The change event removes its files and reminders. */
export function deleteDocument(services: DatabaseServices, documentId: string): void {
  writeRecords(services, (writer) => writer.deleteRecord('Document', documentId));
}
