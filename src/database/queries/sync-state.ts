import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/sync-state';
import type { Database, DatabaseServices } from '../database';
import { syncState } from '../schema/sync-state';

export function getSyncState(database: Database): SyncState {
  return database.select().from(syncState).get() ?? INITIAL_SYNC_STATE;
}

/** Emits no change event, so it can be part of a transaction. */
export function writeSyncState(database: Database, patch: Partial<SyncState>): void {
  const row = { ...getSyncState(database), ...patch, id: 1 };
  database.insert(syncState).values(row).onConflictDoUpdate({ target: syncState.id, set: row }).run();
}

export function updateSyncState({ database, changes }: DatabaseServices, patch: Partial<SyncState>): void {
  writeSyncState(database, patch);
  changes.emit({ subject: 'device_state' });
}
