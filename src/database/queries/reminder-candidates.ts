import { and, asc, sql } from 'drizzle-orm';

import type { TaskSchedule } from '../../domain/task';
import { addDays, MS_PER_DAY, MS_PER_MINUTE, type Timestamp, type ZonedTime } from '../../domain/time';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { tasks } from '../schema/tasks';
import { ESTIMATED_DEADLINE, getTimeParameters, IS_OPEN_TASK } from './task-conditions';

/** From 09:00 to the end of the day, plus the largest daylight saving change. */
const ALL_DAY_MARGIN_MIN = (15 + 2) * 60;

interface ReminderCandidate {
  task: TaskSchedule;
  /** No pending or future reminder of `task` or of its later occurrences is earlier than this. */
  lowerBound: Timestamp;
}

const SCHEDULE_COLUMNS = {
  id: tasks.id,
  dueAt: tasks.dueAt,
  dueDate: tasks.dueDate,
  remindOffsetMin: tasks.remindOffsetMin,
  earlyReminderOffsetsMin: tasks.earlyReminderOffsetsMin,
  scheduleUpdatedAt: tasks.scheduleUpdatedAt,
  snoozedUntil: tasks.snoozedUntil,
  repeatRule: tasks.repeatRule,
};

const getCandidateStatement = cacheStatement((database) => {
  const windowStart = sql.placeholder('windowStart');
  const isSnoozed = sql`${tasks.snoozedUntil} > ${windowStart}`;
  const canRemind = sql`(${tasks.dueDate} >= ${sql.placeholder('windowStartDate')}
    or ${tasks.dueAt} > ${windowStart} or ${tasks.repeatRule} is not null or ${isSnoozed})`;
  const earlyOffsets = tasks.earlyReminderOffsetsMin;
  // An offset that has passed no longer counts, unless a later occurrence uses it again.
  const isOffsetRelevant = sql`${tasks.repeatRule} is not null
    or ${ESTIMATED_DEADLINE} - value * ${MS_PER_MINUTE} > ${windowStart}`;
  const maxOffsetMin = sql`max(${tasks.remindOffsetMin},
    iif(${earlyOffsets} = '[]', 0,
      (select coalesce(max(value), 0) from json_each(${earlyOffsets}) where ${isOffsetRelevant})))`;
  const lowerBound = sql<Timestamp>`iif(${isSnoozed}, 0,
    ${ESTIMATED_DEADLINE} - (${maxOffsetMin} + ${ALL_DAY_MARGIN_MIN}) * ${MS_PER_MINUTE})`.as('lower_bound');
  return database
    .select({ task: SCHEDULE_COLUMNS, lowerBound })
    .from(tasks)
    .where(and(canRemind, IS_OPEN_TASK))
    .orderBy(asc(lowerBound))
    .limit(sql.placeholder('limit'))
    .prepare();
});

/** Returns, by `lowerBound`, the first `limit` open tasks that can have a reminder from one day before `now` on. */
export function listReminderCandidates(
  database: Database,
  now: ZonedTime,
  limit: number,
): ReminderCandidate[] {
  return getCandidateStatement(database).all({
    ...getTimeParameters(now),
    windowStart: now.timestamp - MS_PER_DAY,
    windowStartDate: addDays(now.date, -1),
    limit,
  });
}
