import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecognizedLine } from '../../domain/recognized-line';
import { defineJsonColumn, recordColumns } from './columns';
import { documents } from './documents';

export const pageImages = sqliteTable(
  'page_images',
  {
    ...recordColumns,
    documentId: text('document_id')
      .notNull()
      .references(() => documents.id),
    order: integer('sort_order').notNull(),
    fileName: text('file_name').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    rawText: text('raw_text').notNull(),
    lines: defineJsonColumn<RecognizedLine[]>('lines').notNull(),
  },
  (table) => [
    index('page_images_document').on(table.documentId),
    index('page_images_file_name').on(table.fileName),
  ],
);
