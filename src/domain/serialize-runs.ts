/**
 * Returns a function that runs `operation` after any run in progress has ended. Calls made before a run starts
 * share that run, so a burst of calls causes at most two.
 */
export function serializeRuns(operation: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
