import { findLiveRecord } from '../../database/queries/records';
import type { Language } from '../../domain/language';
import { getText } from '../../domain/trilingual';
import type { Services } from '../../services/services';
import { assertPaidPlan } from '../plan/plan-limits';

/** Copies the value of the row `fieldId` in `language`. A card number is copied in full, for a payment form. */
export async function copyField(services: Services, fieldId: string, language: Language): Promise<void> {
  assertPaidPlan(services.database, 'copy');
  const field = findLiveRecord(services.database, 'ExtractedField', fieldId);
  if (!field) throw new Error(`No field exists with fieldId ${fieldId}`);
  await services.textSharing.copyText(getText(field.value, language));
}
