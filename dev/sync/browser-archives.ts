import { unzipSync, zipSync } from 'fflate';

import { BackupError } from '../../src/domain/backup-error';
import type { EncryptedArchives } from '../../src/services/sync/encrypted-archives';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';

type Bytes = Uint8Array<ArrayBuffer>;

const SALT_BYTE_COUNT = 16;

async function runCipher(
  operation: 'encrypt' | 'decrypt',
  passphrase: string,
  salt: Bytes,
  input: Bytes,
): Promise<Bytes> {
  const { subtle } = crypto;
  const secret = await subtle.importKey('raw', new TextEncoder().encode(passphrase), 'PBKDF2', false, [
    'deriveKey',
  ]);
  const derivation = { name: 'PBKDF2', hash: 'SHA-512', iterations: 256_000, salt };
  const key = await subtle.deriveKey(derivation, secret, { name: 'AES-GCM', length: 256 }, false, [
    operation,
  ]);
  return new Uint8Array(await subtle[operation]({ name: 'AES-GCM', iv: salt }, key, input));
}

/** An encrypted ZIP stands in for SQLCipher, which the browser lacks. A phone cannot open the preview's backups. */
export function createBrowserArchives(fileSystem: InMemoryFileSystem): EncryptedArchives {
  return {
    async createArchive(uri, passphrase) {
      const entries: Record<string, Bytes> = {};
      return {
        async addEntry(name, bytes) {
          entries[name] = bytes;
        },
        async close() {
          const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT));
          const zipBytes = new Uint8Array(zipSync(entries, { level: 0 }));
          fileSystem.appendBytes(uri, salt);
          fileSystem.appendBytes(uri, await runCipher('encrypt', passphrase, salt, zipBytes));
        },
      };
    },

    async openArchive(uri, passphrase) {
      const bytes = fileSystem.readFile(uri);
      const salt = bytes.slice(0, SALT_BYTE_COUNT);
      const entries = await runCipher('decrypt', passphrase, salt, bytes.slice(SALT_BYTE_COUNT)).then(
        unzipSync,
        () => {
          throw new BackupError('wrong_passphrase');
        },
      );
      return {
        listEntries: async () =>
          Object.entries(entries).map(([name, { length }]) => ({ name, byteCount: length })),
        readEntry: async (name) => new Uint8Array(entries[name] ?? []),
        close: async () => undefined,
      };
    },
  };
}
