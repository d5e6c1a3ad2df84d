import type { Database } from '../../database/database';
import { findRecord } from '../../database/queries/records';
import { addOutboxEntry } from '../../database/queries/sync-outbox';
import { type RecordWriter, writeRecords } from '../../database/write-records';
import { RECORD_TYPES, type RecordType } from '../../domain/records';
import type { Services } from '../../services/services';
import type { ArchiveReader } from '../../services/sync/encrypted-archives';
import { getImageEntryName, type RecordBatch } from '../../sync/backup/backup-format';
import { mergeAndRepair } from '../../sync/records/merge-and-repair';
import { mergeRecord } from '../../sync/records/merge-record';
import { deleteUnreferencedImages } from '../images/delete-unreferenced-images';
import { reassignDeletedDocuments } from './reassign-deleted-documents';

function mergeBatch(database: Database, writer: RecordWriter, batch: RecordBatch): RecordType[] {
  const restoredTypes: RecordType[] = [];
  for (const type of RECORD_TYPES) {
    for (const record of batch[type]) {
      // A restore deletes nothing. Its tombstones only keep analysis from recreating what the user removed.
      if (record.deleted && findRecord(database, type, record.id)) continue;
      if (mergeRecord(database, writer, type, record) !== 'applied') continue;
      addOutboxEntry(database, type, record.id);
      if (!record.deleted) restoredTypes.push(type);
    }
  }
  return restoredTypes;
}

/**
 * Stores the images of `backupBatch`, then merges its records in one transaction. A failure leaves neither.
 * Returns the type of each record that it added or updated.
 */
export async function restoreBatch(
  services: Services,
  archive: ArchiveReader,
  backupBatch: RecordBatch,
): Promise<RecordType[]> {
  const { database, imageStore } = services;
  const { batch, originalFileNames } = reassignDeletedDocuments(database, backupBatch);
  const writtenFileNames: string[] = [];
  try {
    for (const page of batch.PageImage) {
      const isDeleted = page.deleted || findRecord(database, 'PageImage', page.id)?.deleted;
      if (isDeleted || imageStore.hasImage(page.fileName)) continue;
      const entryName = getImageEntryName(originalFileNames.get(page.id) ?? page.fileName);
      await imageStore.writeImage(page.fileName, await archive.readEntry(entryName));
      writtenFileNames.push(page.fileName);
    }
    return writeRecords(services, (writer) =>
      mergeAndRepair(services, writer, Object.values(batch).flat(), () =>
        mergeBatch(database, writer, batch),
      ),
    );
  } finally {
    deleteUnreferencedImages(services, writtenFileNames);
  }
}
