import { cleanTypedText, trimTypedText } from '../../../domain/clean-typed-text';
import type { FieldKey } from '../../../domain/extracted-field';
import { type Language, mapLanguages } from '../../../domain/language';

/** Text in each reading. Null is a reading that has never had text. */
export type Readings = Record<Language, string | null>;

/** Returns whether the row keeps all digits of a valid card number. A cheque's 16-digit identifier can be one by chance. */
export function keepsFullNumber(key: FieldKey, subtype: string | null): boolean {
  return key === 'card_number' || (key === 'document_number' && subtype === 'cheque');
}

export function hasText(readings: Readings): boolean {
  return Object.values(readings).some((text) => trimTypedText(text) !== '');
}

/** Returns the clean text of each reading that differs from `initial`, and null for the others. */
export function getReadingEdits(initial: Readings, typed: Readings): Readings {
  return mapLanguages((language) =>
    typed[language] === initial[language] ? null : cleanTypedText(typed[language]),
  );
}
