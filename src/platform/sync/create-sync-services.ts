import type { SyncServices } from '../../services/sync/sync-services';

export function createPlatformSyncServices(): SyncServices {
  return { cloudStore: null };
}
