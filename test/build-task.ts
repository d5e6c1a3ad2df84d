import { EMPTY_TASK } from '../src/domain/records';
import type { RepeatRule, Task } from '../src/domain/task';
import { type TaskInput, toTaskInput } from '../src/domain/task-input';
import type { IsoDate } from '../src/domain/time';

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

/** Monthly in the Gregorian calendar by default. */
export function buildRepeatRule(anchorDate: IsoDate, values: Partial<RepeatRule> = {}): RepeatRule {
  return { seriesId: 'series', intervalMonths: 1, calendar: 'gregorian', anchorDate, ...values };
}
