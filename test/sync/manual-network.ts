import { setImmediate as flushPromises } from 'node:timers/promises';

import { CloudError } from '../../src/services/sync/cloud-store';

/**
 * Holds each request of `cloudStore` twice, before the server handles it and before its response arrives, so that
 * a test can do anything between those steps.
 */
export function connectManualNetwork(cloudStore) {
  let releaseStep = null;
  const waitForStep = () => new Promise((resolve) => (releaseStep = resolve));

  const network = {
    isOffline: false,
    /** Performs the pending step. `outcome` is `deliver`, `drop` or `repeat`. Returns false when none is pending. */
    async advanceStep(outcome = 'deliver') {
      await flushPromises();
      const release = releaseStep;
      releaseStep = null;
      release?.(network.isOffline ? 'drop' : outcome);
      await flushPromises();
      return release !== null;
    },
  };

  cloudStore.transport = async (send) => {
    const requestOutcome = await waitForStep();
    if (requestOutcome === 'drop') throw new CloudError('offline');
    if (requestOutcome === 'repeat') send();
    const response = send();
    if ((await waitForStep()) === 'drop') throw new CloudError('offline');
    return response;
  };
  return network;
}
