import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The interactions that must happen only once on this device. They do not sync. */
export const reminderInteractions = sqliteTable('reminder_interactions', {
  key: text('key').primaryKey(),
});
