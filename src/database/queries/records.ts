import { eq, sql } from 'drizzle-orm';

import type { RecordByType, RecordType } from '../../domain/records';
import { cacheStatement } from '../cache-statement';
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

function cacheFindStatement(type: RecordType) {
  const table = getRecordTable(type);
  return cacheStatement((database) =>
    database
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare(),
  );
}

const PREPARE_FIND = {
  Document: cacheFindStatement('Document'),
  PageImage: cacheFindStatement('PageImage'),
  ExtractedField: cacheFindStatement('ExtractedField'),
  Task: cacheFindStatement('Task'),
};

/** Returns the row `id`, which may be a tombstone. */
export function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordByType[Type] | null {
  const row = PREPARE_FIND[type](database).get({ id });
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
