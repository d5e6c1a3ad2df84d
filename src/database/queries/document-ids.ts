import { and, asc, desc, eq, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Category } from '../../domain/document';
import { EXPIRING_DAY_COUNT } from '../../domain/key-date';
import { getPersonKey } from '../../domain/person';
import { addDays, type IsoDate } from '../../domain/time';
import type { Database } from '../database';
import { documentIndex, documentSearchKeys } from '../schema/document-index';
import { tasks } from '../schema/tasks';
import { IS_OPEN_TASK } from './task-conditions';

export const DOCUMENT_SCOPES = ['all', 'expiring', 'review', 'archived'] as const;
export type DocumentScope = (typeof DOCUMENT_SCOPES)[number];

export const DOCUMENT_SORT_ORDERS = ['next_date', 'newest'] as const;
export type DocumentSortOrder = (typeof DOCUMENT_SORT_ORDERS)[number];

export interface DocumentQuery {
  scope: DocumentScope;
  category: Category | null;
  personName: string | null;
  /** The result of `parseSearchTerms`. A document must contain every term. */
  searchTerms: readonly string[];
  sortOrder: DocumentSortOrder;
}

export const DEFAULT_DOCUMENT_QUERY: DocumentQuery = {
  scope: 'all',
  category: null,
  personName: null,
  searchTerms: [],
  sortOrder: 'next_date',
};

type AttributeFilter = Pick<DocumentQuery, 'category' | 'personName'>;

function buildScopeConditions(today: IsoDate): Record<DocumentScope, SQL | undefined> {
  const isCurrent = eq(documentIndex.isArchived, false);
  const lastExpiringDate = addDays(today, EXPIRING_DAY_COUNT);
  return {
    all: isCurrent,
    // An expired document stays here until it is archived, because it still needs renewal.
    expiring: and(
      isCurrent,
      eq(documentIndex.isExpiryDate, true),
      lte(documentIndex.keyDate, lastExpiringDate),
    ),
    review: and(isCurrent, eq(documentIndex.needsReview, true)),
    archived: eq(documentIndex.isArchived, true),
  };
}

function buildAttributeCondition({ category, personName }: AttributeFilter): SQL | undefined {
  return and(
    category === null ? undefined : eq(documentIndex.category, category),
    personName === null ? undefined : eq(documentIndex.personKey, getPersonKey(personName)),
  );
}

/** `glob` scans several times faster than `instr`. Brackets make its wildcards literal within a term. */
function buildSearchCondition(searchKey: SQLWrapper, searchTerms: readonly string[]): SQL {
  const patterns = searchTerms.map((term) => `*${term.replace(/[*?[]/g, '[$&]')}*`);
  return sql`(${and(...patterns.map((pattern) => sql`${searchKey} glob ${pattern}`))})`;
}

function buildSortKeys({ scope, sortOrder }: DocumentQuery, today: IsoDate): SQL[] {
  const { createdAt, documentId, keyDate } = documentIndex;
  const newestFirst = [desc(createdAt), asc(documentId)];
  if (sortOrder === 'newest') return newestFirst;
  if (scope === 'expiring') return [asc(keyDate), ...newestFirst];
  // A date that has passed is still "next" while the document has an open task. The others follow, latest first.
  const hasOpenTask = sql`${documentId} in (select ${tasks.documentId} from ${tasks} where ${IS_OPEN_TASK})`;
  const nextDate = sql`case when ${keyDate} >= ${today} or ${hasOpenTask} then ${keyDate} end`;
  return [sql`${nextDate} nulls last`, desc(keyDate), ...newestFirst];
}

/**
 * Returns the ids of the documents that match `query`, in display order. A search of the scope `all` includes
 * archived documents. They come last, and documents whose title matches come first.
 */
export function listDocumentIds(
  database: Database,
  query: DocumentQuery,
  today: IsoDate,
  limit?: number,
): string[] {
  const { scope, searchTerms } = query;
  const scopeCondition = buildScopeConditions(today)[scope];
  const sortKeys = buildSortKeys(query, today);
  const statement = database.select({ id: documentIndex.documentId }).from(documentIndex).$dynamic();
  if (searchTerms.length === 0) {
    statement.where(and(scopeCondition, buildAttributeCondition(query))).orderBy(...sortKeys);
  } else {
    const searchCondition = buildSearchCondition(documentSearchKeys.searchKey, searchTerms);
    const isTitleMatch = buildSearchCondition(documentIndex.titleSearchKey, searchTerms);
    statement
      .innerJoin(documentSearchKeys, eq(documentSearchKeys.documentId, documentIndex.documentId))
      .where(
        and(scope === 'all' ? undefined : scopeCondition, buildAttributeCondition(query), searchCondition),
      )
      .orderBy(asc(documentIndex.isArchived), desc(isTitleMatch), ...sortKeys);
  }
  if (limit !== undefined) statement.limit(limit);
  // Unmapped rows, because drizzle's mapping costs as much as the query for thousands of ids.
  const rows = statement.values();
  return rows.map(([id]) => id as string);
}

export function countDocumentsByScope(
  database: Database,
  filter: AttributeFilter,
  today: IsoDate,
): Record<DocumentScope, number> {
  const conditions = buildScopeConditions(today);
  const countScope = (scope: DocumentScope) => sql<number>`count(*) filter (where ${conditions[scope]})`;
  const counts = database
    .select({
      all: countScope('all'),
      expiring: countScope('expiring'),
      review: countScope('review'),
      archived: countScope('archived'),
    })
    .from(documentIndex)
    .where(buildAttributeCondition(filter))
    .get();
  return counts ?? { all: 0, expiring: 0, review: 0, archived: 0 };
}

export function listUsedCategories(database: Database): Category[] {
  const rows = database.selectDistinct({ category: documentIndex.category }).from(documentIndex).all();
  return rows.map((row) => row.category);
}

export function hasListedDocuments(database: Database): boolean {
  return database.select({ id: documentIndex.documentId }).from(documentIndex).limit(1).get() !== undefined;
}
