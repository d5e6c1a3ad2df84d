import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { type RecordWriter, writeRecords } from '../../database/write-records';

/** Archives or restores the document in the transaction of `writer`. Does nothing when it is already so. */
export function writeArchivedState(
  { database, clock }: DatabaseServices,
  writer: RecordWriter,
  documentId: string,
  isArchived: boolean,
): void {
  const document = findLiveRecord(database, 'Document', documentId);
  if (!document || isArchived === (document.archivedAt !== null)) return;
  writer.saveRecord('Document', { ...document, archivedAt: isArchived ? clock.getNow().timestamp : null });
}

export function setArchivedState(services: DatabaseServices, documentId: string, isArchived: boolean): void {
  writeRecords(services, (writer) => writeArchivedState(services, writer, documentId, isArchived));
}
