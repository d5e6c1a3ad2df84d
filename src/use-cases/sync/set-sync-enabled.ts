import { updateSettings } from '../../database/queries/settings';
import { writeSyncState } from '../../database/queries/sync-state';
import type { Services } from '../../services/services';
import { syncNow } from './sync-now';

/** Turning sync off stops a running sync before its next request, and keeps the outbox for when it is on again. */
export async function setSyncEnabled(services: Services, syncEnabled: boolean): Promise<void> {
  // The time with sync off does not count towards the week of failure.
  writeSyncState(services.database, { failure: null, failingSince: null });
  updateSettings(services, { syncEnabled });
  if (syncEnabled) void syncNow(services);
  await services.systemBackup.setExcluded(!syncEnabled);
}
