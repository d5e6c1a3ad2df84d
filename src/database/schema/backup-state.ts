import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const backupState = sqliteTable('backup_state', {
  id: integer('id').primaryKey(),
  lastBackupAt: integer('last_backup_at').notNull(),
});
