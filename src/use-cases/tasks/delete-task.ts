import type { Database, DatabaseServices } from '../../database/database';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { findLiveRecord } from '../../database/queries/records';
import { writeRecords } from '../../database/write-records';
import type { Task } from '../../domain/task';
import { assertCanAddTask } from '../plan/plan-limits';

export interface TaskDeletion {
  task: Task;
  /** The number of tasks that the task's document had before the deletion. */
  documentTaskCount: number;
}

function countDocumentTasks(database: Database, { documentId }: Task): number {
  return documentId === null ? 0 : listDocumentTasks(database, documentId).length;
}

/** Deletes the task `taskId`. Returns null when it is already deleted. */
export function deleteTask(services: DatabaseServices, taskId: string): TaskDeletion | null {
  return writeRecords(services, (writer) => {
    const task = findLiveRecord(services.database, 'Task', taskId);
    if (!task) return null;
    const documentTaskCount = countDocumentTasks(services.database, task);
    writer.deleteRecord('Task', taskId);
    return { task, documentTaskCount };
  });
}

/**
 * Restores the deleted task, unless its document has been deleted too. The free limit applies when another task
 * was added in its place, so a document that was already above the limit can always get its task back.
 */
export function undoDeletion(services: DatabaseServices, { task, documentTaskCount }: TaskDeletion): void {
  const { database } = services;
  writeRecords(services, (writer) => {
    const isDocumentDeleted =
      task.documentId !== null && !findLiveRecord(database, 'Document', task.documentId);
    if (isDocumentDeleted || findLiveRecord(database, 'Task', task.id)) return;
    if (countDocumentTasks(database, task) >= documentTaskCount) assertCanAddTask(database, task.documentId);
    writer.saveRecord('Task', task);
  });
}
