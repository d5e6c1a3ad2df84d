import type { Services } from '../../services/services';
import { getSyncRunner } from './sync-runner';

/** Syncs once, unless sync is off or the platform has none. Never rejects: the outcome is in the sync state. */
export async function syncNow(services: Services): Promise<void> {
  if (services.cloudStore) await getSyncRunner(services).requestRun();
}
