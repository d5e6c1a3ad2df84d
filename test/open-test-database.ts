import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';

import { configureDatabase } from '../src/database/configure-database';

const MIGRATION_DIRECTORY = path.join(__dirname, '../src/database/migrations');

/**
 * Opens an in-memory SQLite database, empty or from `fileBytes`, and applies the app's migrations. They are
 * read from disk, because the benchmarks run without Babel, which inlines them into the app.
 */
export async function openTestDatabase(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const connection = new Database(fileBytes);
  // sql.js otherwise journals and locks through its emulated file system.
  connection.run('pragma journal_mode = memory; pragma locking_mode = exclusive');
  const database = drizzle(connection);
  migrate(database, { migrationsFolder: MIGRATION_DIRECTORY });
  configureDatabase(database);
  return { database, connection };
}
