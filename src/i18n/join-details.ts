import type { Language } from '../domain/language';

/** Joins the non-empty `details`. Arabic script takes a comma, because a middle dot reads as a zero. */
export function joinDetails(details: readonly (string | null | undefined)[], language: Language): string {
  return details.filter(Boolean).join(language === 'en' ? ' · ' : '، ');
}
