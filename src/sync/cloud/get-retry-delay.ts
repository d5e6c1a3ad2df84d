const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 300_000;

/** Returns the delay after `failureCount` consecutive failures. It doubles each time, up to five minutes. */
export function getRetryDelayMs(failureCount: number, serverDelayMs: number): number {
  const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max(backoffMs, serverDelayMs);
}
