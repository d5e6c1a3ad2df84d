import type { Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { startDerivedDataUpdates } from '../launch/start-derived-data-updates';
import { reconcileReminders } from './reconcile-reminders';

export function startReminders(services: Services): Unsubscribe {
  return startDerivedDataUpdates(services, () => void reconcileReminders(services));
}
