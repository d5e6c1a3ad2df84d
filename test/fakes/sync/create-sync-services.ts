import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import { createFakeSystemBackup } from '../../../dev/sync/fake-system-backup';
import { createInMemoryCloudStore } from '../../../dev/sync/in-memory-cloud-store';
import { createSqlcipherArchives } from '../../../src/platform/sync/sqlcipher-archives';
import { openArchiveFile } from './open-archive-file';

export function createFakeSyncServices({ fileSystem }: { fileSystem: InMemoryFileSystem }) {
  return {
    cloudStore: createInMemoryCloudStore(fileSystem),
    systemBackup: createFakeSystemBackup(),
    encryptedArchives: createSqlcipherArchives((uri) => openArchiveFile(fileSystem, uri)),
  };
}
