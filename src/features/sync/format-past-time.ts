import type { Locale } from '../../domain/settings';
import { type Timestamp, toZonedTime, type ZonedTime } from '../../domain/time';
import { formatShortDate, formatTime } from '../../i18n/format-date';
import { getTranslator } from '../../i18n/translator';

/** `today at 09:00`, or `2 Jan at 09:00` */
export function formatPastTime(timestamp: Timestamp, now: ZonedTime, locale: Locale): string {
  const t = getTranslator(locale.language);
  const pastTime = toZonedTime(timestamp, now.timeZone);
  const time = formatTime(pastTime, locale.language);
  if (pastTime.date === now.date) return t('sync.time.today', { time });
  return t('sync.time.otherDay', { date: formatShortDate(pastTime.date, locale, now.date), time });
}
