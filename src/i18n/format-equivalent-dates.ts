import { selectCalendar } from '../domain/calendars';
import type { Locale } from '../domain/settings';
import type { Calendar, IsoDate } from '../domain/time';
import { formatDate } from './format-date';
import { joinDetails } from './join-details';

/** Writes `date` in the Gregorian and the printed calendar, where they differ from that of `locale`. */
export function formatEquivalentDates(
  date: IsoDate,
  printedCalendar: Calendar | null,
  locale: Locale,
): string {
  const calendars = new Set<Calendar>(['gregorian', printedCalendar ?? 'gregorian']);
  calendars.delete(selectCalendar(date, locale.calendar));
  return joinDetails(
    [...calendars].map((calendar) => formatDate(date, { ...locale, calendar })),
    locale.language,
  );
}
