import { getSyncState, updateSyncState } from '../../database/queries/sync-state';
import { SYNC_FAILURES } from '../../domain/sync-state';
import { CloudError } from '../../services/sync/cloud-store';
import { runSync } from '../../sync/cloud/run-sync';
import { SyncCancelledError, type SyncContext, SyncPausedError } from '../../sync/cloud/sync-context';

const NO_FAILURE = { failure: null, failingSince: null };

/** Runs sync once and stores the outcome for Settings. Rejects only with a failure that a retry may resolve. */
export async function attemptSync(context: SyncContext): Promise<void> {
  const { clock, database } = context;
  try {
    await runSync(context);
    updateSyncState(context, { ...NO_FAILURE, pauseReason: null, lastSyncedAt: clock.getNow().timestamp });
  } catch (error) {
    if (error instanceof SyncCancelledError) return;
    if (error instanceof SyncPausedError) {
      updateSyncState(context, { ...NO_FAILURE, pauseReason: error.reason });
      return;
    }
    const code = error instanceof CloudError ? error.code : null;
    updateSyncState(context, {
      failure: SYNC_FAILURES.find((failure) => failure === code) ?? 'unknown',
      failingSince: getSyncState(database).failingSince ?? clock.getNow().timestamp,
      pauseReason: null,
    });
    throw error;
  }
}
