import type { Database } from '../../database/database';
import { getTaskItemsById } from '../../database/queries/task-lists';
import type { Reminder } from '../../domain/reminder-times';
import type { Locale } from '../../domain/settings';
import { MS_PER_DAY, MS_PER_MINUTE, type ZonedTime } from '../../domain/time';
import { getTranslator } from '../../i18n/translator';
import type { LocalNotification } from '../../services/reminders/notifications';
import { createReminderDescriber } from './create-reminder-describer';
import { selectReminders } from './select-reminders';

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

function createOpenAppNotice(lastReminder: Reminder, locale: Locale): LocalNotification {
  const t = getTranslator(locale.language);
  return {
    id: 'open-app-notice',
    triggerAt: lastReminder.triggerAt + MS_PER_MINUTE,
    title: t('reminders.notice.title'),
    body: t('reminders.notice.body'),
    target: null,
  };
}

/**
 * Returns the notifications that should be pending at `now`: the earliest reminders and, when more remain, a notice.
 * A reminder of the last day is included while it is among `pendingIds`, because it has not been delivered: an
 * inexact alarm runs late, and a flight east moves 09:00 into the past.
 */
export function planNotifications(
  database: Database,
  now: ZonedTime,
  locale: Locale,
  pendingIds: ReadonlySet<string>,
): LocalNotification[] {
  const isEligible = ({ id, triggerAt }: Reminder) =>
    triggerAt > now.timestamp - (pendingIds.has(id) ? MS_PER_DAY : 0);
  const earliestReminders = selectReminders(database, now, MAX_REMINDER_COUNT + 1, isEligible);
  const reminders = earliestReminders.slice(0, MAX_REMINDER_COUNT);
  const itemsById = getTaskItemsById(
    database,
    reminders.map(({ storedTaskId }) => storedTaskId),
  );

  const describeReminder = createReminderDescriber(locale, now.timeZone);
  const notifications = reminders.flatMap((reminder): LocalNotification[] => {
    const { id, triggerAt, task, storedTaskId } = reminder;
    const item = itemsById.get(storedTaskId);
    const target = { taskId: task.id, seriesId: task.repeatRule?.seriesId ?? null };
    return item ? [{ id, triggerAt, target, ...describeReminder(reminder, item) }] : [];
  });

  const lastReminder = reminders.at(-1);
  const hasMoreReminders = earliestReminders.length > MAX_REMINDER_COUNT;
  return lastReminder && hasMoreReminders
    ? [...notifications, createOpenAppNotice(lastReminder, locale)]
    : notifications;
}
