import { inArray, ne } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import type { PageImage } from '../../domain/page-image';
import type { Task } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { Database, DatabaseServices } from '../database';
import { backupState } from '../schema/backup-state';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { pageImages } from '../schema/page-images';
import { tasks } from '../schema/tasks';

/** Includes tombstones and omits drafts. */
export function listSavedDocumentIds(database: Database): string[] {
  const rows = database
    .select({ id: documents.id })
    .from(documents)
    .where(ne(documents.status, 'processing'))
    .all();
  return rows.map((row) => row.id);
}

/** Includes tombstones. */
export function listTaskRows(database: Database): Task[] {
  return database.select().from(tasks).all();
}

/** Returns the documents `documentIds` with their pages and fields, including tombstones. */
export function listDocumentRows(
  database: Database,
  documentIds: string[],
): { Document: Document[]; PageImage: PageImage[]; ExtractedField: ExtractedField[] } {
  return {
    Document: database.select().from(documents).where(inArray(documents.id, documentIds)).all(),
    PageImage: database.select().from(pageImages).where(inArray(pageImages.documentId, documentIds)).all(),
    ExtractedField: database
      .select()
      .from(extractedFields)
      .where(inArray(extractedFields.documentId, documentIds))
      .all(),
  };
}

export function getLastBackupTime(database: Database): Timestamp | null {
  return database.select().from(backupState).get()?.lastBackupAt ?? null;
}

export function saveLastBackupTime({ database, changes }: DatabaseServices, lastBackupAt: Timestamp): void {
  database
    .insert(backupState)
    .values({ id: 1, lastBackupAt })
    .onConflictDoUpdate({ target: backupState.id, set: { lastBackupAt } })
    .run();
  changes.emit({ subject: 'device_state' });
}
