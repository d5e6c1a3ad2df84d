import { and, eq } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import type { PageImage } from '../../domain/page-image';
import type { Task } from '../../domain/task';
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

export function listPages(database: Database, documentId: string): PageImage[] {
  return database
    .select()
    .from(pageImages)
    .where(and(eq(pageImages.documentId, documentId), eq(pageImages.deleted, false)))
    .orderBy(pageImages.order, pageImages.id)
    .all();
}

export function listFields(database: Database, documentId: string): ExtractedField[] {
  return database
    .select()
    .from(extractedFields)
    .where(and(eq(extractedFields.documentId, documentId), eq(extractedFields.deleted, false)))
    .orderBy(extractedFields.order, extractedFields.id)
    .all();
}

export function listDocumentTasks(database: Database, documentId: string): Task[] {
  return database
    .select()
    .from(tasks)
    .where(and(eq(tasks.documentId, documentId), eq(tasks.deleted, false)))
    .orderBy(tasks.createdAt, tasks.dueDate, tasks.id)
    .all();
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
