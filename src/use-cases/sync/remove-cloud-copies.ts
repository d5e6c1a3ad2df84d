import { getSettings } from '../../database/queries/settings';
import type { Services } from '../../services/services';
import { isCloudError } from '../../services/sync/cloud-store';
import { downloadImages } from '../../sync/cloud/download-images';
import { pullChanges } from '../../sync/cloud/pull-changes';
import { resetZoneState } from '../../sync/cloud/reset-zone-state';
import type { SyncContext } from '../../sync/cloud/sync-context';
import { verifyAccount } from '../../sync/cloud/verify-account';
import { getSyncRunner } from './sync-runner';

async function downloadZone(context: SyncContext): Promise<void> {
  try {
    await pullChanges(context);
    const errors = await downloadImages(context);
    if (errors.length > 0) throw errors[0];
  } catch (error) {
    if (!isCloudError(error, 'zone_missing')) throw error;
  }
}

/**
 * Downloads what only the cloud has, then deletes the zone. It writes no tombstone, so other devices keep their
 * libraries. Rejects, and deletes nothing, when the download fails or sync is on.
 */
export function removeCloudCopies(services: Services): Promise<void> {
  return getSyncRunner(services).enqueueOperation(async (runnerContext) => {
    const context = { ...runnerContext, isCancelled: () => getSettings(services.database).syncEnabled };
    await verifyAccount(context);
    await downloadZone(context);
    const accountId = await verifyAccount(context);
    await context.cloudStore.deleteZone();
    resetZoneState(services, accountId);
  });
}
