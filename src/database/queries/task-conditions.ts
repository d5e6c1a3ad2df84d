/** The rules of `domain/task-state.ts` as SQL. */
import { type SQL, sql } from 'drizzle-orm';

import { DUE_SOON_DAY_COUNT, type TaskFilter } from '../../domain/task-state';
import { addDays, MS_PER_DAY, MS_PER_MINUTE, type Timestamp, type ZonedTime } from '../../domain/time';
import { documents } from '../schema/documents';
import { tasks } from '../schema/tasks';

const { dueAt, dueDate } = tasks;

/** The tasks of an archived document are not open. */
export const IS_OPEN_TASK = sql`${tasks.deleted} = 0 and ${tasks.completedAt} is null
  and (${tasks.documentId} is null or ${tasks.documentId} not in
    (select ${documents.id} from ${documents} where ${documents.archivedAt} is not null))`;

export const IS_COMPLETED_TASK = sql`${tasks.deleted} = 0 and ${tasks.completedAt} is not null`;

/** Returns the condition that each filter adds to `IS_OPEN_TASK` at `now`. */
export function createDeadlineConditions(now: ZonedTime): Record<Exclude<TaskFilter, 'completed'>, SQL> {
  return {
    open: sql`true`,
    late: sql`(${dueDate} < ${now.date} or ${dueAt} < ${now.timestamp})`,
    due_soon: sql`(${dueDate} between ${now.date} and ${addDays(now.date, DUE_SOON_DAY_COUNT)}
      or ${dueAt} between ${now.timestamp} and ${now.timestamp + DUE_SOON_DAY_COUNT * MS_PER_DAY})`,
    upcoming: sql`(${dueDate} >= ${now.date} or ${dueAt} >= ${now.timestamp})`,
    undated: sql`(${dueDate} is null and ${dueAt} is null)`,
  };
}

/**
 * Returns the last instant before a task is late. An all-day task takes the UTC offset of `now`, so its value is
 * off by the size of any daylight saving change in between.
 */
export function estimateDeadline(now: ZonedTime): SQL<Timestamp | null> {
  const localMinutes = Date.parse(now.date) / MS_PER_MINUTE + now.hour * 60 + now.minute;
  const utcOffsetMs = (localMinutes - Math.floor(now.timestamp / MS_PER_MINUTE)) * MS_PER_MINUTE;
  return sql`coalesce(${dueAt}, unixepoch(${dueDate}) * 1000 + ${MS_PER_DAY - 1 - utcOffsetMs})`;
}
