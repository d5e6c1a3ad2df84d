import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RECORD_TYPES } from '../../domain/records';

/** The records that changed on this device and are not yet uploaded. */
export const syncOutbox = sqliteTable(
  'sync_outbox',
  {
    recordType: text('record_type', { enum: RECORD_TYPES }).notNull(),
    recordId: text('record_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.recordId] })],
);
