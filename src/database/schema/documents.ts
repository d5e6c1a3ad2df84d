import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  ANALYSIS_ENGINES,
  CATEGORIES,
  DOCUMENT_SOURCES,
  DOCUMENT_STATUSES,
  type DocumentReviewReason,
} from '../../domain/document';
import type { Trilingual } from '../../domain/trilingual';
import { defineBooleanColumn, defineJsonColumn, recordColumns } from './columns';

export const documents = sqliteTable(
  'documents',
  {
    ...recordColumns,
    title: defineJsonColumn<Trilingual>('title').notNull(),
    category: text('category', { enum: CATEGORIES }).notNull(),
    subtype: text('subtype'),
    summary: defineJsonColumn<Trilingual>('summary').notNull(),
    status: text('status', { enum: DOCUMENT_STATUSES }).notNull(),
    sensitive: defineBooleanColumn('sensitive'),
    source: text('source', { enum: DOCUMENT_SOURCES }).notNull(),
    analysisEngine: text('analysis_engine', { enum: ANALYSIS_ENGINES }).notNull(),
    personName: text('person_name'),
    personNameEdited: defineBooleanColumn('person_name_edited'),
    categoryEdited: defineBooleanColumn('category_edited'),
    archivedAt: integer('archived_at'),
    reviewReasons: defineJsonColumn<DocumentReviewReason[]>('review_reasons').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('documents_status').on(table.deleted, table.status),
    index('documents_archived')
      .on(table.id)
      .where(sql`${table.archivedAt} is not null`),
  ],
);
