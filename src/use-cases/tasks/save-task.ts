import { findLiveRecord } from '../../database/queries/records';
import { writeRecords } from '../../database/write-records';
import { EMPTY_TASK } from '../../domain/records';
import type { Task } from '../../domain/task';
import { applyTaskInput, type TaskInput, taskInputSchema } from '../../domain/task-input';
import type { Services } from '../../services/services';
import { assertCanAddTask } from '../plan/plan-limits';
import { getLocale } from '../settings/get-locale';

/**
 * Creates or updates the task `taskId`, so a repeated call cannot create two. If the task or its document was
 * deleted on another device during the edit, the input is still saved, without the link.
 */
export function saveTask(services: Services, taskId: string, input: TaskInput): Task {
  const { database, clock } = services;
  const validInput = taskInputSchema.parse(input);
  const now = clock.getNow();
  const { language } = getLocale(services);

  return writeRecords(services, (writer) => {
    const newTask = { ...EMPTY_TASK, id: taskId, createdAt: now.timestamp, scheduleUpdatedAt: now.timestamp };
    const task = findLiveRecord(database, 'Task', taskId) ?? newTask;
    const document =
      validInput.documentId === null ? null : findLiveRecord(database, 'Document', validInput.documentId);
    const documentId = document?.id ?? null;
    if (documentId !== task.documentId) assertCanAddTask(database, documentId);
    return writer.saveRecord('Task', applyTaskInput(task, { ...validInput, documentId }, language, now));
  });
}
