import { count, desc } from 'drizzle-orm';

import { getPersonKey } from '../../domain/person';
import type { Database } from '../database';
import { documents } from '../schema/documents';

/** Returns the most frequent spelling of each person's name, ordered by that spelling's document count. */
export function listPersonNames(database: Database): string[] {
  const spellings = database
    .select({ personName: documents.personName })
    .from(documents)
    .groupBy(documents.personName)
    .orderBy(desc(count()), documents.personName)
    .all();
  const nameByKey = new Map<string, string>();
  for (const { personName } of spellings) {
    if (personName && !nameByKey.has(getPersonKey(personName)))
      nameByKey.set(getPersonKey(personName), personName);
  }
  return [...nameByKey.values()];
}
