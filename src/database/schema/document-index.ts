/** Tables derived from documents, pages and fields by `refreshDocumentIndex`. Drafts and tombstones have no rows. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CATEGORIES } from '../../domain/document';
import type { LocalizedText } from '../../domain/trilingual';
import { defineBooleanColumn, defineJsonColumn } from './columns';
import { documents } from './documents';

/** A searchable text: a title, row or summary in each language, or one printed line. */
export type Passage = LocalizedText | string;

function defineDocumentIdColumn() {
  return text('document_id')
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' });
}

/** The values by which lists filter and sort, and what they show from a document's children. */
export const documentIndex = sqliteTable('document_index', {
  documentId: defineDocumentIdColumn(),
  category: text('category', { enum: CATEGORIES }).notNull(),
  personKey: text('person_key'),
  isArchived: defineBooleanColumn('is_archived'),
  needsReview: defineBooleanColumn('needs_review'),
  createdAt: integer('created_at').notNull(),
  keyDate: text('key_date'),
  isExpiryDate: defineBooleanColumn('is_expiry_date'),
  titleSearchKey: text('title_search_key').notNull(),
  keyDateFieldId: text('key_date_field_id'),
  /** Null while the amount is flagged. */
  amountMinor: integer('amount_minor'),
  currency: text('currency'),
  flaggedFieldCount: integer('flagged_field_count').notNull(),
  /** Null for a sensitive document. */
  thumbnailFileName: text('thumbnail_file_name'),
});

/** Scanned on every keystroke, so it holds nothing else. Line N of `searchKey` is the key of passage N. */
export const documentSearchKeys = sqliteTable('document_search_keys', {
  documentId: defineDocumentIdColumn(),
  searchKey: text('search_key').notNull(),
});

export const documentPassages = sqliteTable('document_passages', {
  documentId: defineDocumentIdColumn(),
  passages: defineJsonColumn<Passage[]>('passages').notNull(),
});
