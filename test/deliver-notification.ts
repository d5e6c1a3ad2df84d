import type { LocalNotification } from '../src/services/reminders/notifications';
import { reconcileReminders } from '../src/use-cases/reminders/reconcile-reminders';
import type { TestServices } from './create-test-services';

/** Schedules the reminders, moves the clock to `isoDateTime`, and returns the last notification that has fired. */
export async function deliverNotification(
  services: TestServices,
  isoDateTime: string,
): Promise<LocalNotification> {
  await reconcileReminders(services);
  services.clock.setTime(isoDateTime);
  const notification = services.notifications.deliverDueNotifications().at(-1);
  if (!notification) throw new Error(`A notification must be due at ${isoDateTime}`);
  return notification;
}
