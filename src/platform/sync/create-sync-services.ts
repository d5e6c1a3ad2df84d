import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { backupExclusionModule } from '../../../modules/backup-exclusion';
import { cloudStoreModule } from '../../../modules/cloud-store';
import type { SyncServices } from '../../services/sync/sync-services';
import { createCloudKitStore } from './cloudkit-store';
import { createSqlcipherArchives } from './sqlcipher-archives';

async function setExcluded(isExcluded: boolean): Promise<void> {
  if (!backupExclusionModule) return;
  // The app group holds the widget's copy of the tasks.
  const groupDirectories = Object.values(Paths.appleSharedContainers).map(
    (container) => new Directory(container, 'Library'),
  );
  for (const directory of [Paths.document, ...groupDirectories]) {
    if (directory.exists) await backupExclusionModule.setExcluded(directory.uri, isExcluded);
  }
}

export function createPlatformSyncServices(): SyncServices {
  return {
    cloudStore: cloudStoreModule && createCloudKitStore(cloudStoreModule),
    systemBackup: { setExcluded },
    encryptedArchives: createSqlcipherArchives(async (uri) => ({
      path: decodeURIComponent(new URL(uri).pathname),
      byteCount: new File(uri).size,
      connection: await openDatabaseAsync(':memory:', { useNewConnection: true }),
    })),
  };
}
