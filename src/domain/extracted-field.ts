import type { Language } from './language';
import type { BoundingBox } from './recognized-line';
import type { StoredRecord } from './stored-record';
import type { Calendar, IsoDate } from './time';
import type { Trilingual } from './trilingual';

export const DATE_FIELD_KEYS = [
  'issue_date',
  'expiry_date',
  'due_date',
  'payment_date',
  'birth_date',
] as const;
export type DateFieldKey = (typeof DATE_FIELD_KEYS)[number];

export const FIELD_KEYS = [
  'holder_name',
  'document_number',
  'issuing_authority',
  'issue_place',
  ...DATE_FIELD_KEYS,
  'amount',
  'reference',
  'card_number',
  'custom',
] as const;
export type FieldKey = (typeof FIELD_KEYS)[number];

export const FIELD_REVIEW_REASONS = [
  'ambiguous_date_order',
  'ambiguous_calendar',
  'derived_expiry',
  'expiry_before_issue',
  'implausible_date',
  'conflicting_values',
  'missing_label',
  'ambiguous_amount',
  'checksum_failed',
  'unverified_digits',
  'low_confidence',
] as const;
export type FieldReviewReason = (typeof FIELD_REVIEW_REASONS)[number];

/** One interpretation of a printed date. */
export interface DateReading {
  date: IsoDate;
  calendar: Calendar;
}

export interface ExtractedField extends StoredRecord {
  documentId: string;
  key: FieldKey;
  /** Distinguishes rows with the same `key`, such as `payment_id`. The pair is stable across analyses. */
  qualifier: string | null;
  label: Trilingual;
  value: Trilingual;
  /** True when `value` is identical in all languages. */
  verbatim: boolean;
  /** The languages in which `value` is the untranslated original. */
  untranslatedLanguages: Language[];
  dateValue: IsoDate | null;
  sourceCalendar: Calendar | null;
  /** The other readings of the printed date that review offers. */
  alternativeDates: DateReading[];
  /** In minor units of `currency`. Negative for a credit balance. */
  amountMinor: number | null;
  /** An ISO 4217 code. */
  currency: string | null;
  /** True when the user confirmed, corrected or removed the value, so analysis must not overwrite it. */
  valueEdited: boolean;
  isCustom: boolean;
  masked: boolean;
  order: number;
  printedText: string | null;
  sourcePageId: string | null;
  boundingBox: BoundingBox | null;
  reviewReasons: FieldReviewReason[];
}

export function isDateFieldKey(key: FieldKey): key is DateFieldKey {
  return DATE_FIELD_KEYS.some((dateKey) => dateKey === key);
}
