import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { reconcileReminders } from './reconcile-reminders';

/** Reconciles now, after every write, and on foreground, which follows any change of permission or time zone. */
export function startReminders(services: Services): Unsubscribe {
  const requestReconciliation = () => void reconcileReminders(services);
  requestReconciliation();
  return combineSubscriptions(
    services.changes.subscribe(({ subject }) => {
      if (subject === 'records' || subject === 'settings') requestReconciliation();
    }),
    services.lifecycle.subscribe((state) => {
      if (state === 'active') requestReconciliation();
    }),
  );
}
