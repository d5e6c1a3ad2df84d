/**
 * Each record is merged on its own, so a document can end with records from different devices. The repairs here
 * restore the two rules that this can break: a sensitive document stays sensitive, and a suggested task has the
 * date of its source row.
 */
import type { Database, DatabaseServices } from '../../database/database';
import { listDocumentTasks, listFields } from '../../database/queries/document-contents';
import { findLiveRecord } from '../../database/queries/records';
import { addOutboxEntry } from '../../database/queries/sync-outbox';
import type { RecordWriter } from '../../database/write-records';
import type { ExtractedField } from '../../domain/extracted-field';
import { moveTask } from '../../domain/move-task';
import { getDocumentId, type RecordByType, type RecordType } from '../../domain/records';
import type { Task } from '../../domain/task';
import { getLocalDueDate } from '../../domain/task-state';
import { countDaysBetween, type IsoDate } from '../../domain/time';

/** A repair is only 1 ms later than the version that it repairs, so it loses to every later edit. */
function saveRepair<Type extends RecordType>(
  database: Database,
  writer: RecordWriter,
  type: Type,
  record: RecordByType[Type],
): void {
  writer.applyRecord(type, { ...record, updatedAt: record.updatedAt + 1 });
  addOutboxEntry(database, type, record.id);
}

/** A timed task is compared in UTC with a day's tolerance, so that devices in different time zones agree. */
function isDueOn(task: Task, date: IsoDate): boolean {
  const dueDate = getLocalDueDate(task, 'UTC');
  const toleranceDays = task.dueAt === null ? 0 : 1;
  return dueDate !== null && Math.abs(countDaysBetween(dueDate, date)) <= toleranceDays;
}

/** A task that was suggested without a date belongs to the due date that no other task follows. */
function findSourceField(task: Task, tasks: Task[], fields: ExtractedField[]): ExtractedField | undefined {
  if (task.sourceFieldId !== null) return fields.find(({ id }) => id === task.sourceFieldId);
  return fields.find(
    ({ id, key, qualifier }) =>
      key === 'due_date' && qualifier === null && !tasks.some(({ sourceFieldId }) => sourceFieldId === id),
  );
}

function repairTaskDates(
  { database, clock }: DatabaseServices,
  writer: RecordWriter,
  documentId: string,
): void {
  const tasks = listDocumentTasks(database, documentId);
  for (const task of tasks.filter(({ suggested, deadlineEdited }) => suggested && !deadlineEdited)) {
    const field = findSourceField(task, tasks, listFields(database, documentId));
    if (!field?.dateValue || isDueOn(task, field.dateValue)) continue;
    const movedTask = moveTask(task, field.dateValue, { ...clock.getNow(), timestamp: field.updatedAt });
    saveRepair(database, writer, 'Task', { ...movedTask, sourceFieldId: field.id });
  }
}

/** Runs `merge`, which merges `incomingRecords` in the transaction of `writer`, and repairs their documents. */
export function mergeAndRepair<Result>(
  services: DatabaseServices,
  writer: RecordWriter,
  incomingRecords: readonly RecordByType[RecordType][],
  merge: () => Result,
): Result {
  const { database } = services;
  const sensitiveDocuments = incomingRecords.filter(
    (record) =>
      'sensitive' in record &&
      (record.sensitive || findLiveRecord(database, 'Document', record.id)?.sensitive),
  );

  const result = merge();

  for (const { id } of sensitiveDocuments) {
    const document = findLiveRecord(database, 'Document', id);
    if (document?.sensitive === false)
      saveRepair(database, writer, 'Document', { ...document, sensitive: true });
  }
  for (const documentId of new Set(incomingRecords.flatMap((record) => getDocumentId(record) ?? []))) {
    repairTaskDates(services, writer, documentId);
  }
  return result;
}
