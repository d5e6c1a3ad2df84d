import type { Services } from '../../services/services';
import { reconcileReminders } from '../reminders/reconcile-reminders';
import { syncNow } from '../sync/sync-now';
import { writeWidgetSnapshot } from '../widgets/write-widget-snapshot';

/** The work of the periodic background task, which runs without React. */
export async function refreshInBackground(services: Services): Promise<void> {
  // Reminders also go first, because the system may end the task during a long sync.
  await reconcileReminders(services);
  await syncNow(services);
  await reconcileReminders(services);
  await writeWidgetSnapshot(services);
}
