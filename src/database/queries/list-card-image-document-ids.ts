import { and, eq, inArray, or } from 'drizzle-orm';

import type { Database } from '../database';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { pageImages } from '../schema/page-images';

/** Returns the documents with images that may show a card number, including bank cards whose number was not read. */
export function listCardImageDocumentIds(database: Database): string[] {
  const documentsWithCardNumber = database
    .select({ id: extractedFields.documentId })
    .from(extractedFields)
    .where(eq(extractedFields.key, 'card_number'));
  return database
    .selectDistinct({ id: documents.id })
    .from(documents)
    .innerJoin(pageImages, and(eq(pageImages.documentId, documents.id), eq(pageImages.deleted, false)))
    .where(or(eq(documents.category, 'bank_card'), inArray(documents.id, documentsWithCardNumber)))
    .all()
    .map(({ id }) => id);
}
