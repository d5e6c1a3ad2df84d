import type { DatabaseServices } from '../../database/database';
import { writeRecords } from '../../database/write-records';
import { getDocumentState } from './document-state';
import { writeUserChange } from './write-user-change';

/** Clears the review reasons that concern no single row. Flagged rows stay flagged. */
export function confirmDocument(services: DatabaseServices, documentId: string): void {
  writeRecords(services, (writer) => {
    const previous = getDocumentState(services.database, documentId);
    const document = { ...previous.document, reviewReasons: [] };
    writeUserChange(services, writer, previous, { ...previous, document });
  });
}
