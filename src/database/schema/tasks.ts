import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RepeatRule } from '../../domain/task';
import type { Trilingual } from '../../domain/trilingual';
import { defineBooleanColumn, defineJsonColumn, recordColumns } from './columns';
import { documents } from './documents';

export const tasks = sqliteTable(
  'tasks',
  {
    ...recordColumns,
    documentId: text('document_id').references(() => documents.id),
    title: defineJsonColumn<Trilingual>('title').notNull(),
    note: text('note'),
    dueAt: integer('due_at'),
    dueDate: text('due_date'),
    deadlineEdited: defineBooleanColumn('deadline_edited'),
    remindOffsetMin: integer('remind_offset_min').notNull(),
    earlyReminderOffsetsMin: defineJsonColumn<number[]>('early_reminder_offsets_min').notNull(),
    scheduleUpdatedAt: integer('schedule_updated_at').notNull(),
    snoozedUntil: integer('snoozed_until'),
    repeatRule: defineJsonColumn<RepeatRule>('repeat_rule'),
    suggested: defineBooleanColumn('suggested'),
    sourceFieldId: text('source_field_id'),
    completedAt: integer('completed_at'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('tasks_document').on(table.documentId, table.deleted),
    // Covers the counts and the order of every list.
    index('tasks_state').on(
      table.deleted,
      table.completedAt,
      table.dueDate,
      table.dueAt,
      table.documentId,
      table.createdAt,
      table.id,
    ),
    check('tasks_one_deadline', sql`${table.dueAt} is null or ${table.dueDate} is null`),
  ],
);
