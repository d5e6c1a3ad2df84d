import type { ReminderServices } from '../../services/reminders/reminder-services';

export function createPlatformReminderServices(): ReminderServices {
  return {};
}
