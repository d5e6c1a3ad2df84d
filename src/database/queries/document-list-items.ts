import { eq, inArray, sql } from 'drizzle-orm';

import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import { findKeyDateField, type KeyDate } from '../../domain/key-date';
import type { Task } from '../../domain/task';
import { cacheStatement } from '../cache-statement';
import type { Database } from '../database';
import { documentIndex, documentPassages, documentSearchKeys, type Passage } from '../schema/document-index';
import { documents } from '../schema/documents';
import { extractedFields } from '../schema/extracted-fields';
import { tasks } from '../schema/tasks';

/** A list holds only ids, and reads this many items at a time as they scroll into view. */
export const DOCUMENT_BATCH_SIZE = 12;

type IndexedValues = Pick<
  typeof documentIndex.$inferSelect,
  'isArchived' | 'needsReview' | 'flaggedFieldCount' | 'amountMinor' | 'currency' | 'thumbnailFileName'
>;
type DocumentValues = Pick<Document, 'id' | 'title' | 'category' | 'subtype' | 'sensitive' | 'personName'>;

export interface DocumentListItem extends DocumentValues, IndexedValues {
  keyDateField: (KeyDate & Pick<ExtractedField, 'id' | 'reviewReasons'>) | null;
  tasks: Pick<Task, 'sourceFieldId' | 'completedAt'>[];
  /** Null without search terms. */
  matchingPassage: Passage | null;
}

// A prepared statement has a fixed number of parameters, so each list is bound as one JSON array.
const DOCUMENT_IDS = sql`(select value from json_each(${sql.placeholder('documentIds')}))`;
const SEARCH_TERMS = sql`json_each(${sql.placeholder('searchTerms')})`;

const getDocumentStatement = cacheStatement((database) => {
  const { id, title, category, subtype, sensitive, personName } = documents;
  const { isArchived, needsReview, flaggedFieldCount, amountMinor, currency, thumbnailFileName } =
    documentIndex;
  const { key, qualifier, dateValue, reviewReasons } = extractedFields;
  return database
    .select({
      document: { id, title, category, subtype, sensitive, personName },
      index: { isArchived, needsReview, flaggedFieldCount, amountMinor, currency, thumbnailFileName },
      field: { id: extractedFields.id, key, qualifier, dateValue, reviewReasons },
    })
    .from(documents)
    .innerJoin(documentIndex, eq(documentIndex.documentId, id))
    .leftJoin(extractedFields, eq(extractedFields.id, documentIndex.keyDateFieldId))
    .where(inArray(id, DOCUMENT_IDS))
    .prepare();
});

const getTaskStatement = cacheStatement((database) =>
  database
    .select({
      documentId: tasks.documentId,
      sourceFieldId: tasks.sourceFieldId,
      completedAt: tasks.completedAt,
    })
    .from(tasks)
    .where(inArray(tasks.documentId, DOCUMENT_IDS))
    .prepare(),
);

/** Selects the first passage of the term that occurs latest, which is the term that the title explains least. */
const getPassageStatement = cacheStatement((database) => {
  const { documentId, searchKey } = documentSearchKeys;
  const keyBeforeMatch = sql`select substr(${searchKey}, 1, max(instr(${searchKey}, value))) as prefix from ${SEARCH_TERMS}`;
  const lineIndex = sql`select length(prefix) - length(replace(prefix, char(10), '')) from (${keyBeforeMatch})`;
  const passage = sql`${documentPassages.passages} -> (${lineIndex})`.mapWith(
    (json: string) => JSON.parse(json) as Passage,
  );
  return database
    .select({ documentId, passage })
    .from(documentSearchKeys)
    .innerJoin(documentPassages, eq(documentPassages.documentId, documentId))
    .where(inArray(documentId, DOCUMENT_IDS))
    .prepare();
});

/** Returns what a list shows of each of `documentIds`, in the same order. Unknown and deleted ids are omitted. */
export function listDocumentItems(
  database: Database,
  documentIds: readonly string[],
  searchTerms: readonly string[] = [],
): DocumentListItem[] {
  const parameters = { documentIds: JSON.stringify(documentIds), searchTerms: JSON.stringify(searchTerms) };
  const taskRows = getTaskStatement(database).all(parameters);
  const passageRows = searchTerms.length === 0 ? [] : getPassageStatement(database).all(parameters);
  return getDocumentStatement(database)
    .all(parameters)
    .map(({ document, index, field }) => ({
      ...document,
      ...index,
      keyDateField: field && findKeyDateField(document.category, [field]),
      tasks: taskRows.filter((row) => row.documentId === document.id),
      matchingPassage: passageRows.find((row) => row.documentId === document.id)?.passage ?? null,
    }))
    .sort((left, right) => documentIds.indexOf(left.id) - documentIds.indexOf(right.id));
}
