import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Applies the connection's settings. Call it after migrating: a table rebuild drops rows that others reference. */
export function configureDatabase(database: Database): void {
  database.run(sql`pragma foreign_keys = on`);
  // Up to 32 MiB, which holds the search keys of 5,000 documents. The default of 2 MiB rereads them on each keystroke.
  database.run(sql`pragma cache_size = -32768`);
}
