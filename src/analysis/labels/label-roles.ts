import { AMOUNT_LABELS } from './amount-labels';
import { DATE_LABELS, type DATE_PREPOSITIONS } from './date-labels';
import { IDENTIFIER_LABELS } from './identifier-labels';
import { TEXT_LABELS } from './text-labels';

export const LABELS_BY_VALUE_KIND = {
  date: DATE_LABELS,
  amount: AMOUNT_LABELS,
  identifier: IDENTIFIER_LABELS,
  text: TEXT_LABELS,
};

export type ValueKind = keyof typeof LABELS_BY_VALUE_KIND;

/** What a printed label says about its value. A document type maps roles to its fields. */
export type LabelRole =
  | keyof typeof DATE_LABELS
  | keyof typeof DATE_PREPOSITIONS
  | 'range_start'
  | 'range_end'
  | keyof typeof AMOUNT_LABELS
  | keyof typeof IDENTIFIER_LABELS
  | keyof typeof TEXT_LABELS;
