import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn } from './columns';

/** What this device knows about the server's version of each cloud record. */
export const serverRecords = sqliteTable(
  'server_records',
  {
    recordName: text('record_name').primaryKey(),
    systemFields: text('system_fields').notNull(),
    /** True when the server's record holds an image, so a save need not upload it again. */
    hasImage: defineBooleanColumn('has_image'),
    /** A fetched payload that could not be applied. While it is set, the record is not uploaded. */
    stagedPayload: text('staged_payload'),
    /** True from the expiry of the change token until the record is fetched again. */
    awaitsRefetch: defineBooleanColumn('awaits_refetch'),
  },
  (table) => [
    index('server_records_staged')
      .on(table.recordName)
      .where(sql`staged_payload is not null`),
    index('server_records_awaiting_refetch').on(table.awaitsRefetch),
  ],
);
