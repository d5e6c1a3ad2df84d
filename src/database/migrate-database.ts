import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled last, because a migration that rebuilds a table drops rows that others reference.
  database.run(sql`pragma foreign_keys = on`);
}
