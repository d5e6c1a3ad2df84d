import { type DateToken, findDates } from '../../../analysis/dates/find-dates';
import { readDate, type ResolvedDate } from '../../../analysis/dates/read-date';
import type { DateFieldKey, DateReading } from '../../../domain/extracted-field';
import { foldText } from '../../../domain/fold-text';
import type { Calendar, IsoDate } from '../../../domain/time';

interface DateInput {
  text: string;
  key: DateFieldKey;
  /** The preferred calendar for a year that both Hijri calendars have. */
  hijriCalendar: Calendar | null;
}

export interface TypedDate {
  reading: DateReading;
  /** The other dates that the text can mean, which the form offers. */
  alternatives: DateReading[];
  isImplausible: boolean;
}

/** ` 23:59`, `t09:00:00z` */
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;

/** `25 3 27`, `25, 3, 2027`: analysis does not take these for dates, but nothing else is typed in a date input. */
const THREE_NUMBERS = /^(\d+)[ \p{P}]+(\d+)[ \p{P}]+(\d+)$/u;

function normalizeDateText(text: string): string {
  return foldText(text)
    .replace(/\s+/g, ' ')
    .replace(TIME_OF_DAY, '')
    .trim()
    .replace(THREE_NUMBERS, '$1/$2/$3');
}

function hasDay({ shape }: DateToken): boolean {
  return shape.type === 'named' ? shape.day !== null : shape.groups.length === 3;
}

/** Returns whether `readDate` found a valid date only by assuming a recognition error or an unlikely format. */
function isRepaired(
  { calendar, alternatives, reviewReasons }: ResolvedDate,
  token: DateToken,
  input: DateInput,
): boolean {
  const expectedCalendars = ['gregorian', token.era ?? input.hijriCalendar ?? 'solar_hijri'];
  const isOtherCalendar = token.shape.type === 'numeric' && !expectedCalendars.includes(calendar);
  return (
    reviewReasons.includes('unverified_digits') ||
    (reviewReasons.includes('ambiguous_date_order') && alternatives.length === 0) ||
    (reviewReasons.includes('implausible_date') && isOtherCalendar)
  );
}

/** Reads a date in any digit script, spelling and calendar that analysis reads. `03/04/2027` is read day first. */
export function parseTypedDate(
  input: DateInput,
  today: IsoDate,
): TypedDate | { error: 'dateUnreadable' | 'dateImpossible' } {
  const text = normalizeDateText(input.text);
  const [token] = findDates(text);
  if (!token || /\d/.test(text.slice(0, token.start) + text.slice(token.end)))
    return { error: 'dateUnreadable' };

  const conventions = {
    order: 'day_first',
    isOrderCertain: false,
    hijriCalendar: input.hijriCalendar,
  } as const;
  const resolved = readDate(token, input.key, conventions, today);
  if (!resolved || isRepaired(resolved, token, input))
    return { error: hasDay(token) ? 'dateImpossible' : 'dateUnreadable' };
  return {
    reading: { date: resolved.date, calendar: resolved.calendar },
    alternatives: resolved.alternatives,
    isImplausible: resolved.reviewReasons.includes('implausible_date'),
  };
}
