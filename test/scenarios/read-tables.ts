import { sql } from 'drizzle-orm';

import type { TestServices } from '../create-test-services';

/** Returns the raw rows of every table in the database, so that a new table needs no change here. */
export function readTables({ database }: TestServices): Record<string, unknown>[] {
  return database
    .all<{ name: string }>(sql`select name from sqlite_master where type = 'table'`)
    .flatMap(({ name }) => database.all<Record<string, unknown>>(sql`select * from ${sql.identifier(name)}`));
}
