import { and, eq } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { Database } from '../database';
import { documents } from '../schema/documents';

const IS_DRAFT = and(eq(documents.deleted, false), eq(documents.status, 'processing'));

export function listDrafts(database: Database): Document[] {
  return database.select().from(documents).where(IS_DRAFT).all();
}

export function findDraft(database: Database, documentId: string): Document | null {
  return (
    database
      .select()
      .from(documents)
      .where(and(IS_DRAFT, eq(documents.id, documentId)))
      .get() ?? null
  );
}
