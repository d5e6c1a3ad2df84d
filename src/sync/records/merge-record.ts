import type { Database } from '../../database/database';
import { listDocumentTasks, listFields, listPages } from '../../database/queries/document-contents';
import { findRecord } from '../../database/queries/records';
import { addOutboxEntry } from '../../database/queries/sync-outbox';
import type { RecordWriter } from '../../database/write-records';
import { createTombstone, getDocumentId, type RecordByType, type RecordType } from '../../domain/records';
import { compareVersions } from './compare-versions';

export type MergeResult =
  /** The incoming version is now stored. */
  | 'applied'
  /** The incoming version was already stored. */
  | 'identical'
  /** The stored version wins, or is the tombstone that the incoming version became. */
  | 'superseded'
  /** The incoming version wins, but its document is not on this device. */
  | 'missing_document';

/**
 * Stores and queues a tombstone for the child of a deleted document. It keeps the child's `updatedAt`, so it
 * loses to a later edit on another device that links the task to a different document.
 */
function deleteChild<Type extends RecordType>(
  database: Database,
  writer: RecordWriter,
  type: Type,
  child: RecordByType[Type],
): void {
  writer.applyRecord(type, createTombstone(type, child));
  addOutboxEntry(database, type, child.id);
}

function deleteChildren(database: Database, writer: RecordWriter, documentId: string): void {
  for (const page of listPages(database, documentId)) deleteChild(database, writer, 'PageImage', page);
  for (const field of listFields(database, documentId))
    deleteChild(database, writer, 'ExtractedField', field);
  for (const task of listDocumentTasks(database, documentId)) deleteChild(database, writer, 'Task', task);
}

/** Merges a version from the cloud or from a backup, in the transaction of `writer`. */
export function mergeRecord<Type extends RecordType>(
  database: Database,
  writer: RecordWriter,
  type: Type,
  incoming: RecordByType[Type],
): MergeResult {
  const stored = findRecord(database, type, incoming.id);
  const order = stored ? compareVersions(type, incoming, stored) : 1;
  if (order === 0) return 'identical';
  if (order < 0) return 'superseded';

  const parentId = type === 'Document' ? null : getDocumentId(incoming);
  if (parentId !== null) {
    const parent = findRecord(database, 'Document', parentId);
    if (!parent) return 'missing_document';
    if (parent.deleted && !incoming.deleted) {
      deleteChild(database, writer, type, incoming);
      return 'superseded';
    }
  }

  writer.applyRecord(type, incoming);
  if (type === 'Document' && incoming.deleted) deleteChildren(database, writer, incoming.id);
  return 'applied';
}
