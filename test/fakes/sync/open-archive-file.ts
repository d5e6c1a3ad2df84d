import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { ArchiveFile, SqlConnection } from '../../../src/platform/sync/sqlcipher-archives';

/** Opens real SQLCipher on a copy on disk of the file at `uri`. Closing copies a new archive back. */
export async function openArchiveFile(fileSystem: InMemoryFileSystem, uri: string): Promise<ArchiveFile> {
  // Node loads the native addon once a process. Jest's `require` would initialize it for each test file.
  const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
  const { Database } = requireFromNode('@signalapp/sqlcipher') as typeof import('@signalapp/sqlcipher');

  const directory = mkdtempSync(path.join(tmpdir(), 'archive-'));
  const filePath = path.join(directory, 'archive');
  const initialBytes = fileSystem.readFile(uri);
  writeFileSync(filePath, initialBytes);

  const database = new Database(':memory:');
  database.pragma('cipher_log_level = none');
  const connection: SqlConnection = {
    async getAllAsync(source, parameters) {
      const statement = database.prepare(source);
      const rows = statement.all<never>(parameters);
      statement.close();
      return rows;
    },
    async closeAsync() {
      database.close();
      const addedBytes = readFileSync(filePath).subarray(initialBytes.length);
      rmSync(directory, { recursive: true });
      if (addedBytes.length > 0) fileSystem.appendBytes(uri, addedBytes);
    },
  };
  return { connection, path: filePath, byteCount: initialBytes.length };
}
