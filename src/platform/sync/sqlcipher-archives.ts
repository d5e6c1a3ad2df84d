/** An archive is a SQLCipher 4 database with default settings that holds the `sqlar` table of an SQLite Archive. */
import { BackupError, type BackupErrorCode } from '../../domain/backup-error';
import type { ArchiveEntry, EncryptedArchives } from '../../services/sync/encrypted-archives';

type SqlParameter = string | number | Uint8Array<ArrayBuffer>;

/** The part of expo-sqlite's connection that an archive needs. */
export interface SqlConnection {
  getAllAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** A connection to an empty in-memory database, and the file to attach to it. */
export interface ArchiveFile {
  connection: SqlConnection;
  path: string;
  byteCount: number;
}

const PAGE_BYTE_COUNT = 4096;
const REGULAR_FILE_MODE = 0o100600;

/** Uses ATTACH, because it takes the passphrase as a bound parameter and `PRAGMA key` does not. */
async function attachFile({ connection, path }: ArchiveFile, passphrase: string): Promise<void> {
  // Plain SQLite accepts the key and ignores it, which would write the backup unencrypted.
  const versions = await connection.getAllAsync('pragma cipher_version', []);
  if (versions.length === 0) throw new Error('expo-sqlite must be built with useSQLCipher: true');
  await connection.getAllAsync('attach database ? as archive key ?', [path, passphrase]);
}

/** An encrypted file has no signature, so only its size can tell a wrong passphrase from a different file. */
function classifyOpenError(error: unknown, byteCount: number): BackupErrorCode | null {
  const message = String(error);
  if (message.includes('file is not a database')) {
    return byteCount % PAGE_BYTE_COUNT === 0 ? 'wrong_passphrase' : 'not_a_backup';
  }
  if (message.includes('no such table')) return 'not_a_backup';
  return message.includes('malformed') ? 'damaged' : null;
}

async function readRows<Row>(
  connection: SqlConnection,
  source: string,
  parameters: SqlParameter[],
): Promise<Row[]> {
  try {
    return await connection.getAllAsync<Row>(source, parameters);
  } catch (cause) {
    throw new BackupError('damaged', { cause });
  }
}

export function createSqlcipherArchives(openFile: (uri: string) => Promise<ArchiveFile>): EncryptedArchives {
  return {
    async createArchive(uri, passphrase) {
      const file = await openFile(uri);
      const { connection } = file;
      try {
        await attachFile(file, passphrase);
        // The caller deletes an incomplete archive, so it needs no journal.
        await connection.getAllAsync('pragma archive.journal_mode = off', []);
        await connection.getAllAsync('pragma archive.synchronous = off', []);
        await connection.getAllAsync(
          'create table archive.sqlar (name text primary key, mode int, mtime int, sz int, data blob)',
          [],
        );
      } catch (error) {
        await connection.closeAsync();
        throw error;
      }
      return {
        async addEntry(name, bytes) {
          await connection.getAllAsync('insert into archive.sqlar values (?, ?, unixepoch(), ?, ?)', [
            name,
            REGULAR_FILE_MODE,
            bytes.length,
            bytes,
          ]);
        },
        close: () => connection.closeAsync(),
      };
    },

    async openArchive(uri, passphrase) {
      const file = await openFile(uri);
      const { connection, byteCount } = file;
      try {
        await attachFile(file, passphrase);
        await connection.getAllAsync('select 1 from archive.sqlar limit 0', []);
        if (byteCount % PAGE_BYTE_COUNT !== 0) throw new BackupError('damaged');
      } catch (error) {
        await connection.closeAsync();
        const code = classifyOpenError(error, byteCount);
        throw code ? new BackupError(code, { cause: error }) : error;
      }
      return {
        listEntries: () =>
          readRows<ArchiveEntry>(
            connection,
            'select name, octet_length(data) as byteCount from archive.sqlar',
            [],
          ),
        async readEntry(name) {
          const [row] = await readRows<{ data: Uint8Array<ArrayBuffer> }>(
            connection,
            "select data from archive.sqlar where name = ? and typeof(data) = 'blob' and sz = length(data)",
            [name],
          );
          if (!row) throw new BackupError('damaged');
          return row.data;
        },
        close: () => connection.closeAsync(),
      };
    },
  };
}
