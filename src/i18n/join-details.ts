import type { Language } from '../domain/language';

/** Arabic script takes a comma, because a middle dot reads as a zero. */
const SEPARATORS: Record<Language, string> = { en: ' · ', ar: '، ', fa: '، ' };

/** Joins the non-empty `details`. */
export function joinDetails(details: readonly (string | null | undefined)[], language: Language): string {
  return details.filter(Boolean).join(SEPARATORS[language]);
}

export function splitDetails(text: string, language: Language): string[] {
  return text.split(SEPARATORS[language]);
}
