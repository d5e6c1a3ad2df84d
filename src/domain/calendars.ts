import {
  CalendarDate,
  GregorianCalendar,
  parseDate,
  PersianCalendar,
  toCalendar,
} from '@internationalized/date';
import umalqura from '@umalqura/core';

import type { Calendar, IsoDate } from './time';

/** A date in some calendar. `month` and `day` start at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** The supported years. The Umm al-Qura table ends with 1500 (November 2077). */
export const YEAR_RANGES: Record<Calendar, { min: number; max: number }> = {
  gregorian: { min: 1900, max: 2199 },
  solar_hijri: { min: 1200, max: 1577 },
  umm_al_qura: { min: 1318, max: 1500 },
};

const UMM_AL_QURA_DATE_RANGE = { min: '1900-04-30', max: '2077-11-16' };

const gregorianCalendar = new GregorianCalendar();
/** Uses the 33-year arithmetic. */
const persianCalendar = new PersianCalendar();

export function getMonthLength(calendar: Calendar, year: number, month: number): number {
  if (calendar === 'umm_al_qura') return umalqura.$.getDaysInMonth(year, month);
  const system = calendar === 'solar_hijri' ? persianCalendar : gregorianCalendar;
  return system.getDaysInMonth(new CalendarDate(system, year, month, 1));
}

function isSupportedYear(calendar: Calendar, year: number): boolean {
  return year >= YEAR_RANGES[calendar].min && year <= YEAR_RANGES[calendar].max;
}

/** Returns the Gregorian date of `parts`, or null when `calendar` has no such day in its supported years. */
export function toIsoDate({ year, month, day }: DateParts, calendar: Calendar): IsoDate | null {
  const isValidMonth = isSupportedYear(calendar, year) && month >= 1 && month <= 12;
  if (!(isValidMonth && day >= 1 && day <= getMonthLength(calendar, year, month))) return null;
  switch (calendar) {
    case 'gregorian':
      return new CalendarDate(year, month, day).toString();
    case 'solar_hijri':
      return toCalendar(new CalendarDate(persianCalendar, year, month, day), gregorianCalendar).toString();
    case 'umm_al_qura': {
      const { gy, gm, gd } = umalqura.$.hijriToGregorian(year, month, day);
      return new CalendarDate(gy, gm + 1, gd).toString();
    }
  }
}

/** Returns `calendar`, or Gregorian when `date` lies outside the Umm al-Qura table. */
export function selectCalendar(date: IsoDate, calendar: Calendar): Calendar {
  const isOutsideTable = date < UMM_AL_QURA_DATE_RANGE.min || date > UMM_AL_QURA_DATE_RANGE.max;
  return calendar === 'umm_al_qura' && isOutsideTable ? 'gregorian' : calendar;
}

/** Returns `date` in `calendar`. Throws outside the Umm al-Qura table; see `selectCalendar`. */
export function toDateParts(date: IsoDate, calendar: Calendar): DateParts {
  const gregorianDate = parseDate(date);
  if (calendar === 'umm_al_qura') {
    // The library subtracts local timestamps, so midnight can fall on the previous day under daylight saving.
    const localNoon = new Date(gregorianDate.year, gregorianDate.month - 1, gregorianDate.day, 12);
    const { hy, hm, hd } = umalqura.$.gregorianToHijri(localNoon);
    return { year: hy, month: hm, day: hd };
  }
  const { year, month, day } =
    calendar === 'solar_hijri' ? toCalendar(gregorianDate, persianCalendar) : gregorianDate;
  return { year, month, day };
}

/**
 * Adds `monthCount` months of `calendar` to `date`, limiting the day to the length of the target month.
 * Returns null when either date is outside the supported years.
 */
export function addMonths(date: IsoDate, monthCount: number, calendar: Calendar): IsoDate | null {
  if (selectCalendar(date, calendar) !== calendar) return null;
  const start = toDateParts(date, calendar);
  const monthIndex = start.year * 12 + (start.month - 1) + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  if (!isSupportedYear(calendar, year)) return null;
  return toIsoDate(
    { year, month, day: Math.min(start.day, getMonthLength(calendar, year, month)) },
    calendar,
  );
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}
