import { type FieldFacts, findField } from '../../../analysis/document-facts';
import type { Document } from '../../../domain/document';
import type { ExtractedField, FieldKey } from '../../../domain/extracted-field';
import { foldText } from '../../../domain/fold-text';

export type ComparableField = FieldFacts & Pick<ExtractedField, 'reviewReasons' | 'alternativeDates'>;

/** What an analysis and a stored document have in common. */
export interface ComparableDocument extends Pick<Document, 'category' | 'subtype' | 'personName'> {
  fields: readonly ComparableField[];
}

const NUMBER_KEYS: readonly FieldKey[] = ['document_number', 'reference', 'card_number'];

/** Returns a date, amount or number in a form that ignores how it was printed. Returns null for free text. */
function getComparableValue({ key, value, dateValue, amountMinor }: ComparableField): string | number | null {
  if (!NUMBER_KEYS.includes(key)) return dateValue ?? amountMinor;
  return value.en === null ? null : foldText(value.en).replace(/[\s\p{P}]/gu, '');
}

/**
 * Compares the dates, amounts and numbers that both documents have, and returns the fields of `left`.
 * A flagged value may be misread, so it can match but never conflicts.
 */
export function compareFields(
  left: ComparableDocument,
  right: ComparableDocument,
): { matches: ComparableField[]; conflicts: ComparableField[] } {
  const matches: ComparableField[] = [];
  const conflicts: ComparableField[] = [];
  for (const field of left.fields) {
    const otherField = findField(right.fields, field.key, field.qualifier);
    if (!otherField) continue;
    const value = getComparableValue(field);
    const otherValue = getComparableValue(otherField);
    if (value === null || otherValue === null) continue;
    const isFlagged = field.reviewReasons.length > 0 || otherField.reviewReasons.length > 0;
    if (value === otherValue) matches.push(field);
    else if (!isFlagged) conflicts.push(field);
  }
  return { matches, conflicts };
}
