import type { DatabaseServices } from '../../database/database';
import type { SyncPauseReason } from '../../domain/sync-state';
import type { Services } from '../../services/services';
import type { CloudStore } from '../../services/sync/cloud-store';

export type SyncProgress =
  { phase: 'fetch' } | { phase: 'upload' | 'download'; completedCount: number; totalCount: number };

export interface SyncContext extends DatabaseServices, Pick<Services, 'imageStore' | 'temporaryFiles'> {
  cloudStore: CloudStore;
  /** Checked before each request. */
  isCancelled(): boolean;
  reportProgress(progress: SyncProgress): void;
}

export class SyncCancelledError extends Error {
  override readonly name = 'SyncCancelledError';
}

/** Nothing may be uploaded until the user agrees. */
export class SyncPausedError extends Error {
  override readonly name = 'SyncPausedError';
  readonly reason: SyncPauseReason;

  constructor(reason: SyncPauseReason) {
    super(`Sync is paused with reason ${reason}`);
    this.reason = reason;
  }
}

export function assertNotCancelled(context: SyncContext): void {
  if (context.isCancelled()) throw new SyncCancelledError('Sync was cancelled before its next request');
}
