import type { FieldFacts } from '../src/analysis/document-facts';
import type { FieldKey } from '../src/domain/extracted-field';
import { mapLanguages } from '../src/domain/language';

/** Returns a field with `key` whose value is `text` in every language. */
export function buildFieldFacts(
  key: FieldKey,
  { text, ...facts }: Partial<FieldFacts> & { text?: string },
): FieldFacts {
  const value = mapLanguages(() => text ?? null);
  return { key, qualifier: null, value, dateValue: null, amountMinor: null, currency: null, ...facts };
}
