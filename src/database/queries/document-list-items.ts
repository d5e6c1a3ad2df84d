import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import { findKeyDateField, type KeyDate } from '../../domain/key-date';
import type { Task } from '../../domain/task';
import type { Database } from '../database';
import { documentIndex, documentPassages, documentSearchKeys, type Passage } from '../schema/document-index';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { tasks } from '../schema/tasks';

/** A list holds only ids, and reads this many items at a time as they scroll into view. */
export const DOCUMENT_BATCH_SIZE = 12;

export interface DocumentListItem
  extends
    Pick<Document, 'id' | 'title' | 'category' | 'subtype' | 'sensitive' | 'personName'>,
    Pick<
      typeof documentIndex.$inferSelect,
      'isArchived' | 'needsReview' | 'flaggedFieldCount' | 'amountMinor' | 'currency' | 'thumbnailFileName'
    > {
  keyDateField: (KeyDate & Pick<ExtractedField, 'id' | 'reviewReasons'>) | null;
  tasks: Pick<Task, 'sourceFieldId' | 'completedAt'>[];
  matchingPassage: Passage | null;
}

/** Selects the first passage of the term that occurs latest, which is the term that the title explains least. */
function selectMatchingPassage(searchTerms: readonly string[]): SQL<Passage | null> {
  if (searchTerms.length === 0) return sql`null`;
  const { searchKey } = documentSearchKeys;
  const termOffsets = searchTerms.map((term) => sql`instr(${searchKey}, ${term})`);
  const keyPrefix = sql`substr(${searchKey}, 1, max(0, ${sql.join(termOffsets, sql`, `)}))`;
  const lineIndex = sql`length(${keyPrefix}) - length(replace(${keyPrefix}, char(10), ''))`;
  return sql`${documentPassages.passages} -> (${lineIndex})`.mapWith(
    (json: string) => JSON.parse(json) as Passage,
  );
}

/** Returns what a list shows of each of `documentIds`, in the same order. Unknown and deleted ids are omitted. */
export function listDocumentItems(
  database: Database,
  documentIds: readonly string[],
  searchTerms: readonly string[] = [],
): DocumentListItem[] {
  const { id, title, category, subtype, sensitive, personName } = documents;
  const { isArchived, needsReview, flaggedFieldCount, amountMinor, currency, thumbnailFileName } =
    documentIndex;
  const { key, qualifier, dateValue, reviewReasons } = extractedFields;
  const rows = database
    .select({
      document: { id, title, category, subtype, sensitive, personName },
      index: { isArchived, needsReview, flaggedFieldCount, amountMinor, currency, thumbnailFileName },
      field: { id: extractedFields.id, key, qualifier, dateValue, reviewReasons },
      matchingPassage: selectMatchingPassage(searchTerms),
    })
    .from(documents)
    .innerJoin(documentIndex, eq(documentIndex.documentId, id))
    .innerJoin(documentSearchKeys, eq(documentSearchKeys.documentId, id))
    .innerJoin(documentPassages, eq(documentPassages.documentId, id))
    .leftJoin(extractedFields, eq(extractedFields.id, documentIndex.keyDateFieldId))
    .where(inArray(id, documentIds))
    .all();
  const taskRows = database
    .select({
      documentId: tasks.documentId,
      sourceFieldId: tasks.sourceFieldId,
      completedAt: tasks.completedAt,
    })
    .from(tasks)
    .where(inArray(tasks.documentId, documentIds))
    .all();

  return rows
    .map(({ document, index, field, matchingPassage }) => ({
      ...document,
      ...index,
      keyDateField: field && findKeyDateField(document.category, [field]),
      tasks: taskRows.filter((task) => task.documentId === document.id),
      matchingPassage,
    }))
    .sort((left, right) => documentIds.indexOf(left.id) - documentIds.indexOf(right.id));
}
