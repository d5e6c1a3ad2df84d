import type { Category } from '../domain/document';
import type { FieldKey } from '../domain/extracted-field';
import { mapLanguages } from '../domain/language';
import { getDefaultCalendar } from '../domain/settings';
import type { IsoDate } from '../domain/time';
import type { LocalizedText } from '../domain/trilingual';
import { formatAmount } from '../i18n/format-amount';
import { formatDate } from '../i18n/format-date';
import { CATEGORY_LABELS, KEY_LABELS, QUALIFIER_LABELS, SCRIPT_SUFFIXES } from './wording/field-labels';

const qualifierLabels = new Map<string | null, LocalizedText>(Object.entries(QUALIFIER_LABELS));
const scriptSuffixes = new Map<string | null, LocalizedText>(Object.entries(SCRIPT_SUFFIXES));

export function getFieldLabel(
  key: FieldKey,
  category: Category,
  qualifier: string | null = null,
): LocalizedText {
  const label = qualifierLabels.get(qualifier) ?? CATEGORY_LABELS[category]?.[key] ?? KEY_LABELS[key];
  const suffix = scriptSuffixes.get(qualifier);
  return suffix ? mapLanguages((language) => `${label[language]} ${suffix[language]}`) : label;
}

/** Writes `date` in the default calendar of each language: Solar Hijri in Persian, otherwise Gregorian. */
export function formatDateValue(date: IsoDate): LocalizedText {
  return mapLanguages((language) => formatDate(date, { language, calendar: getDefaultCalendar(language) }));
}

export function formatAmountValue(amountMinor: number, currency: string | null): LocalizedText {
  return mapLanguages((language) => formatAmount(amountMinor, currency, language));
}
