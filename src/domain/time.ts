import { fromAbsolute, parseDate, Time, toCalendarDate, toCalendarDateTime } from '@internationalized/date';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

export const CALENDARS = ['gregorian', 'solar_hijri', 'umm_al_qura'] as const;
export type Calendar = (typeof CALENDARS)[number];

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** An instant with its local date and time of day in the IANA zone `timeZone`. */
export interface ZonedTime extends TimeOfDay {
  timestamp: Timestamp;
  timeZone: string;
  date: IsoDate;
}

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export function toZonedTime(timestamp: Timestamp, timeZone: string): ZonedTime {
  const dateTime = fromAbsolute(timestamp, timeZone);
  const { hour, minute } = dateTime;
  return { timestamp, timeZone, date: toCalendarDate(dateTime).toString(), hour, minute };
}

/** Returns the instant of `time` on `date` in `timeZone`. A time skipped by daylight saving moves forward. */
export function toTimestamp(date: IsoDate, time: TimeOfDay, timeZone: string): Timestamp {
  return toCalendarDateTime(parseDate(date), new Time(time.hour, time.minute)).toDate(timeZone).getTime();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

export interface Clock {
  getNow(): ZonedTime;
}
