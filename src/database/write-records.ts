/**
 * The only write path for documents, pages, fields and tasks. Within one transaction it sets `updatedAt`,
 * adds the outbox entries and refreshes the document index; after the commit it emits one change event.
 */
import { eq } from 'drizzle-orm';

import { createTombstone, getDocumentId, type RecordByType, type RecordType } from '../domain/records';
import type { Timestamp } from '../domain/time';
import type { Database, DatabaseServices } from './database';
import { listDocumentTasks, listFields, listPages } from './queries/document-contents';
import { findLiveRecord, findRecord, getRecordTable } from './queries/records';
import { addOutboxEntry, removeOutboxEntry } from './queries/sync-outbox';
import { refreshDocumentIndex } from './refresh-document-index';
import { runTransaction } from './run-transaction';

type AnyRecord = RecordByType[RecordType];

export interface RecordWriter {
  /** Inserts or replaces `record` as a local edit, and returns it with its new `updatedAt`. */
  saveRecord<Type extends RecordType>(type: Type, record: RecordByType[Type]): RecordByType[Type];
  /**
   * Like `saveRecord`, for a version that any device may generate at any time. Its `updatedAt` counts seconds, so
   * it loses to every edit of the record, while two provisional versions keep their order.
   */
  saveProvisionalRecord<Type extends RecordType>(type: Type, record: RecordByType[Type]): RecordByType[Type];
  /** Replaces the record with a tombstone, as a local edit. A document's children are deleted with it. */
  deleteRecord(type: RecordType, id: string): void;
  /** Stores `record` exactly as given and adds no outbox entry. For a version written by another device. */
  applyRecord<Type extends RecordType>(type: Type, record: RecordByType[Type]): void;
  /** Removes the row and its outbox entry, leaving no tombstone. Only for a record that was never synced. */
  purgeRecord(type: RecordType, id: string): void;
}

/** The rows that a transaction changed, as the derived data needs them. */
interface ChangeLog {
  rowCount: number;
  documentIds: Set<string>;
  releasedFileNames: string[];
}

function getFileName(record: AnyRecord | null): string | null {
  return record && !record.deleted && 'fileName' in record ? record.fileName : null;
}

function createRecordWriter(database: Database, timestamp: Timestamp, changeLog: ChangeLog): RecordWriter {
  function logChange(type: RecordType, previous: AnyRecord | null, current: AnyRecord | null): void {
    changeLog.rowCount += 1;
    const record = current ?? previous;
    // The document index holds nothing from tasks.
    const documentId = record && type !== 'Task' ? getDocumentId(record) : null;
    if (documentId !== null) changeLog.documentIds.add(documentId);
    const previousFileName = getFileName(previous);
    if (previousFileName !== null && previousFileName !== getFileName(current)) {
      changeLog.releasedFileNames.push(previousFileName);
    }
  }

  function upsertRow(type: RecordType, previous: AnyRecord | null, current: AnyRecord): void {
    const table = getRecordTable(type);
    if (previous) database.update(table).set(current).where(eq(table.id, current.id)).run();
    else database.insert(table).values(current).run();
    logChange(type, previous, current);
  }

  function saveVersion<Type extends RecordType>(
    type: Type,
    record: RecordByType[Type],
    minUpdatedAt: number,
  ): RecordByType[Type] {
    const previous = findRecord(database, type, record.id);
    // An edit made on a slow clock must still be later than the version that it replaces.
    const savedRecord = { ...record, updatedAt: Math.max(minUpdatedAt, (previous?.updatedAt ?? 0) + 1) };
    upsertRow(type, previous, savedRecord);
    addOutboxEntry(database, type, record.id);
    return savedRecord;
  }

  const writer: RecordWriter = {
    saveRecord: (type, record) => saveVersion(type, record, timestamp),

    saveProvisionalRecord: (type, record) => saveVersion(type, record, Math.floor(timestamp / 1000)),

    deleteRecord(type, id) {
      if (type === 'Document') {
        for (const page of listPages(database, id)) writer.deleteRecord('PageImage', page.id);
        for (const field of listFields(database, id)) writer.deleteRecord('ExtractedField', field.id);
        for (const task of listDocumentTasks(database, id)) writer.deleteRecord('Task', task.id);
      }
      const record = findLiveRecord(database, type, id);
      if (record) writer.saveRecord(type, createTombstone(type, record));
    },

    applyRecord(type, record) {
      upsertRow(type, findRecord(database, type, record.id), record);
    },

    purgeRecord(type, id) {
      const table = getRecordTable(type);
      logChange(type, findRecord(database, type, id), null);
      database.delete(table).where(eq(table.id, id)).run();
      removeOutboxEntry(database, type, id);
    },
  };
  return writer;
}

/** Rejects an asynchronous callback at compile time: the transaction would commit at its first `await`. */
type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/** Runs `write` in one transaction and returns its result. Calls must not be nested. */
export function writeRecords<Result>(
  { database, clock, changes }: DatabaseServices,
  write: (writer: RecordWriter) => Synchronous<Result>,
): Result {
  const changeLog: ChangeLog = { rowCount: 0, documentIds: new Set(), releasedFileNames: [] };
  const result = runTransaction(database, () => {
    const writeResult = write(createRecordWriter(database, clock.getNow().timestamp, changeLog));
    for (const documentId of changeLog.documentIds) refreshDocumentIndex(database, documentId);
    return writeResult;
  });
  if (changeLog.rowCount > 0)
    changes.emit({ subject: 'records', releasedFileNames: changeLog.releasedFileNames });
  return result;
}
