import { count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Task } from '../../domain/task';
import type { TaskFilter } from '../../domain/task-state';
import type { ZonedTime } from '../../domain/time';
import type { Trilingual } from '../../domain/trilingual';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { documentIndex } from '../schema/document-index';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { tasks } from '../schema/tasks';
import {
  DEADLINE_CONDITIONS,
  ESTIMATED_DEADLINE,
  getTimeParameters,
  IS_COMPLETED_TASK,
  IS_OPEN_TASK,
} from './task-conditions';

/** What a row, a widget or a notification shows of a task. */
export interface TaskListItem extends Pick<
  Task,
  'id' | 'documentId' | 'title' | 'dueAt' | 'dueDate' | 'completedAt'
> {
  isRepeating: boolean;
  /** True while the deadline follows a field that is flagged for review. */
  isDateUnconfirmed: boolean;
  documentTitle: Trilingual | null;
  personName: string | null;
  /** The amount to pay, for the suggested task of a bill. Null while that amount is flagged for review. */
  amountMinor: number | null;
  currency: string | null;
}

export type TaskCounts = Record<TaskFilter, number>;

const IS_BILL_TO_PAY = sql`${documentIndex.documentId} = ${tasks.documentId}
  and ${tasks.suggested} and ${documents.category} = 'bill'`;

const IS_DATE_UNCONFIRMED = sql`not ${tasks.deadlineEdited} and exists (
  select 1 from ${extractedFields}
  where ${extractedFields.id} = ${tasks.sourceFieldId} and ${extractedFields.reviewReasons} != '[]')`;

function selectItems(database: Database) {
  return database
    .select({
      id: tasks.id,
      documentId: tasks.documentId,
      title: tasks.title,
      dueAt: tasks.dueAt,
      dueDate: tasks.dueDate,
      completedAt: tasks.completedAt,
      isRepeating: sql`${tasks.repeatRule} is not null`.mapWith(Boolean),
      isDateUnconfirmed: IS_DATE_UNCONFIRMED.mapWith(Boolean),
      documentTitle: documents.title,
      personName: documents.personName,
      amountMinor: documentIndex.amountMinor,
      currency: documentIndex.currency,
    })
    .from(tasks)
    .leftJoin(documents, eq(documents.id, tasks.documentId))
    .leftJoin(documentIndex, IS_BILL_TO_PAY);
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

const getCountStatement = cacheStatement((database) =>
  database
    .select({
      open: count(),
      late: countWhere(DEADLINE_CONDITIONS.late),
      due_soon: countWhere(DEADLINE_CONDITIONS.due_soon),
      upcoming: countWhere(DEADLINE_CONDITIONS.upcoming),
      undated: countWhere(DEADLINE_CONDITIONS.undated),
      completed: sql<number>`(select count(*) from ${tasks} where ${IS_COMPLETED_TASK})`,
    })
    .from(tasks)
    .where(IS_OPEN_TASK)
    .prepare(),
);

export function countTasks(database: Database, now: ZonedTime): TaskCounts {
  const counts = getCountStatement(database).get(getTimeParameters(now));
  if (!counts) throw new Error('An aggregate query must return one row');
  return counts;
}

function cacheListStatement(condition: SQL, order: (SQL | SQLiteColumn)[]) {
  return cacheStatement((database) => {
    // The ids come from the index alone, so the joins run only for the returned rows.
    const ids = database
      .select({ id: tasks.id })
      .from(tasks)
      .where(condition)
      .orderBy(...order)
      .limit(sql.placeholder('limit'));
    return selectItems(database)
      .where(inArray(tasks.id, ids))
      .orderBy(...order)
      .prepare();
  });
}

function cacheOpenListStatement(condition: SQL) {
  // `condition` comes first, because it is cheaper than the archive lookup.
  return cacheListStatement(sql`${condition} and ${IS_OPEN_TASK}`, [
    sql`${ESTIMATED_DEADLINE} nulls last`,
    tasks.createdAt,
    tasks.id,
  ]);
}

const LIST_STATEMENTS = {
  open: cacheOpenListStatement(DEADLINE_CONDITIONS.open),
  late: cacheOpenListStatement(DEADLINE_CONDITIONS.late),
  due_soon: cacheOpenListStatement(DEADLINE_CONDITIONS.due_soon),
  upcoming: cacheOpenListStatement(DEADLINE_CONDITIONS.upcoming),
  undated: cacheOpenListStatement(DEADLINE_CONDITIONS.undated),
  completed: cacheListStatement(IS_COMPLETED_TASK, [desc(tasks.completedAt), tasks.id]),
};

/** Returns the first `limit` tasks of `filter`: by deadline with the undated last, or the latest completed first. */
export function listTasks(
  database: Database,
  filter: TaskFilter,
  now: ZonedTime,
  limit: number,
): TaskListItem[] {
  return LIST_STATEMENTS[filter](database).all({ ...getTimeParameters(now), limit });
}

/** Returns the open task with the earliest deadline that has not passed. */
export function findNextTask(database: Database, now: ZonedTime): TaskListItem | null {
  return listTasks(database, 'upcoming', now, 1)[0] ?? null;
}

const getItemsStatement = cacheStatement((database) =>
  selectItems(database)
    .where(sql`${tasks.id} in (select value from json_each(${sql.placeholder('idsJson')}))`)
    .prepare(),
);

export function getTaskItemsById(database: Database, taskIds: string[]): Map<string, TaskListItem> {
  const items = getItemsStatement(database).all({ idsJson: JSON.stringify(taskIds) });
  return new Map(items.map((item) => [item.id, item]));
}
