import { MS_PER_DAY, type Timestamp } from './time';

/** Sync stays paused for these reasons until the user agrees to upload. */
export const SYNC_PAUSE_REASONS = ['account_changed', 'zone_missing'] as const;
export type SyncPauseReason = (typeof SYNC_PAUSE_REASONS)[number];

/** Sync retries after these failures. */
export const SYNC_FAILURES = [
  'signed_out',
  'restricted',
  'quota_exceeded',
  'offline',
  'busy',
  'unknown',
] as const;
export type SyncFailure = (typeof SYNC_FAILURES)[number];

export interface SyncState {
  /** The cloud account that this device's library belongs to. Null before the first sync. */
  accountId: string | null;
  /** True once the zone exists in the account `accountId`. */
  hasZone: boolean;
  changeToken: string | null;
  pauseReason: SyncPauseReason | null;
  lastSyncedAt: Timestamp | null;
  /** The failure of the last run, or null when it succeeded. */
  failure: SyncFailure | null;
  /** The time of the first failure since the last success. */
  failingSince: Timestamp | null;
  /** True when the cloud holds records in a format version that this app cannot read. */
  hasNewerRecords: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  hasZone: false,
  changeToken: null,
  pauseReason: null,
  lastSyncedAt: null,
  failure: null,
  failingSince: null,
  hasNewerRecords: false,
};

const FAILURE_WARNING_DELAY_MS = 7 * MS_PER_DAY;

/** True when the device has never had a usable cloud account, so its user does not rely on sync. */
export function hasNeverSignedIn({ accountId, failure }: SyncState): boolean {
  return accountId === null && (failure === 'signed_out' || failure === 'restricted');
}

/** Returns the current failure once sync has failed for a week at `now`. */
export function getProlongedFailure(state: SyncState, now: Timestamp): SyncFailure | null {
  if (state.failingSince === null || hasNeverSignedIn(state)) return null;
  return now - state.failingSince >= FAILURE_WARNING_DELAY_MS ? state.failure : null;
}
