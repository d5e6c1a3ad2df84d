import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type DateReading, FIELD_KEYS, type FieldReviewReason } from '../../domain/extracted-field';
import type { Language } from '../../domain/language';
import type { BoundingBox } from '../../domain/recognized-line';
import { CALENDARS } from '../../domain/time';
import type { Trilingual } from '../../domain/trilingual';
import { defineBooleanColumn, defineJsonColumn, recordColumns } from './columns';
import { documents } from './documents';

export const extractedFields = sqliteTable(
  'extracted_fields',
  {
    ...recordColumns,
    documentId: text('document_id')
      .notNull()
      .references(() => documents.id),
    key: text('key', { enum: FIELD_KEYS }).notNull(),
    qualifier: text('qualifier'),
    label: defineJsonColumn<Trilingual>('label').notNull(),
    value: defineJsonColumn<Trilingual>('value').notNull(),
    verbatim: defineBooleanColumn('verbatim'),
    untranslatedLanguages: defineJsonColumn<Language[]>('untranslated_languages').notNull(),
    dateValue: text('date_value'),
    sourceCalendar: text('source_calendar', { enum: CALENDARS }),
    alternativeDates: defineJsonColumn<DateReading[]>('alternative_dates').notNull(),
    amountMinor: integer('amount_minor'),
    currency: text('currency'),
    valueEdited: defineBooleanColumn('value_edited'),
    isCustom: defineBooleanColumn('is_custom'),
    masked: defineBooleanColumn('masked'),
    order: integer('sort_order').notNull(),
    printedText: text('printed_text'),
    sourcePageId: text('source_page_id'),
    boundingBox: defineJsonColumn<BoundingBox>('bounding_box'),
    reviewReasons: defineJsonColumn<FieldReviewReason[]>('review_reasons').notNull(),
  },
  (table) => [index('extracted_fields_document').on(table.documentId)],
);
