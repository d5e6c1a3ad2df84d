import { and, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Task } from '../../domain/task';
import type { TaskFilter } from '../../domain/task-state';
import type { ZonedTime } from '../../domain/time';
import type { Trilingual } from '../../domain/trilingual';
import type { Database } from '../database';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { tasks } from '../schema/tasks';
import {
  createDeadlineConditions,
  estimateDeadline,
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

const amountField = alias(extractedFields, 'amount_field');

const IS_AMOUNT_TO_PAY = sql`${tasks.suggested} and ${documents.category} = 'bill'
  and ${amountField.reviewReasons} = '[]' and ${amountField.id} = (
    select ${extractedFields.id} from ${extractedFields}
    where ${extractedFields.documentId} = ${tasks.documentId} and ${extractedFields.key} = 'amount'
    order by ${extractedFields.order} limit 1)`;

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
      amountMinor: amountField.amountMinor,
      currency: amountField.currency,
    })
    .from(tasks)
    .leftJoin(documents, eq(documents.id, tasks.documentId))
    .leftJoin(amountField, IS_AMOUNT_TO_PAY);
}

export function countTasks(database: Database, now: ZonedTime): TaskCounts {
  const conditions = createDeadlineConditions(now);
  const countWhere = (condition: SQL) => sql<number>`count(*) filter (where ${condition})`;
  const openCounts = database
    .select({
      open: count(),
      late: countWhere(conditions.late),
      due_soon: countWhere(conditions.due_soon),
      upcoming: countWhere(conditions.upcoming),
      undated: countWhere(conditions.undated),
    })
    .from(tasks)
    .where(IS_OPEN_TASK)
    .get();
  const completedCount = database.select({ completed: count() }).from(tasks).where(IS_COMPLETED_TASK).get();
  return {
    open: 0,
    late: 0,
    due_soon: 0,
    upcoming: 0,
    undated: 0,
    completed: 0,
    ...openCounts,
    ...completedCount,
  };
}

/** Returns the first `limit` tasks of `filter`: by deadline with the undated last, or the latest completed first. */
export function listTasks(
  database: Database,
  filter: TaskFilter,
  now: ZonedTime,
  limit: number,
): TaskListItem[] {
  const isCompleted = filter === 'completed';
  const condition = isCompleted
    ? IS_COMPLETED_TASK
    : and(IS_OPEN_TASK, createDeadlineConditions(now)[filter]);
  const order = isCompleted
    ? [desc(tasks.completedAt), tasks.id]
    : [sql`${estimateDeadline(now)} nulls last`, tasks.createdAt, tasks.id];
  // The ids come from the index alone, so the joins run only for the returned rows.
  const ids = database
    .select({ id: tasks.id })
    .from(tasks)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return selectItems(database)
    .where(inArray(tasks.id, ids))
    .orderBy(...order)
    .all();
}

/** Returns the open task with the earliest deadline that has not passed. */
export function findNextTask(database: Database, now: ZonedTime): TaskListItem | null {
  return listTasks(database, 'upcoming', now, 1)[0] ?? null;
}

export function getTaskItemsById(database: Database, taskIds: string[]): Map<string, TaskListItem> {
  const items = selectItems(database).where(inArray(tasks.id, taskIds)).all();
  return new Map(items.map((item) => [item.id, item]));
}
