import type { Database, DatabaseServices } from '../../database/database';
import { addReminderInteraction, hasReminderInteraction } from '../../database/queries/reminder-interactions';
import type { Locale } from '../../domain/settings';
import type { ZonedTime } from '../../domain/time';
import type { LocalNotification } from '../../services/reminders/notifications';
import type { Services } from '../../services/services';
import { planNotifications } from './plan-notifications';
import { reconcileReminders } from './reconcile-reminders';

const PERMISSION_PROMPT_KEY = 'permission-prompt';

/** Returns the first notification ahead, which the permission prompt previews. Null once the prompt was answered. */
export function findPromptNotification(
  database: Database,
  now: ZonedTime,
  locale: Locale,
): LocalNotification | null {
  if (hasReminderInteraction(database, PERMISSION_PROMPT_KEY)) return null;
  return planNotifications(database, now, locale, new Set())[0] ?? null;
}

export function dismissPermissionPrompt({ database, changes }: DatabaseServices): void {
  addReminderInteraction(database, PERMISSION_PROMPT_KEY);
  changes.emit({ subject: 'device_state' });
}

/** Shows the system's prompt, or the system settings when it no longer appears, and schedules what is allowed. */
export async function enableNotifications(services: Services): Promise<void> {
  const { notifications, device } = services;
  if ((await notifications.getPermission()) === 'requestable') await notifications.requestPermission();
  else await device.openSystemSettings();
  await reconcileReminders(services);
}
