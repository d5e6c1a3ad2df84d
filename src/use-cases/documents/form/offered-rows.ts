import { getExpectedFieldKeys } from '../../../analysis/assess-document';
import { findField } from '../../../analysis/document-facts';
import { getDocumentType } from '../../../analysis/document-types/document-types';
import type { Category, Document } from '../../../domain/document';
import type { FieldIdentity } from '../../../domain/document-analysis';
import { FIELD_KEYS, type FieldKey } from '../../../domain/extracted-field';
import { createEmptyRow, type RowDefaults } from './create-form-values';
import type { RowValues } from './document-form-schema';
import { hasText } from './readings';

export type DocumentKind = Pick<Document, 'category' | 'subtype'>;

/** An unused row is one that the form offers and the user has left empty. */
export function isRowInUse(row: RowValues): boolean {
  if (row.fieldId !== null || row.kind === 'custom') return true;
  return row.kind === 'free_text' ? hasText(row.value) : row.text !== '';
}

/** Starts with the deadlines, because reminders depend on them. */
function listUsualKeys(category: Category): FieldKey[] {
  const isDeadline = (key: FieldKey) => key === 'due_date' || key === 'expiry_date';
  return getExpectedFieldKeys(category).sort(
    (left, right) => Number(isDeadline(right)) - Number(isDeadline(left)),
  );
}

/**
 * Replaces the unused rows in `rows` with empty ones for the category: all of its usual rows for a document without
 * stored rows, and otherwise only the deadline and amount that it must have.
 */
export function addExpectedRows(
  rows: readonly RowValues[],
  { category, subtype }: DocumentKind,
  defaults: RowDefaults,
): RowValues[] {
  const usedRows = rows.filter(isRowInUse);
  const requiredRules = getDocumentType(category, subtype).fields.filter((rule) => rule.isRequired);
  const hasStoredRows = rows.some((row) => row.fieldId !== null);
  const keys = hasStoredRows ? requiredRules.map((rule) => rule.key) : listUsualKeys(category);
  const emptyRows = keys
    .filter((key) => !findField(usedRows, key))
    .map((key) => createEmptyRow({ key, qualifier: null }, defaults));
  return hasStoredRows ? [...emptyRows, ...usedRows] : [...usedRows, ...emptyRows];
}

/** Returns the standard rows that `rows` lacks, starting with those that are usual for the document's kind. */
export function listAddableRows(
  rows: readonly FieldIdentity[],
  { category, subtype }: DocumentKind,
): FieldIdentity[] {
  const usualRows = getDocumentType(category, subtype).fields.map(({ key, qualifier = null }) => ({
    key,
    qualifier,
  }));
  const otherRows = FIELD_KEYS.filter((key) => key !== 'custom' && !findField(usualRows, key)).map((key) => ({
    key,
    qualifier: null,
  }));
  return [...usualRows, ...otherRows].filter(({ key, qualifier }) => !findField(rows, key, qualifier));
}
