import { and, eq } from 'drizzle-orm';

import type { RecordType } from '../../domain/records';
import type { Database } from '../database';
import { syncOutbox } from '../schema/sync-outbox';

export function addOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  database.insert(syncOutbox).values({ recordType, recordId }).onConflictDoNothing().run();
}

export function removeOutboxEntry(database: Database, recordType: RecordType, recordId: string): void {
  database
    .delete(syncOutbox)
    .where(and(eq(syncOutbox.recordType, recordType), eq(syncOutbox.recordId, recordId)))
    .run();
}
