import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { type RecordWriter, writeRecords } from '../../database/write-records';
import type { Task } from '../../domain/task';
import { buildNextOccurrence } from '../../domain/task-occurrences';

export interface TaskCompletion {
  task: Task;
  /** The occurrence that this completion created. */
  nextOccurrence: Task | null;
}

/** Completes `task` in the transaction of `writer`. The free limit does not apply to its next occurrence. */
export function writeCompletion(
  { database, clock }: DatabaseServices,
  writer: RecordWriter,
  task: Task,
): TaskCompletion {
  const { timestamp, timeZone } = clock.getNow();
  const nextOccurrence = buildNextOccurrence(task, timeZone);
  return {
    task: writer.saveRecord('Task', { ...task, completedAt: timestamp }),
    nextOccurrence:
      nextOccurrence && !findLiveRecord(database, 'Task', nextOccurrence.id)
        ? writer.saveProvisionalRecord('Task', { ...nextOccurrence, createdAt: timestamp })
        : null,
  };
}

/** Completes the task `taskId`. Returns null when it is deleted or already completed. */
export function completeTask(services: DatabaseServices, taskId: string): TaskCompletion | null {
  return writeRecords(services, (writer) => {
    const task = findLiveRecord(services.database, 'Task', taskId);
    return task?.completedAt === null ? writeCompletion(services, writer, task) : null;
  });
}
