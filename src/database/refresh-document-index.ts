import { eq } from 'drizzle-orm';

import { formatMaskedCardNumber, maskCardNumbers } from '../domain/card-number';
import type { Document } from '../domain/document';
import type { ExtractedField } from '../domain/extracted-field';
import { findKeyDateField } from '../domain/key-date';
import { type Language, mapLanguages } from '../domain/language';
import { needsReview } from '../domain/needs-review';
import type { PageImage } from '../domain/page-image';
import { getPersonKey } from '../domain/person';
import { createSearchKey, KEY_FORM_SEPARATOR } from '../domain/search-key';
import { getText, type Trilingual } from '../domain/trilingual';
import type { Database } from './database';
import { listFields, listPages } from './queries/document-contents';
import { findLiveRecord } from './queries/records';
import { documentIndex, documentPassages, documentSearchKeys, type Passage } from './schema/document-index';

function createTextPassage(text: Trilingual): Passage {
  return mapLanguages((language) => maskCardNumbers(getText(text, language)));
}

function formatFieldText(field: ExtractedField, language: Language): string {
  // A flagged value is indexed as printed, so that a search result does not present a guess as a fact.
  const printedText = field.reviewReasons.length > 0 ? field.printedText : null;
  const value = printedText ?? getText(field.value, language);
  const isCardNumber = field.key === 'card_number';
  return maskCardNumbers(
    `${getText(field.label, language)}: ${isCardNumber ? formatMaskedCardNumber(value) : value}`,
  );
}

/** Returns the searchable texts with card numbers masked. A result shows the first one that matches. */
function listPassages(document: Document, fields: ExtractedField[], pages: PageImage[]): Passage[] {
  const lines = [document.personName ?? '', ...pages.flatMap((page) => page.rawText.split('\n'))];
  return [
    createTextPassage(document.title),
    ...fields.map((field) => mapLanguages((language) => formatFieldText(field, language))),
    ...new Set(lines.filter((line) => line !== '').map(maskCardNumbers)),
    createTextPassage(document.summary),
  ];
}

function createPassageKey(passage: Passage): string {
  const texts = typeof passage === 'string' ? [passage] : [...new Set(Object.values(passage))];
  return texts.map(createSearchKey).join(KEY_FORM_SEPARATOR);
}

function createIndexRow(
  document: Document,
  fields: ExtractedField[],
  pages: PageImage[],
): typeof documentIndex.$inferInsert {
  const keyDateField = findKeyDateField(document.category, fields);
  const amountField = fields.find(
    (field) => field.key === 'amount' && field.qualifier === null && field.reviewReasons.length === 0,
  );
  return {
    documentId: document.id,
    category: document.category,
    personKey: document.personName === null ? null : getPersonKey(document.personName),
    isArchived: document.archivedAt !== null,
    needsReview: needsReview(document, fields),
    createdAt: document.createdAt,
    keyDate: keyDateField?.dateValue,
    isExpiryDate: keyDateField?.key === 'expiry_date',
    titleSearchKey: createPassageKey(createTextPassage(document.title)),
    keyDateFieldId: keyDateField?.id,
    amountMinor: amountField?.amountMinor,
    currency: amountField?.currency,
    flaggedFieldCount: fields.filter((field) => field.reviewReasons.length > 0).length,
    thumbnailFileName: document.sensitive ? null : pages[0]?.fileName,
  };
}

/** Rebuilds the derived rows of the document `documentId` from its stored records. */
export function refreshDocumentIndex(database: Database, documentId: string): void {
  for (const table of [documentIndex, documentSearchKeys, documentPassages]) {
    database.delete(table).where(eq(table.documentId, documentId)).run();
  }
  const document = findLiveRecord(database, 'Document', documentId);
  if (!document || document.status === 'processing') return;

  const fields = listFields(database, documentId);
  const pages = listPages(database, documentId);
  const passages = listPassages(document, fields, pages);
  const searchKey = passages.map(createPassageKey).join('\n');
  database
    .insert(documentIndex)
    .values(createIndexRow(document, fields, pages))
    .run();
  database.insert(documentSearchKeys).values({ documentId, searchKey }).run();
  database.insert(documentPassages).values({ documentId, passages }).run();
}
