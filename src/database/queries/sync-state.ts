import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/sync-state';
import { cacheStatement } from '../cache-statement';
import type { Database, DatabaseServices } from '../database';
import { syncState } from '../schema/sync-state';

const prepareSelect = cacheStatement((database) => database.select().from(syncState).prepare());

export function getSyncState(database: Database): SyncState {
  return prepareSelect(database).get() ?? INITIAL_SYNC_STATE;
}

/** Emits no change event, so it can be part of a transaction. */
export function writeSyncState(database: Database, patch: Partial<SyncState>): void {
  if (prepareSelect(database).get()) database.update(syncState).set(patch).run();
  else
    database
      .insert(syncState)
      .values({ ...INITIAL_SYNC_STATE, ...patch })
      .run();
}

export function updateSyncState({ database, changes }: DatabaseServices, patch: Partial<SyncState>): void {
  writeSyncState(database, patch);
  changes.emit({ subject: 'device_state' });
}
