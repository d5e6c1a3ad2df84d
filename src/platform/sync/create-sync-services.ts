import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { backupExclusionModule } from '../../../modules/backup-exclusion';
import { cloudStoreModule } from '../../../modules/cloud-store';
import type { SyncServices } from '../../services/sync/sync-services';
import { createCloudKitStore } from './cloudkit-store';
import { createSqlcipherArchives } from './sqlcipher-archives';

export function createPlatformSyncServices(): SyncServices {
  return {
    cloudStore: cloudStoreModule && createCloudKitStore(cloudStoreModule),
    systemBackup: {
      setExcluded: async (isExcluded) => backupExclusionModule?.setExcluded(Paths.document.uri, isExcluded),
    },
    encryptedArchives: createSqlcipherArchives(async (uri) => ({
      path: decodeURIComponent(new URL(uri).pathname),
      byteCount: new File(uri).size,
      connection: await openDatabaseAsync(':memory:', { useNewConnection: true }),
    })),
  };
}
