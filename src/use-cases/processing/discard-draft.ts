import type { DatabaseServices } from '../../database/database';
import { listPages } from '../../database/queries/document-contents';
import { findDraft } from '../../database/queries/drafts';
import { writeRecords } from '../../database/write-records';

/** Removes a draft and its pages, leaving no tombstone. Does nothing to a saved document. */
export function discardDraft(services: DatabaseServices, documentId: string): void {
  writeRecords(services, (writer) => {
    if (!findDraft(services.database, documentId)) return;
    for (const page of listPages(services.database, documentId)) writer.purgeRecord('PageImage', page.id);
    writer.purgeRecord('Document', documentId);
  });
}
