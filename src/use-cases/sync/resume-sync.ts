import type { Services } from '../../services/services';
import { resetZoneState } from '../../sync/cloud/reset-zone-state';
import { getSyncRunner } from './sync-runner';

/** Ends a pause with the user's consent to upload the library to the signed-in account, and starts the upload. */
export async function resumeSync(services: Services): Promise<void> {
  const runner = getSyncRunner(services);
  await runner.enqueueOperation(async ({ cloudStore }) =>
    resetZoneState(services, await cloudStore.getAccountId()),
  );
  void runner.requestRun();
}
