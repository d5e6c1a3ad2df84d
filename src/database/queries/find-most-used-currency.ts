import { count, desc, isNotNull } from 'drizzle-orm';

import type { Database } from '../database';
import { documentIndex } from '../schema/document-index';

export function findMostUsedCurrency(database: Database): string | null {
  const { currency } = documentIndex;
  const row = database
    .select({ currency })
    .from(documentIndex)
    .where(isNotNull(currency))
    .groupBy(currency)
    .orderBy(desc(count()), currency)
    .get();
  return row?.currency ?? null;
}
