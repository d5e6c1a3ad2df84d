import type { DatabaseServices } from '../../database/database';
import { clearServerRecords } from '../../database/queries/server-records';
import { addAllRecordsToOutbox } from '../../database/queries/sync-outbox';
import { writeSyncState } from '../../database/queries/sync-state';
import { runTransaction } from '../../database/run-transaction';
import { INITIAL_SYNC_STATE } from '../../domain/sync-state';

/** Discards what is known about the zone, so that the next run merges the whole library into `accountId`. */
export function resetZoneState({ database, changes }: DatabaseServices, accountId: string): void {
  runTransaction(database, () => {
    clearServerRecords(database);
    addAllRecordsToOutbox(database);
    writeSyncState(database, { ...INITIAL_SYNC_STATE, accountId });
  });
  changes.emit({ subject: 'device_state' });
}
