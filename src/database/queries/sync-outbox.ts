import { and, eq, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '../../domain/records';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { syncOutbox } from '../schema/sync-outbox';
import { getRecordTable } from './records';

const entry = { recordType: sql.placeholder('recordType'), recordId: sql.placeholder('recordId') };
const matchesType = eq(syncOutbox.recordType, entry.recordType);
const matchesEntry = and(matchesType, eq(syncOutbox.recordId, entry.recordId));

const prepareInsert = cacheStatement((database) =>
  database.insert(syncOutbox).values(entry).onConflictDoNothing().prepare(),
);
const prepareDelete = cacheStatement((database) => database.delete(syncOutbox).where(matchesEntry).prepare());
const prepareFind = cacheStatement((database) =>
  database.select().from(syncOutbox).where(matchesEntry).prepare(),
);
const prepareList = cacheStatement((database) =>
  database.select().from(syncOutbox).where(matchesType).prepare(),
);

export function addOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  prepareInsert(database).run({ recordType, recordId });
}

export function removeOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  prepareDelete(database).run({ recordType, recordId });
}

export function hasOutboxEntry(database: Database, recordType: RecordType, recordId: string): boolean {
  return prepareFind(database).get({ recordType, recordId }) !== undefined;
}

export function listOutboxIds(database: Database, recordType: RecordType): string[] {
  const entries = prepareList(database).all({ recordType });
  return entries.map(({ recordId }) => recordId);
}

/** Adds an entry for every record, including tombstones. */
export function addAllRecordsToOutbox(database: Database): void {
  for (const recordType of RECORD_TYPES) {
    database.run(
      sql`insert or ignore into ${syncOutbox} (record_type, record_id) select ${recordType}, id from ${getRecordTable(recordType)}`,
    );
  }
}
