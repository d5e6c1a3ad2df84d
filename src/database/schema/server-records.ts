import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What this device knows about the server's version of each cloud record. */
export const serverRecords = sqliteTable(
  'server_records',
  {
    recordName: text('record_name').primaryKey(),
    systemFields: text('system_fields').notNull(),
    /** The `fileName` of the page whose image the server's record holds. */
    imageFileName: text('image_file_name'),
    /** A fetched payload that could not be applied. While it is set, the record is not uploaded. */
    stagedPayload: text('staged_payload'),
  },
  (table) => [
    index('server_records_staged')
      .on(table.recordName)
      .where(sql`staged_payload is not null`),
  ],
);
