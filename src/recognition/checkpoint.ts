/** The longest time for which recognition keeps the JavaScript thread between two checkpoints that yield. */
const YIELD_INTERVAL_MS = 40;

/** Lets the interface render and handle touches, and rejects once recognition is cancelled. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let lastYieldTime = Date.now();
  return async () => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) throw new Error('Recognition was aborted');
  };
}
