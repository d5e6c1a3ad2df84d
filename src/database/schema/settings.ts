import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGES } from '../../domain/language';
import { CALENDARS } from '../../domain/time';
import { defineBooleanColumn } from './columns';

/** At most one row. Settings belong to the device and do not sync. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  language: text('language', { enum: ['system', ...LANGUAGES] }).notNull(),
  secondaryReading: text('secondary_reading', { enum: ['ar', 'fa'] }).notNull(),
  calendar: text('calendar', { enum: CALENDARS }),
  syncEnabled: defineBooleanColumn('sync_enabled'),
  aiEnabled: defineBooleanColumn('ai_enabled'),
  appLockEnabled: defineBooleanColumn('app_lock_enabled'),
});
