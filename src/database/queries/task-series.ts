import { and, desc, sql } from 'drizzle-orm';

import type { Task } from '../../domain/task';
import type { Database } from '../database';
import { tasks } from '../schema/tasks';
import { IS_OPEN_TASK } from './task-conditions';

/** Returns the latest open occurrence of the series `seriesId`, which the later occurrences follow. */
export function findOpenOccurrence(database: Database, seriesId: string): Task | null {
  const occurrence = database
    .select()
    .from(tasks)
    .where(and(IS_OPEN_TASK, sql`json_extract(${tasks.repeatRule}, '$.seriesId') = ${seriesId}`))
    .orderBy(desc(tasks.dueDate), desc(tasks.dueAt))
    .get();
  return occurrence ?? null;
}
