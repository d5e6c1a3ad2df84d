import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { Clock } from '../../../src/domain/time';

export function createFakeSyncServices(_options: { clock: Clock; fileSystem: InMemoryFileSystem }) {
  return { cloudStore: null };
}
