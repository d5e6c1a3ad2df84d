/** Narrows the library to the documents that a new one could repeat or renew. */
import { and, desc, eq, inArray, isNull, lt, ne, type SQL } from 'drizzle-orm';

import type { Category, Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import type { IsoDate } from '../../domain/time';
import type { Database } from '../database';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { listFields } from './document-contents';

type DocumentWithFields = Document & { fields: ExtractedField[] };

/** Returns the saved documents of `category` with a field that meets `condition`, the latest date first. */
function listByField(
  database: Database,
  category: Category,
  condition: SQL | undefined,
): DocumentWithFields[] {
  return database
    .select({ document: documents })
    .from(documents)
    .innerJoin(extractedFields, eq(extractedFields.documentId, documents.id))
    .where(
      and(
        eq(documents.deleted, false),
        ne(documents.status, 'processing'),
        eq(documents.category, category),
        condition,
      ),
    )
    .groupBy(documents.id)
    .orderBy(desc(extractedFields.dateValue), documents.createdAt)
    .all()
    .map(({ document }) => ({ ...document, fields: listFields(database, document.id) }));
}

export function listDocumentsWithDates(
  database: Database,
  category: Category,
  dates: IsoDate[],
): DocumentWithFields[] {
  return listByField(database, category, inArray(extractedFields.dateValue, dates));
}

/** Omits archived documents. */
export function listDocumentsExpiringBefore(
  database: Database,
  category: Category,
  date: IsoDate,
): DocumentWithFields[] {
  return listByField(
    database,
    category,
    and(
      isNull(documents.archivedAt),
      eq(extractedFields.key, 'expiry_date'),
      lt(extractedFields.dateValue, date),
    ),
  );
}
