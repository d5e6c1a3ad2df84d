import type { TaskListItem } from '../../database/queries/task-lists';
import type { Language } from '../../domain/language';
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
  if (getTaskState({ ...task, completedAt: null }, triggerTime) === 'late')
    return t('reminders.due.late', { deadline });
  const dayCount = countDaysBetween(triggerTime.date, dueDate);
  if (dayCount === 0) return t('reminders.due.today', { deadline });
  if (dayCount === 1) return t('reminders.due.tomorrow', { deadline });
  return t('reminders.due.inDays', { count: dayCount, deadline });
}

function describeDocument(reminder: Reminder, storedTask: TaskListItem, language: Language): string {
  const { documentTitle, personName, amountMinor, currency } = storedTask;
  const { kind, owner } = nameDocument(documentTitle, personName, language);
  // The amount of a bill does not apply to later occurrences.
  const amount =
    amountMinor !== null && reminder.task.id === storedTask.id
      ? formatAmount(amountMinor, currency, language)
      : null;
  return joinDetails([maskIdentifiers(joinDetails([kind, owner], language)), amount], language);
}

type DescribeReminder = (reminder: Reminder, storedTask: TaskListItem) => { title: string; body: string };

/** Returns a function that writes the text of a reminder, without any ID or card number. */
export function createReminderDescriber(locale: Locale, timeZone: string): DescribeReminder {
  const { language } = locale;
  // Translation is the slowest step, and the reminders of a busy day share their first line.
  const deadlineLines = new Map<string, string | null>();

  function getDeadlineLine(reminder: Reminder, isDateUnconfirmed: boolean): string | null {
    const key = [reminder.task.dueDate, reminder.task.dueAt, reminder.triggerAt, isDateUnconfirmed].join();
    const line = deadlineLines.get(key) ?? describeDeadline(reminder, isDateUnconfirmed, locale, timeZone);
    deadlineLines.set(key, line);
    return line;
  }

  return (reminder, storedTask) => {
    const title = maskIdentifiers(getText(storedTask.title, language));
    const lines = [
      getDeadlineLine(reminder, storedTask.isDateUnconfirmed),
      describeDocument(reminder, storedTask, language),
    ];
    const body = lines.filter(Boolean).join('\n');
    return language === 'en'
      ? { title, body }
      : { title: isolateGroupedNumbers(title), body: isolateGroupedNumbers(body) };
  };
}
