import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import type { Clock } from '../../src/domain/time';

export function createDevSyncServices(_options: { clock: Clock; fileSystem: InMemoryFileSystem }) {
  return { cloudStore: null };
}
