import type { LocalizedText } from '../../domain/trilingual';
import type { TaskRule } from './document-type';

/** The days before an expiry on which to remind, by how long the renewal takes. */
export const EARLY_REMINDER_DAYS = {
  passport: [270, 180, 30],
  permit: [60, 30, 7],
  tenancy: [100, 30],
  standard: [30, 7],
};

/** Returns the rule for "Renew `object`". The Arabic `object` is in its definite form. */
export function defineRenewalTask(object: LocalizedText, earlyReminderDays: readonly number[]): TaskRule {
  return {
    action: 'renew',
    title: { en: `Renew ${object.en}`, ar: `تجديد ${object.ar}`, fa: `تمدید ${object.fa}` },
    dateKey: 'expiry_date',
    earlyReminderDays,
    condition: 'dated',
  };
}
