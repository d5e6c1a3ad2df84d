import { count, eq } from 'drizzle-orm';

import type { Database } from '../database';
import { documents } from '../schema/documents';

/** Counts the documents that are not deleted, including drafts and archived documents. */
export function countDocuments(database: Database): number {
  return (
    database.select({ rowCount: count() }).from(documents).where(eq(documents.deleted, false)).get()
      ?.rowCount ?? 0
  );
}
