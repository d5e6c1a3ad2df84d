import type { InMemoryFileSystem } from '../files/in-memory-file-system';

export function createDevPaidServices(_options: { fileSystem: InMemoryFileSystem }) {
  const copyText = (text: string) => navigator.clipboard.writeText(text);
  return { textSharing: { copyText, shareText: copyText } };
}
