import { DOCUMENT_TYPES } from '../../analysis/document-types/document-types';
import type { Database } from '../../database/database';
import { findLiveRecord, findRecord } from '../../database/queries/records';
import { deriveId } from '../../domain/derive-id';
import { deriveFieldId, deriveSuggestedTaskId } from '../../domain/derive-record-ids';
import type { Task } from '../../domain/task';
import { buildNextOccurrence } from '../../domain/task-occurrences';
import type { RecordBatch } from '../../sync/backup/backup-format';

export interface ReassignedBatch {
  batch: RecordBatch;
  /** The `fileName` that each moved page has in the backup, by the page's new id. */
  originalFileNames: Map<string, string>;
}

/** Follows the chain of tombstones, because a restored copy can be deleted too. */
function resolveDocumentId(database: Database, documentId: string): string {
  const stored = findRecord(database, 'Document', documentId);
  return stored?.deleted ? resolveDocumentId(database, deriveId(stored.id, 'restored')) : documentId;
}

function moveSeries(task: Task, documentId: string): Task {
  const { repeatRule } = task;
  return {
    ...task,
    repeatRule: repeatRule && {
      ...repeatRule,
      seriesId: deriveId(documentId, 'restored', repeatRule.seriesId),
    },
  };
}

/**
 * Returns the function that gives each child its id under `documentId`. An id that analysis or a repeat rule
 * derived is derived again, so that neither creates the record a second time.
 */
function createIdMapper(batch: RecordBatch, oldId: string, documentId: string): (id: string) => string {
  const derivedIds = new Map<string, string>();
  for (const field of batch.ExtractedField)
    derivedIds.set(deriveFieldId(oldId, field), deriveFieldId(documentId, field));
  for (const { action } of DOCUMENT_TYPES.flatMap((type) => type.tasks)) {
    derivedIds.set(deriveSuggestedTaskId(oldId, action), deriveSuggestedTaskId(documentId, action));
  }
  for (const task of batch.Task) {
    const occurrence = buildNextOccurrence(task, 'UTC');
    const movedOccurrence = buildNextOccurrence(moveSeries(task, documentId), 'UTC');
    if (occurrence && movedOccurrence) derivedIds.set(occurrence.id, movedOccurrence.id);
  }
  return (id) => derivedIds.get(id) ?? deriveId(documentId, 'restored', id);
}

/** Moves the document `oldId` and its children to `documentId`. */
function moveDocument(
  database: Database,
  { batch, originalFileNames }: ReassignedBatch,
  oldId: string,
  documentId: string,
): ReassignedBatch {
  const mapId = createIdMapper(batch, oldId, documentId);
  const mapReference = (id: string | null) => (id === null ? null : mapId(id));

  function moveChildren<Child extends { id: string; documentId: string | null }>(
    children: Child[],
    getChanges: (child: Child) => Partial<Child>,
  ): Child[] {
    return children.map((child) =>
      child.documentId === oldId
        ? { ...child, ...getChanges(child), id: mapId(child.id), documentId }
        : child,
    );
  }

  // A task that outlived the document was linked to another one, so it needs no copy.
  const tasks = batch.Task.filter(
    (task) => task.documentId !== oldId || !findLiveRecord(database, 'Task', task.id),
  );
  const movedPages = batch.PageImage.filter((page) => page.documentId === oldId);
  return {
    batch: {
      Document: batch.Document.map((document) =>
        document.id === oldId ? { ...document, id: documentId } : document,
      ),
      PageImage: moveChildren(batch.PageImage, (page) => ({
        fileName: page.deleted ? '' : `${mapId(page.id)}.jpg`,
      })),
      ExtractedField: moveChildren(batch.ExtractedField, (field) => ({
        sourcePageId: mapReference(field.sourcePageId),
      })),
      Task: moveChildren(tasks, (task) => ({
        ...moveSeries(task, documentId),
        sourceFieldId: mapReference(task.sourceFieldId),
      })),
    },
    originalFileNames: new Map([
      ...originalFileNames,
      ...movedPages.map((page) => [mapId(page.id), page.fileName] as const),
    ]),
  };
}

/**
 * Gives each document of `batch` that was deleted since the backup a new id, and its children with it, so that no
 * tombstone deletes them again. The ids are the same for every restore on every device.
 */
export function reassignDeletedDocuments(database: Database, batch: RecordBatch): ReassignedBatch {
  let result: ReassignedBatch = { batch, originalFileNames: new Map() };
  for (const { id, deleted } of batch.Document) {
    const documentId = deleted ? id : resolveDocumentId(database, id);
    if (documentId !== id) result = moveDocument(database, result, id, documentId);
  }
  return result;
}
