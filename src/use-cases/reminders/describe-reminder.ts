import type { TaskListItem } from '../../database/queries/task-lists';
import { maskIdentifiers } from '../../domain/mask-identifiers';
import type { Reminder } from '../../domain/reminder-times';
import type { Locale } from '../../domain/settings';
import { getLocalDueDate, getTaskState } from '../../domain/task-state';
import { countDaysBetween, toZonedTime } from '../../domain/time';
import { getText } from '../../domain/trilingual';
import { isolateGroupedNumbers } from '../../i18n/bidi';
import { formatAmount } from '../../i18n/format-amount';
import { formatShortDate, formatTime } from '../../i18n/format-date';
import { joinDetails } from '../../i18n/join-details';
import { nameDocument } from '../../i18n/name-document';
import { getTranslator } from '../../i18n/translator';

/** Describes the deadline as seen from the moment at which the reminder fires. */
function describeDeadline(
  { task, triggerAt }: Reminder,
  isDateUnconfirmed: boolean,
  locale: Locale,
  timeZone: string,
): string | null {
  const t = getTranslator(locale.language);
  const dueDate = getLocalDueDate(task, timeZone);
  if (dueDate === null) return null;
  const triggerTime = toZonedTime(triggerAt, timeZone);
  const date = formatShortDate(dueDate, locale, triggerTime.date);
  const deadline =
    task.dueAt === null
      ? date
      : t('reminders.due.dateAndTime', {
          date,
          time: formatTime(toZonedTime(task.dueAt, timeZone), locale.language),
        });

  if (isDateUnconfirmed) return t('reminders.due.unconfirmed', { deadline });
  if (getTaskState(task, triggerTime) === 'late') return t('reminders.due.late', { deadline });
  const dayCount = countDaysBetween(triggerTime.date, dueDate);
  if (dayCount === 0) return t('reminders.due.today', { deadline });
  if (dayCount === 1) return t('reminders.due.tomorrow', { deadline });
  return t('reminders.due.inDays', { count: dayCount, deadline });
}

/** Returns the text of `reminder`, without any ID or card number. `item` is the stored task that it derives from. */
export function describeReminder(
  reminder: Reminder,
  item: TaskListItem,
  locale: Locale,
  timeZone: string,
): { title: string; body: string } {
  const { language } = locale;
  const { kind, owner } = nameDocument(item.documentTitle, item.personName, language);
  const documentName = maskIdentifiers(joinDetails([kind, owner], language));
  const amount =
    item.amountMinor !== null && reminder.task.id === item.id
      ? formatAmount(item.amountMinor, item.currency, language)
      : null;
  const lines = [
    describeDeadline(reminder, item.isDateUnconfirmed, locale, timeZone),
    joinDetails([documentName, amount], language),
  ];
  const title = maskIdentifiers(getText(item.title, language));
  const body = lines.filter(Boolean).join('\n');
  return language === 'en'
    ? { title, body }
    : { title: isolateGroupedNumbers(title), body: isolateGroupedNumbers(body) };
}
