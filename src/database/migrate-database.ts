import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { configureDatabase } from './configure-database';
import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  configureDatabase(database);
}
