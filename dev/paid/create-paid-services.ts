import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import type { Clock } from '../../src/domain/time';

export function createDevPaidServices(_options: { clock: Clock; fileSystem: InMemoryFileSystem }) {
  return {};
}
