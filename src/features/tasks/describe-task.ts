import type { TaskListItem } from '../../database/queries/task-lists';
import type { Locale } from '../../domain/settings';
import { getLocalDueDate, getTaskState, isDueSoon } from '../../domain/task-state';
import { countDaysBetween, type IsoDate, toZonedTime, type ZonedTime } from '../../domain/time';
import { formatAmount } from '../../i18n/format-amount';
import { formatShortDate, formatTime } from '../../i18n/format-date';
import { joinDetails } from '../../i18n/join-details';
import { nameDocument } from '../../i18n/name-document';
import { getTranslator, type Translate } from '../../i18n/translator';
import type { Tone } from '../../ui/theme/tokens';

/** Above this, the badge of a late task omits the number of days. */
const MAX_LATE_DAY_COUNT = 99;
/** Keeps an amount on the line of its currency. */
const NO_BREAK_SPACE = '\u00a0';

interface TaskBadge {
  label: string;
  tone: Tone;
}

interface TaskDescription {
  details: string;
  badge: TaskBadge | null;
}

/** Returns the time left of a task that is late or due soon, and null for any other. */
function describeUrgency(
  task: TaskListItem,
  dueDate: IsoDate,
  now: ZonedTime,
  t: Translate,
): TaskBadge | null {
  const dayCount = Math.abs(countDaysBetween(now.date, dueDate));
  if (getTaskState(task, now) === 'late') {
    const hasDayCount = dayCount > 0 && dayCount <= MAX_LATE_DAY_COUNT;
    return {
      label: hasDayCount ? t('tasks.row.daysLate', { count: dayCount }) : t('tasks.row.late'),
      tone: 'danger',
    };
  }
  if (!isDueSoon(task, now)) return null;
  if (dayCount === 0) return { label: t('tasks.row.today'), tone: 'warning' };
  if (dayCount === 1) return { label: t('tasks.row.tomorrow'), tone: 'warning' };
  return { label: t('tasks.row.inDays', { count: dayCount }), tone: 'warning' };
}

/** Returns the badge of a task's row and its second line, which is kept short enough for one line. */
export function describeTask(task: TaskListItem, locale: Locale, now: ZonedTime): TaskDescription {
  const { language } = locale;
  const t = getTranslator(language);
  const { kind, owner } = nameDocument(task.documentTitle, task.personName, language);
  const fact =
    task.amountMinor === null
      ? owner
      : formatAmount(task.amountMinor, task.currency, language).replace(' ', NO_BREAK_SPACE);
  const repeatLabel = task.isRepeating ? t('tasks.row.repeats') : null;
  const formatDetails = (...parts: (string | null)[]) => joinDetails([...parts, repeatLabel], language);

  const dueDate = getLocalDueDate(task, now.timeZone);
  if (dueDate === null) return { details: formatDetails(kind, fact), badge: null };
  const date = formatShortDate(dueDate, locale, now.date);

  if (task.isDateUnconfirmed) {
    return {
      details: formatDetails(fact ?? kind, t('tasks.row.unconfirmedDate', { date })),
      badge: task.completedAt === null ? { label: t('deadline.checkDate'), tone: 'warning' } : null,
    };
  }
  const time = task.dueAt === null ? null : formatTime(toZonedTime(task.dueAt, now.timeZone), language);
  const urgency = describeUrgency(task, dueDate, now, t);
  if (!urgency) return { details: formatDetails(kind, fact, time), badge: { label: date, tone: 'neutral' } };
  return { details: formatDetails(kind, fact ?? date, time), badge: urgency };
}
