import {
  getMonthLength,
  getWeekdayIndex,
  selectCalendar,
  toDateParts,
  toIsoDate,
  YEAR_RANGES,
} from '../../domain/calendars';
import { addDays, type Calendar, type IsoDate } from '../../domain/time';

const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** `month` starts at 1. */
export interface CalendarMonth {
  calendar: Calendar;
  year: number;
  month: number;
}

interface DayCell {
  day: number;
  date: IsoDate;
}

/** Moves by `monthCount` months, and stops at the first or last month that the calendar supports. */
export function shiftMonth({ calendar, year, month }: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = year * MONTHS_PER_YEAR + (month - 1) + monthCount;
  const shiftedYear = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const { min, max } = YEAR_RANGES[calendar];
  if (shiftedYear < min) return { calendar, year: min, month: 1 };
  if (shiftedYear > max) return { calendar, year: max, month: MONTHS_PER_YEAR };
  return { calendar, year: shiftedYear, month: (monthIndex % MONTHS_PER_YEAR) + 1 };
}

/** Returns the month of `value`, or that of `today` when `value` is null or outside `calendar`. */
export function getInitialMonth(value: IsoDate | null, today: IsoDate, calendar: Calendar): CalendarMonth {
  const date = value !== null && selectCalendar(value, calendar) === calendar ? value : today;
  return shiftMonth({ calendar, ...toDateParts(date, calendar) }, 0);
}

/** Returns the days of the month in rows that start on `firstWeekdayIndex`. Cells outside the month are null. */
export function listWeeks(
  { calendar, year, month }: CalendarMonth,
  firstWeekdayIndex: number,
): (DayCell | null)[][] {
  const firstDate = toIsoDate({ year, month, day: 1 }, calendar);
  if (firstDate === null) throw new RangeError(`year must be supported by ${calendar}, got ${year}`);
  const dayCount = getMonthLength(calendar, year, month);
  const leadingCellCount = (getWeekdayIndex(firstDate) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? { day, date: addDays(firstDate, day - 1) } : null;
    }),
  );
}
