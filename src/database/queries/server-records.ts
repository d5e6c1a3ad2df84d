import { eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { serverRecords } from '../schema/server-records';

type ServerRecord = typeof serverRecords.$inferSelect;

export function findServerRecord(database: Database, recordName: string): ServerRecord | null {
  return database.select().from(serverRecords).where(eq(serverRecords.recordName, recordName)).get() ?? null;
}

export function saveServerRecord(database: Database, record: Omit<ServerRecord, 'awaitsRefetch'>): void {
  const row = { ...record, awaitsRefetch: false };
  database
    .insert(serverRecords)
    .values(row)
    .onConflictDoUpdate({ target: serverRecords.recordName, set: row })
    .run();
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
