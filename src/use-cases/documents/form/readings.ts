import { cleanTypedText, trimTypedText } from '../../../domain/clean-typed-text';
import { type Language, mapLanguages } from '../../../domain/language';

/** Text in each reading. Null is a reading that has never had text. */
export type Readings = Record<Language, string | null>;

export function hasText(readings: Readings): boolean {
  return Object.values(readings).some((text) => trimTypedText(text) !== '');
}

/** Returns the clean text of each reading that differs from `initial`, and null for the others. */
export function getReadingEdits(initial: Readings, typed: Readings): Readings {
  return mapLanguages((language) =>
    typed[language] === initial[language] ? null : cleanTypedText(typed[language]),
  );
}
