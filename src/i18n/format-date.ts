import { getWeekdayIndex, selectCalendar, toDateParts } from '../domain/calendars';
import type { Language } from '../domain/language';
import type { Locale } from '../domain/settings';
import type { IsoDate, TimeOfDay } from '../domain/time';
import { MONTH_NAMES, WEEKDAY_NAMES } from './date-names';
import { localizeDigits } from './format-number';

function formatDateParts(date: IsoDate, { language, calendar: preferredCalendar }: Locale) {
  const calendar = selectCalendar(date, preferredCalendar);
  const { year, month, day } = toDateParts(date, calendar);
  const monthName = MONTH_NAMES[calendar][language][month - 1] ?? '';
  return {
    day: localizeDigits(day, language),
    month: monthName,
    shortMonth: language === 'en' && calendar === 'gregorian' ? monthName.slice(0, 3) : monthName,
    year: localizeDigits(year, language),
  };
}

/** `12 January 2027` */
export function formatDate(date: IsoDate, locale: Locale): string {
  const { day, month, year } = formatDateParts(date, locale);
  return `${day} ${month} ${year}`;
}

/** `12 January` */
export function formatDayAndMonth(date: IsoDate, locale: Locale): string {
  const { day, month } = formatDateParts(date, locale);
  return `${day} ${month}`;
}

/** `12 Jan`, or `12 Jan 2029` when the year differs from that of `today`. */
export function formatShortDate(date: IsoDate, locale: Locale, today: IsoDate): string {
  const { day, shortMonth, year } = formatDateParts(date, locale);
  const isCurrentYear = year === formatDateParts(today, locale).year;
  return isCurrentYear ? `${day} ${shortMonth}` : `${day} ${shortMonth} ${year}`;
}

/** `Tuesday` */
export function formatWeekday(date: IsoDate, language: Language): string {
  return WEEKDAY_NAMES[language][getWeekdayIndex(date)] ?? '';
}

/** `09:00`, on the 24-hour clock. */
export function formatTime({ hour, minute }: TimeOfDay, language: Language): string {
  return localizeDigits([hour, minute].map((part) => String(part).padStart(2, '0')).join(':'), language);
}
