import { and, eq, sql } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import type { PageImage } from '../../domain/page-image';
import type { Task } from '../../domain/task';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { extractedFields } from '../schema/extracted-fields';
import { pageImages } from '../schema/page-images';
import { tasks } from '../schema/tasks';
import { findLiveRecord } from './records';

/** A document with its children, without tombstones. */
export interface DocumentContents {
  document: Document;
  pages: PageImage[];
  fields: ExtractedField[];
  tasks: Task[];
}

const prepareListPages = cacheStatement((database) =>
  database
    .select()
    .from(pageImages)
    .where(and(eq(pageImages.documentId, sql.placeholder('documentId')), eq(pageImages.deleted, false)))
    .orderBy(pageImages.order, pageImages.id)
    .prepare(),
);

export function listPages(database: Database, documentId: string): PageImage[] {
  return prepareListPages(database).all({ documentId });
}

const prepareListFields = cacheStatement((database) =>
  database
    .select()
    .from(extractedFields)
    .where(
      and(eq(extractedFields.documentId, sql.placeholder('documentId')), eq(extractedFields.deleted, false)),
    )
    .orderBy(extractedFields.order, extractedFields.id)
    .prepare(),
);

export function listFields(database: Database, documentId: string): ExtractedField[] {
  return prepareListFields(database).all({ documentId });
}

const prepareListDocumentTasks = cacheStatement((database) =>
  database
    .select()
    .from(tasks)
    .where(and(eq(tasks.documentId, sql.placeholder('documentId')), eq(tasks.deleted, false)))
    .orderBy(tasks.createdAt, tasks.dueDate, tasks.id)
    .prepare(),
);

export function listDocumentTasks(database: Database, documentId: string): Task[] {
  return prepareListDocumentTasks(database).all({ documentId });
}

export function findDocumentContents(database: Database, documentId: string): DocumentContents | null {
  const document = findLiveRecord(database, 'Document', documentId);
  if (!document) return null;
  return {
    document,
    pages: listPages(database, documentId),
    fields: listFields(database, documentId),
    tasks: listDocumentTasks(database, documentId),
  };
}
