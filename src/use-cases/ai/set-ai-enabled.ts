import { updateSettings } from '../../database/queries/settings';
import type { Services } from '../../services/services';
import { assertPaidPlan } from '../plan/plan-limits';

export function setAiEnabled(services: Services, aiEnabled: boolean): void {
  if (aiEnabled) assertPaidPlan(services.database, 'ai_analysis');
  updateSettings(services, { aiEnabled });
}
