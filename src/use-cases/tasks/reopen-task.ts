import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { type RecordWriter, writeRecords } from '../../database/write-records';
import { createTombstone } from '../../domain/records';
import { buildNextOccurrence } from '../../domain/task-occurrences';
import type { TaskCompletion } from './complete-task';

function writeReopening({ database, clock }: DatabaseServices, writer: RecordWriter, taskId: string): void {
  const task = findLiveRecord(database, 'Task', taskId);
  if (!task || task.completedAt === null) return;
  const nextOccurrence = buildNextOccurrence(task, clock.getNow().timeZone);
  // Only the latest open occurrence of a series carries its rule.
  const hasSuccessor =
    nextOccurrence !== null && findLiveRecord(database, 'Task', nextOccurrence.id) !== null;
  writer.saveRecord('Task', {
    ...task,
    completedAt: null,
    repeatRule: hasSuccessor ? null : task.repeatRule,
  });
}

/** Marks the task `taskId` as open. Its later occurrences stay. */
export function reopenTask(services: DatabaseServices, taskId: string): void {
  writeRecords(services, (writer) => writeReopening(services, writer, taskId));
}

/** Reopens the completed task, and deletes the occurrence that the completion created unless it has changed since. */
export function undoCompletion(services: DatabaseServices, { task, nextOccurrence }: TaskCompletion): void {
  writeRecords(services, (writer) => {
    const storedOccurrence = nextOccurrence && findLiveRecord(services.database, 'Task', nextOccurrence.id);
    if (storedOccurrence && storedOccurrence.updatedAt === nextOccurrence.updatedAt) {
      // Provisional, so that a later completion on another device still continues the series.
      writer.saveProvisionalRecord('Task', createTombstone('Task', storedOccurrence));
    }
    writeReopening(services, writer, task.id);
  });
}
