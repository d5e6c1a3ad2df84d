import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SYNC_FAILURES, SYNC_PAUSE_REASONS } from '../../domain/sync-state';
import { defineBooleanColumn } from './columns';

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  accountId: text('account_id'),
  hasZone: defineBooleanColumn('has_zone'),
  changeToken: text('change_token'),
  pauseReason: text('pause_reason', { enum: SYNC_PAUSE_REASONS }),
  lastSyncedAt: integer('last_synced_at'),
  failure: text('failure', { enum: SYNC_FAILURES }),
  failingSince: integer('failing_since'),
  hasNewerRecords: defineBooleanColumn('has_newer_records'),
});
