import { EMPTY_TASK } from '../src/domain/records';
import type { Task } from '../src/domain/task';
import { type TaskInput, toTaskInput } from '../src/domain/task-input';

/** Returns a task that is not stored. Its schedule was set long ago. */
export function buildTask(values: Partial<Task> = {}): Task {
  return { ...EMPTY_TASK, id: 'task', ...values };
}

export function buildTaskInput(values: Partial<TaskInput> = {}): TaskInput {
  return {
    ...toTaskInput(buildTask(), { language: 'en', calendar: 'gregorian' }, 'UTC'),
    title: 'Pay rent',
    ...values,
  };
}
