import { and, eq } from 'drizzle-orm';

import type { PageImage } from '../../domain/page-image';
import type { Database } from '../database';
import { pageImages } from '../schema/page-images';
import { type DocumentContents, listDocumentTasks, listFields } from './document-contents';
import { findLiveRecord } from './records';

export type PageOverview = Pick<PageImage, 'id' | 'fileName' | 'width' | 'height'>;

/** `DocumentContents` without the recognized text, which is by far its largest part. */
export interface DocumentOverview extends Omit<DocumentContents, 'pages'> {
  pages: PageOverview[];
}

function listPageOverviews(database: Database, documentId: string): PageOverview[] {
  const { id, fileName, width, height } = pageImages;
  return database
    .select({ id, fileName, width, height })
    .from(pageImages)
    .where(and(eq(pageImages.documentId, documentId), eq(pageImages.deleted, false)))
    .orderBy(pageImages.order, id)
    .all();
}

export function findDocumentOverview(database: Database, documentId: string): DocumentOverview | null {
  const document = findLiveRecord(database, 'Document', documentId);
  if (!document) return null;
  return {
    document,
    pages: listPageOverviews(database, documentId),
    fields: listFields(database, documentId),
    tasks: listDocumentTasks(database, documentId),
  };
}
