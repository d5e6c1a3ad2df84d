import type { Category } from '../domain/document';
import type { ExtractedField, FieldKey } from '../domain/extracted-field';
import type { Language } from '../domain/language';

/** The part of a field that analyzed, stored and hand-entered rows have in common. */
export interface FieldFacts extends Pick<
  ExtractedField,
  'key' | 'qualifier' | 'dateValue' | 'amountMinor' | 'currency'
> {
  value: Record<Language, string | null>;
  reviewReasons?: ExtractedField['reviewReasons'];
}

export interface DocumentFacts {
  category: Category;
  subtype: string | null;
  fields: readonly FieldFacts[];
}

export function findField<Field extends Pick<FieldFacts, 'key' | 'qualifier'>>(
  fields: readonly Field[],
  key: FieldKey,
  qualifier: string | null = null,
): Field | undefined {
  return fields.find((field) => field.key === key && field.qualifier === qualifier);
}

/** Returns whether the amount in `fields` is zero or a credit. */
export function hasNothingToPay(fields: readonly FieldFacts[]): boolean {
  const amountMinor = findField(fields, 'amount')?.amountMinor ?? null;
  return amountMinor !== null && amountMinor <= 0;
}
