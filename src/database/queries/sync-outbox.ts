import { and, eq, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '../../domain/records';
import type { Database } from '../database';
import { syncOutbox } from '../schema/sync-outbox';
import { getRecordTable } from './records';

function matchEntry(recordType: RecordType, recordId: string) {
  return and(eq(syncOutbox.recordType, recordType), eq(syncOutbox.recordId, recordId));
}

export function addOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  database.insert(syncOutbox).values({ recordType, recordId }).onConflictDoNothing().run();
}

export function removeOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  database.delete(syncOutbox).where(matchEntry(recordType, recordId)).run();
}

export function hasOutboxEntry(database: Database, recordType: RecordType, recordId: string): boolean {
  return database.select().from(syncOutbox).where(matchEntry(recordType, recordId)).get() !== undefined;
}

export function listOutboxIds(database: Database, recordType: RecordType): string[] {
  const entries = database.select().from(syncOutbox).where(eq(syncOutbox.recordType, recordType)).all();
  return entries.map((entry) => entry.recordId);
}

/** Adds an entry for every record, including tombstones. */
export function addAllRecordsToOutbox(database: Database): void {
  for (const recordType of RECORD_TYPES) {
    database.run(
      sql`insert or ignore into ${syncOutbox} (record_type, record_id) select ${recordType}, id from ${getRecordTable(recordType)}`,
    );
  }
}
