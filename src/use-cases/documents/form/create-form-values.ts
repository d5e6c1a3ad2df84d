import type { FieldIdentity } from '../../../domain/document-analysis';
import { type ExtractedField, isDateFieldKey } from '../../../domain/extracted-field';
import { mapLanguages } from '../../../domain/language';
import { toDecimalString } from '../../../domain/money';
import type { Locale } from '../../../domain/settings';
import type { Calendar } from '../../../domain/time';
import { getText, type Trilingual } from '../../../domain/trilingual';
import { formatDate } from '../../../i18n/format-date';
import { formatNumber } from '../../../i18n/format-number';
import type { DocumentState } from '../document-state';
import type { DocumentFormValues, RowValues } from './document-form-schema';
import type { Readings } from './readings';

/** What a row assumes where the user types no calendar or currency. */
export interface RowDefaults {
  hijriCalendar: Calendar | null;
  currency: string | null;
}

export const EMPTY_READINGS: Readings = mapLanguages(() => null);

export const EMPTY_FORM_VALUES: DocumentFormValues = {
  title: EMPTY_READINGS,
  summary: EMPTY_READINGS,
  category: 'other',
  personName: '',
  rows: [],
};

export const EMPTY_CUSTOM_ROW = {
  kind: 'custom',
  fieldId: null,
  key: 'custom',
  qualifier: null,
  label: EMPTY_READINGS,
  value: EMPTY_READINGS,
} satisfies RowValues;

/** Returns the Hijri calendar of the document's own dates, or else the user's, or null when neither has one. */
export function findHijriCalendar(
  fields: readonly ExtractedField[],
  userCalendar: Calendar,
): Calendar | null {
  const calendars = [...fields.map((field) => field.sourceCalendar), userCalendar];
  return calendars.find((calendar) => calendar !== null && calendar !== 'gregorian') ?? null;
}

export function createEmptyRow(
  { key, qualifier }: FieldIdentity,
  { hijriCalendar, currency }: RowDefaults,
): RowValues {
  const row = { fieldId: null, key, qualifier };
  if (isDateFieldKey(key)) return { ...row, kind: 'date', key, text: '', hijriCalendar };
  if (key === 'amount') return { ...row, kind: 'amount', text: '', currency, isCredit: false };
  if (key === 'issue_place' || key === 'custom') return { ...row, kind: 'free_text', value: EMPTY_READINGS };
  if (key === 'card_number') return { ...row, kind: 'card', text: '' };
  return { ...row, kind: 'verbatim', text: '' };
}

function getReadings(text: Trilingual): Readings {
  return mapLanguages((language) => text[language]);
}

function createRow(
  field: ExtractedField,
  { language, calendar }: Locale,
  hijriCalendar: Calendar | null,
): RowValues {
  const { key, qualifier, dateValue, amountMinor, currency } = field;
  const row = { fieldId: field.id, key, qualifier };
  if (field.isCustom)
    return { ...row, kind: 'custom', label: getReadings(field.label), value: getReadings(field.value) };
  if (isDateFieldKey(key)) {
    // In its printed calendar, so that the user can compare it with the page.
    const text = dateValue
      ? formatDate(dateValue, { language, calendar: field.sourceCalendar ?? calendar })
      : '';
    return { ...row, kind: 'date', key, text, hijriCalendar };
  }
  if (amountMinor !== null) {
    const text = formatNumber(toDecimalString(Math.abs(amountMinor), currency), language);
    return { ...row, kind: 'amount', text, currency, isCredit: amountMinor < 0 };
  }
  if (key === 'card_number') return { ...row, kind: 'card', text: getText(field.value, language) };
  if (field.verbatim) return { ...row, kind: 'verbatim', text: getText(field.value, language) };
  return { ...row, kind: 'free_text', value: getReadings(field.value) };
}

export function createFormValues({ document, fields }: DocumentState, locale: Locale): DocumentFormValues {
  const hijriCalendar = findHijriCalendar(fields, locale.calendar);
  return {
    title: getReadings(document.title),
    summary: getReadings(document.summary),
    category: document.category,
    personName: document.personName ?? '',
    rows: fields.map((field) => createRow(field, locale, hijriCalendar)),
  };
}
