import { getSettings } from '../../database/queries/settings';
import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { getSyncRunner } from './sync-runner';

/** Edits in quick succession share one run. */
const CHANGE_DEBOUNCE_MS = 1_000;

/** Returns a function that restarts the timer of `callback`, or stops it when `delayMs` is null. */
function createTimer(callback: () => unknown): (delayMs: number | null) => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return (delayMs) => {
    clearTimeout(timeoutId);
    if (delayMs !== null) timeoutId = setTimeout(callback, delayMs);
  };
}

/** Syncs at launch, after each change, on entering and leaving the foreground, on a cloud notice, and to retry. */
export function startSync(services: Services): Unsubscribe {
  const { changes, cloudStore, database, lifecycle, logger, systemBackup } = services;
  if (!cloudStore) return () => undefined;

  // Repeated at each launch, because file operations can reset the attribute.
  systemBackup
    .setExcluded(!getSettings(database).syncEnabled)
    .catch((error: unknown) => logger.logError('setExcluded', error));

  const runner = getSyncRunner(services);
  const setChangeTimer = createTimer(runner.requestRun);
  const setRetryTimer = createTimer(runner.requestRun);
  void runner.requestRun();

  return combineSubscriptions(
    changes.subscribe(({ subject }) => {
      if (subject === 'records') setChangeTimer(CHANGE_DEBOUNCE_MS);
    }),
    lifecycle.subscribe((state) => {
      if (state !== 'inactive') void runner.requestRun();
    }),
    cloudStore.subscribe(runner.requestRun),
    runner.subscribeToRetryDelay(setRetryTimer),
    () => setChangeTimer(null),
    () => setRetryTimer(null),
  );
}
