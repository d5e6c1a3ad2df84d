import { getSettings } from '../../database/queries/settings';
import { createEventEmitter, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { CloudError, type CloudStore } from '../../services/sync/cloud-store';
import { getRetryDelayMs } from '../../sync/cloud/get-retry-delay';
import type { SyncContext, SyncProgress } from '../../sync/cloud/sync-context';
import { attemptSync } from './attempt-sync';

/** Runs the cloud operations of one device, one at a time. */
export interface SyncRunner {
  /** Resolves after a run that starts after this call. Never rejects. */
  requestRun(): Promise<void>;
  /** Runs `operation` once no other operation is running. */
  enqueueOperation(operation: (context: SyncContext) => Promise<void>): Promise<void>;
  /** Returns null between operations. */
  getProgress(): SyncProgress | null;
  subscribeToProgress(listener: () => void): Unsubscribe;
  /** Calls `listener` after each run with the delay until its retry, or with null when it needs none. */
  subscribeToRetryDelay(listener: (delayMs: number | null) => void): Unsubscribe;
}

function createSyncRunner(services: Services, cloudStore: CloudStore): SyncRunner {
  const progressChanges = createEventEmitter();
  const retryDelays = createEventEmitter<number | null>();
  let progress: SyncProgress | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let failureCount = 0;
  let throttledUntil = 0;

  function reportProgress(value: SyncProgress | null): void {
    progress = value;
    progressChanges.emit();
  }

  function enqueueOperation(operation: (context: SyncContext) => Promise<void>): Promise<void> {
    const isCancelled = () => !getSettings(services.database).syncEnabled;
    const result = lastOperation
      .then(() => operation({ ...services, cloudStore, isCancelled, reportProgress }))
      .finally(() => reportProgress(null));
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Returns the delay until the retry, or null when none is needed. */
  async function runUnlessThrottled(context: SyncContext): Promise<number | null> {
    const remainingMs = throttledUntil - services.clock.getNow().timestamp;
    if (remainingMs > 0) return remainingMs;
    try {
      await attemptSync(context);
      failureCount = 0;
      return null;
    } catch (error) {
      services.logger.logError('sync', error);
      const serverDelayMs = error instanceof CloudError ? error.retryAfterMs : 0;
      throttledUntil = serverDelayMs > 0 ? services.clock.getNow().timestamp + serverDelayMs : 0;
      failureCount += 1;
      return getRetryDelayMs(failureCount, serverDelayMs);
    }
  }

  return {
    requestRun() {
      queuedRun ??= enqueueOperation(async (context) => {
        queuedRun = null;
        retryDelays.emit(await runUnlessThrottled(context));
      });
      return queuedRun;
    },
    enqueueOperation,
    getProgress: () => progress,
    subscribeToProgress: progressChanges.subscribe,
    subscribeToRetryDelay: retryDelays.subscribe,
  };
}

const runnerByServices = new WeakMap<Services, SyncRunner>();

/** Returns the one runner that the screens and the background handlers of `services` share. */
export function getSyncRunner(services: Services): SyncRunner {
  if (!services.cloudStore) throw new Error('getSyncRunner requires services.cloudStore, got null');
  const runner = runnerByServices.get(services) ?? createSyncRunner(services, services.cloudStore);
  runnerByServices.set(services, runner);
  return runner;
}
