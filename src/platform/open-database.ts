import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../database/database';
import { migrateDatabase } from '../database/migrate-database';
import { createStatementPool } from './create-statement-pool';

/** Opens `SQLite/library.db` in the app's document directory and migrates it. */
export async function openDatabase(): Promise<Database> {
  const connection = openDatabaseSync('library.db');
  // secure_delete overwrites the content of deleted records, which would otherwise remain in free pages.
  connection.execSync('pragma journal_mode = wal; pragma secure_delete = on');
  // drizzle's driver calls no other method of the connection or of a statement.
  const database = drizzle(createStatementPool(connection) as unknown as SQLiteDatabase);
  await migrateDatabase(database);
  return database;
}
