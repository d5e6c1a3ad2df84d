import type { Category, DocumentReviewReason } from '../domain/document';
import { type FieldKey, isDateFieldKey } from '../domain/extracted-field';
import { type DocumentFacts, findField, hasNothingToPay } from './document-facts';
import { getDocumentType } from './document-types/document-types';

const SENSITIVE_CATEGORIES: readonly Category[] = ['passport', 'id_card', 'driving_licence', 'bank_card'];

export function isSensitiveCategory(category: Category): boolean {
  return SENSITIVE_CATEGORIES.includes(category);
}

/**
 * Returns a review reason for the deadline and for the amount, where the type always has one and `fields`
 * lack it.
 */
export function findMissingValueReasons({
  category,
  subtype,
  fields,
}: DocumentFacts): DocumentReviewReason[] {
  const requiredKeys = getDocumentType(category, subtype)
    .fields.filter((rule) => rule.isRequired)
    .map((rule) => rule.key)
    .filter((key) => !(key === 'due_date' && hasNothingToPay(fields)));

  const reasons: DocumentReviewReason[] = [];
  if (requiredKeys.some((key) => isDateFieldKey(key) && !findField(fields, key)?.dateValue)) {
    reasons.push('missing_date');
  }
  if (requiredKeys.includes('amount') && typeof findField(fields, 'amount')?.amountMinor !== 'number') {
    reasons.push('missing_amount');
  }
  return reasons;
}

/** Returns the keys of the rows that a manual form offers for `category`, in display order. */
export function getExpectedFieldKeys(category: Category): FieldKey[] {
  return getDocumentType(category)
    .fields.filter((rule) => rule.qualifier === undefined)
    .map((rule) => rule.key);
}
