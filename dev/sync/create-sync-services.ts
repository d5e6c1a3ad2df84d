import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { createBrowserArchives } from './browser-archives';
import { createFakeSystemBackup } from './fake-system-backup';
import { createInMemoryCloudStore } from './in-memory-cloud-store';

export function createDevSyncServices({ fileSystem }: { fileSystem: InMemoryFileSystem }) {
  return {
    cloudStore: createInMemoryCloudStore(fileSystem),
    systemBackup: createFakeSystemBackup(),
    encryptedArchives: createBrowserArchives(fileSystem),
  };
}
