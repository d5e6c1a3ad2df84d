import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import { createFakeTextSharing } from './fake-text-sharing';

export function createFakePaidServices(_options: { fileSystem: InMemoryFileSystem }) {
  return { textSharing: createFakeTextSharing() };
}
