import type { Category } from './document';
import type { ExtractedField } from './extracted-field';
import type { Task } from './task';
import type { IsoDate } from './time';

const KEY_DATE_KEYS = ['expiry_date', 'due_date', 'payment_date'] as const;
export type KeyDateKey = (typeof KEY_DATE_KEYS)[number];

/** A document is "expiring" from this many days before its expiry date. */
export const EXPIRING_DAY_COUNT = 90;

export interface KeyDate {
  key: KeyDateKey;
  dateValue: IsoDate;
}

function listPreferredKeys(category: Category): readonly KeyDateKey[] {
  const isPayable = category === 'bill' || category === 'letter';
  return isPayable ? ['due_date', 'expiry_date', 'payment_date'] : KEY_DATE_KEYS;
}

/**
 * Returns the field that holds the date that matters most for a document of `category`.
 * Among fields with the same key, the one without a qualifier wins.
 */
export function findKeyDateField<Field extends Pick<ExtractedField, 'key' | 'qualifier' | 'dateValue'>>(
  category: Category,
  fields: readonly Field[],
): (Field & KeyDate) | null {
  for (const key of listPreferredKeys(category)) {
    const candidates = fields.filter(
      (field): field is Field & KeyDate => field.key === key && field.dateValue !== null,
    );
    const keyDateField = candidates.find((field) => field.qualifier === null) ?? candidates[0];
    if (keyDateField) return keyDateField;
  }
  return null;
}

/**
 * Returns what the tasks made from the field `fieldId` say about that due date. Other tasks are ignored, because
 * completing "Dispute this charge" does not pay a bill.
 */
export function getDueDateStatus(
  fieldId: string,
  documentTasks: readonly Pick<Task, 'sourceFieldId' | 'completedAt'>[],
): 'open' | 'completed' | 'untracked' {
  const trackingTasks = documentTasks.filter((task) => task.sourceFieldId === fieldId);
  if (trackingTasks.length === 0) return 'untracked';
  return trackingTasks.every((task) => task.completedAt !== null) ? 'completed' : 'open';
}
