import type { SystemBackup } from '../../src/services/sync/sync-services';

export function createFakeSystemBackup(): SystemBackup & { isExcluded: boolean } {
  const systemBackup = {
    isExcluded: false,
    async setExcluded(isExcluded: boolean) {
      systemBackup.isExcluded = isExcluded;
    },
  };
  return systemBackup;
}
