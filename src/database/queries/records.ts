import { eq } from 'drizzle-orm';

import type { RecordByType, RecordType } from '../../domain/records';
import type { Database } from '../database';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { pageImages } from '../schema/page-images';
import { tasks } from '../schema/tasks';

const RECORD_TABLES = {
  Document: documents,
  PageImage: pageImages,
  ExtractedField: extractedFields,
  Task: tasks,
} satisfies { [Type in RecordType]: { $inferSelect: RecordByType[Type] } };

export function getRecordTable(type: RecordType): (typeof RECORD_TABLES)[RecordType] {
  return RECORD_TABLES[type];
}

/** Returns the row `id`, which may be a tombstone. */
export function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordByType[Type] | null {
  const table = getRecordTable(type);
  const row = database.select().from(table).where(eq(table.id, id)).get();
  // `RECORD_TABLES` is checked against `RecordByType`, but drizzle cannot infer a row type from a generic table.
  return (row ?? null) as RecordByType[Type] | null;
}

/** Returns the record `id`, or null when it is unknown or deleted. */
export function findLiveRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordByType[Type] | null {
  const record = findRecord(database, type, id);
  return record?.deleted ? null : record;
}
