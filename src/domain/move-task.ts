import type { Task } from './task';
import { type IsoDate, toTimestamp, toZonedTime, type ZonedTime } from './time';

/** Returns `task` moved to `date` at `timestamp`. A timed task keeps its time of day in `timeZone`. */
export function moveTask(
  task: Task,
  date: IsoDate | null,
  { timestamp, timeZone }: Pick<ZonedTime, 'timestamp' | 'timeZone'>,
): Task {
  const dueAt =
    date === null || task.dueAt === null
      ? null
      : toTimestamp(date, toZonedTime(task.dueAt, timeZone), timeZone);
  return {
    ...task,
    dueAt,
    dueDate: dueAt === null ? date : null,
    repeatRule: task.repeatRule && date !== null ? { ...task.repeatRule, anchorDate: date } : null,
    snoozedUntil: null,
    scheduleUpdatedAt: timestamp,
  };
}
