import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Category } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';
import { EXPIRING_DAY_COUNT, getDueDateStatus, type KeyDate } from '../../domain/key-date';
import type { Locale } from '../../domain/settings';
import type { Task } from '../../domain/task';
import { DUE_SOON_DAY_COUNT } from '../../domain/task-state';
import { countDaysBetween, type IsoDate } from '../../domain/time';
import { formatShortDate } from '../../i18n/format-date';
import { getTranslator, type Translate } from '../../i18n/translator';
import type { BadgeProps } from '../../ui/feedback/badge';

const EXPIRY_WARNING_DAY_COUNT = 30;
const MIN_MONTH_COUNT_FOR_YEARS = 24;

interface TimeLeftSubject {
  category: Category;
  /** The result of `findKeyDateField`. */
  keyDateField: KeyDate & Pick<ExtractedField, 'id' | 'reviewReasons'>;
  /** The document's tasks. */
  tasks: readonly Pick<Task, 'sourceFieldId' | 'completedAt'>[];
}

/** Rounds down, so that a badge never promises more time than is left. */
function countWholeMonthsBetween(start: IsoDate, end: IsoDate): number {
  const [startDate, endDate] = [new Date(start), new Date(end)];
  const monthCount =
    (endDate.getUTCFullYear() - startDate.getUTCFullYear()) * 12 +
    endDate.getUTCMonth() -
    startDate.getUTCMonth();
  return endDate.getUTCDate() < startDate.getUTCDate() ? monthCount - 1 : monthCount;
}

function getExpiryBadge(expiryDate: IsoDate, today: IsoDate, t: Translate): BadgeProps {
  const dayCount = countDaysBetween(today, expiryDate);
  if (dayCount < 0) return { label: t('deadline.expired'), tone: 'danger' };
  if (dayCount === 0) return { label: t('deadline.expiresToday'), tone: 'warning' };
  if (dayCount <= EXPIRING_DAY_COUNT) {
    const tone = dayCount <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'neutral';
    return { label: t('deadline.daysLeft', { count: dayCount }), tone };
  }
  const monthCount = countWholeMonthsBetween(today, expiryDate);
  const label =
    monthCount < MIN_MONTH_COUNT_FOR_YEARS
      ? t('deadline.monthsLeft', { count: monthCount })
      : t('deadline.yearsLeft', { count: Math.floor(monthCount / 12) });
  return { label, tone: 'neutral' };
}

function getDueBadge(
  { category, keyDateField, tasks }: TimeLeftSubject,
  today: IsoDate,
  locale: Locale,
): BadgeProps {
  const t = getTranslator(locale.language);
  const status = getDueDateStatus(keyDateField.id, tasks);
  if (status === 'completed') {
    return { label: t(category === 'bill' ? 'deadline.paid' : 'deadline.done'), tone: 'accent', icon: Check };
  }
  const dayCount = countDaysBetween(today, keyDateField.dateValue);
  const date = formatShortDate(keyDateField.dateValue, locale, today);
  if (dayCount < 0) {
    return status === 'open'
      ? { label: t('deadline.overdue'), tone: 'danger' }
      : { label: t('deadline.wasDueOn', { date }), tone: 'neutral' };
  }
  if (dayCount === 0) return { label: t('deadline.dueToday'), tone: 'warning' };
  if (dayCount === 1) return { label: t('deadline.dueTomorrow'), tone: 'warning' };
  return {
    label: t('deadline.dueOn', { date }),
    tone: dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral',
  };
}

/** Returns the badge for a document's key date. For a flagged date it asks for a check and states no time left. */
export function getTimeLeftBadge(subject: TimeLeftSubject, today: IsoDate, locale: Locale): BadgeProps {
  const t = getTranslator(locale.language);
  const { key, dateValue, reviewReasons } = subject.keyDateField;
  if (reviewReasons.length > 0)
    return { label: t('deadline.checkDate'), tone: 'warning', icon: TriangleAlert };
  if (key === 'expiry_date') return getExpiryBadge(dateValue, today, t);
  if (key === 'payment_date' && subject.category === 'receipt') {
    return {
      label: t('deadline.paidOn', { date: formatShortDate(dateValue, locale, today) }),
      tone: 'neutral',
    };
  }
  return getDueBadge(subject, today, locale);
}
