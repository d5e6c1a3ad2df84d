/** The rules of `domain/task-state.ts` as SQL. */
import { type SQL, sql } from 'drizzle-orm';

import { DUE_SOON_DAY_COUNT, type TaskFilter } from '../../domain/task-state';
import { addDays, MS_PER_DAY, MS_PER_MINUTE, type ZonedTime } from '../../domain/time';
import { documents } from '../schema/documents';
import { tasks } from '../schema/tasks';

const { dueAt, dueDate } = tasks;

/** The tasks of an archived document are not open. */
export const IS_OPEN_TASK = sql`${tasks.deleted} = 0 and ${tasks.completedAt} is null
  and (${tasks.documentId} is null or ${tasks.documentId} not in
    (select ${documents.id} from ${documents} where ${documents.archivedAt} is not null))`;

export const IS_COMPLETED_TASK = sql`${tasks.deleted} = 0 and ${tasks.completedAt} is not null`;

/** Returns the values of the placeholders in `DEADLINE_CONDITIONS` and `ESTIMATED_DEADLINE`. */
export function getTimeParameters({ date, hour, minute, timestamp }: ZonedTime) {
  const localMinutes = Date.parse(date) / MS_PER_MINUTE + hour * 60 + minute;
  return {
    today: date,
    now: timestamp,
    dueSoonEndDate: addDays(date, DUE_SOON_DAY_COUNT),
    dueSoonEndTime: timestamp + DUE_SOON_DAY_COUNT * MS_PER_DAY,
    utcOffsetMs: (localMinutes - Math.floor(timestamp / MS_PER_MINUTE)) * MS_PER_MINUTE,
  };
}

function createPlaceholder(name: keyof ReturnType<typeof getTimeParameters>) {
  return sql.placeholder(name);
}

const today = createPlaceholder('today');
const now = createPlaceholder('now');

/** The condition that each filter adds to `IS_OPEN_TASK`. */
export const DEADLINE_CONDITIONS: Record<Exclude<TaskFilter, 'completed'>, SQL> = {
  open: sql`true`,
  late: sql`(${dueDate} < ${today} or ${dueAt} < ${now})`,
  due_soon: sql`(${dueDate} between ${today} and ${createPlaceholder('dueSoonEndDate')}
    or ${dueAt} between ${now} and ${createPlaceholder('dueSoonEndTime')})`,
  upcoming: sql`(${dueDate} >= ${today} or ${dueAt} >= ${now})`,
  undated: sql`(${dueDate} is null and ${dueAt} is null)`,
};

/**
 * The last instant before a task is late. An all-day task takes the current UTC offset, so its value is off by the
 * size of any daylight saving change in between.
 */
export const ESTIMATED_DEADLINE = sql`coalesce(${dueAt},
  unixepoch(${dueDate}) * 1000 + ${MS_PER_DAY - 1} - ${createPlaceholder('utcOffsetMs')})`;
