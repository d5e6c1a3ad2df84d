import { maskCardNumbers } from '../../../domain/card-number';
import type { FieldKey } from '../../../domain/extracted-field';
import { type Language, mapLanguages } from '../../../domain/language';

/** Text in each reading. Null is a reading that has never had text. */
export type Readings = Record<Language, string | null>;

/** They arrive with pasted text and are never stored. */
const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function trimTypedText(text: string | null): string {
  return (text ?? '').replace(BIDIRECTIONAL_CONTROLS, '').trim();
}

/** Returns `text` as it may be stored outside a `card_number` row. */
export function cleanTypedText(text: string | null): string {
  return maskCardNumbers(trimTypedText(text));
}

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
