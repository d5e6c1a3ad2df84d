import { eq, isNotNull, sql } from 'drizzle-orm';

import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { serverRecords } from '../schema/server-records';

type ServerRecord = typeof serverRecords.$inferSelect;

const prepareFind = cacheStatement((database) =>
  database
    .select()
    .from(serverRecords)
    .where(eq(serverRecords.recordName, sql.placeholder('recordName')))
    .prepare(),
);

const prepareUpsert = cacheStatement((database) =>
  database
    .insert(serverRecords)
    .values({
      recordName: sql.placeholder('recordName'),
      systemFields: sql.placeholder('systemFields'),
      hasImage: sql.placeholder('hasImage'),
      stagedPayload: sql.placeholder('stagedPayload'),
      awaitsRefetch: false,
    })
    .onConflictDoUpdate({
      target: serverRecords.recordName,
      set: {
        systemFields: sql`excluded.system_fields`,
        hasImage: sql`excluded.has_image`,
        stagedPayload: sql`excluded.staged_payload`,
        awaitsRefetch: false,
      },
    })
    .prepare(),
);

export function findServerRecord(database: Database, recordName: string): ServerRecord | null {
  return prepareFind(database).get({ recordName }) ?? null;
}

export function saveServerRecord(database: Database, record: Omit<ServerRecord, 'awaitsRefetch'>): void {
  prepareUpsert(database).run(record);
}

export function removeServerRecord(database: Database, recordName: string): void {
  database.delete(serverRecords).where(eq(serverRecords.recordName, recordName)).run();
}

export function clearServerRecords(database: Database): void {
  database.delete(serverRecords).run();
}

export function listStagedRecords(
  database: Database,
): { recordName: string; systemFields: string; payload: string }[] {
  const { recordName, systemFields, stagedPayload } = serverRecords;
  return database
    .select({ recordName, systemFields, payload: sql<string>`${stagedPayload}` })
    .from(serverRecords)
    .where(isNotNull(stagedPayload))
    .all();
}

export function markServerRecordsForRefetch(database: Database): void {
  database.update(serverRecords).set({ awaitsRefetch: true }).run();
}

export function hasRecordAwaitingRefetch(database: Database): boolean {
  return (
    database.select().from(serverRecords).where(eq(serverRecords.awaitsRefetch, true)).limit(1).get() !==
    undefined
  );
}
