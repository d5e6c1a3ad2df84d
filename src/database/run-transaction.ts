import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Replaces drizzle's `transaction`, which on a full disk throws the error of its rollback and loses the cause. */
export function runTransaction<Result>(database: Database, write: () => Result): Result {
  database.run(sql`begin`);
  try {
    const result = write();
    database.run(sql`commit`);
    return result;
  } catch (error) {
    try {
      database.run(sql`rollback`);
    } catch {
      // SQLite has already rolled back, as it does after a full disk or an I/O error.
    }
    throw error;
  }
}
