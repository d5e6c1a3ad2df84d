import { and, type SQL, sql } from 'drizzle-orm';

import type { ZonedTime } from '../../domain/time';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { tasks } from '../schema/tasks';
import { DEADLINE_CONDITIONS, getTimeParameters, IS_OPEN_TASK } from './task-conditions';

/** One entry a task, in no particular order. */
interface UpcomingDeadlines {
  /** Of the all-day tasks, in days since 1970-01-01. */
  dueEpochDays: number[];
  /** Of the timed tasks. */
  dueEpochSeconds: number[];
}

/** Aggregates in SQLite, because thousands of result rows cost far more than one JSON value. */
function collectIntegers(value: SQL): SQL<number[]> {
  return sql`json_group_array(${value}) filter (where ${value} is not null)`.mapWith(
    (json: string) => JSON.parse(json) as number[],
  );
}

const getDeadlineStatement = cacheStatement((database) =>
  database
    .select({
      dueEpochDays: collectIntegers(sql`unixepoch(${tasks.dueDate}) / 86400`),
      dueEpochSeconds: collectIntegers(sql`${tasks.dueAt} / 1000`),
    })
    .from(tasks)
    .where(and(IS_OPEN_TASK, DEADLINE_CONDITIONS.upcoming))
    .prepare(),
);

export function listUpcomingDeadlines(database: Database, now: ZonedTime): UpcomingDeadlines {
  return (
    getDeadlineStatement(database).get(getTimeParameters(now)) ?? { dueEpochDays: [], dueEpochSeconds: [] }
  );
}
