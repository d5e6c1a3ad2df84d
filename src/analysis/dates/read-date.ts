import { getMonthLength, toDateParts, toIsoDate } from '../../domain/calendars';
import type { DateFieldKey, DateReading, FieldReviewReason } from '../../domain/extracted-field';
import { addDays, countDaysBetween, type IsoDate } from '../../domain/time';
import type { DateConventions } from './date-conventions';
import type { DateToken } from './find-dates';
import { type Interpretation, listInterpretations } from './list-interpretations';

export interface ResolvedDate extends DateReading {
  alternatives: DateReading[];
  reviewReasons: FieldReviewReason[];
}

const DAYS_PER_YEAR = 365.25;
/** An older date on a card is a birth date, because no card is in use for so long. */
export const MIN_HOLDER_AGE_DAYS = 16 * DAYS_PER_YEAR;

/** How many years before and after today a date of each kind can reasonably be. */
const PLAUSIBLE_YEARS: Record<DateFieldKey, { past: number; future: number }> = {
  birth_date: { past: 120, future: 0 },
  issue_date: { past: 40, future: 1 },
  payment_date: { past: 25, future: 0 },
  due_date: { past: 15, future: 3 },
  expiry_date: { past: 20, future: 16 },
};

function isPlausibleDate(date: IsoDate, key: DateFieldKey, today: IsoDate): boolean {
  const dayCount = countDaysBetween(today, date);
  const { past, future } = PLAUSIBLE_YEARS[key];
  // The issuer's time zone may be a day ahead.
  return dayCount >= -past * DAYS_PER_YEAR && dayCount <= future * DAYS_PER_YEAR + 1;
}

function resolveYear({ year, month, calendar }: Interpretation, key: DateFieldKey, today: IsoDate): number {
  if (year !== null && year.length !== 2) return Number(year);
  const current = toDateParts(today, calendar);
  if (year === null) return current.year + Math.round((current.month - month) / 12);
  // The century that puts the year nearest to the middle of the plausible range.
  const middleYear = current.year + (PLAUSIBLE_YEARS[key].future - PLAUSIBLE_YEARS[key].past) / 2;
  return Number(year) + Math.round((middleYear - Number(year)) / 100) * 100;
}

/**
 * Returns `interpretation` with its Gregorian date, or nothing when it is invalid. Only an expiry can lack
 * its day.
 */
function convertInterpretation(
  interpretation: Interpretation,
  key: DateFieldKey,
  today: IsoDate,
): (Interpretation & DateReading)[] {
  const { month, day, calendar } = interpretation;
  const year = resolveYear(interpretation, key, today);
  if (toIsoDate({ year, month, day: 1 }, calendar) === null || (day === null && key !== 'expiry_date'))
    return [];
  const monthLength = getMonthLength(calendar, year, month);
  // Lunar tables differ, so an issuer may print day 30 of a month that has 29 days in ours.
  const isExtraLunarDay = calendar === 'umm_al_qura' && day === 30 && monthLength === 29;
  const date = toIsoDate({ year, month, day: day === null || isExtraLunarDay ? monthLength : day }, calendar);
  if (date === null) return [];
  return isExtraLunarDay
    ? [{ ...interpretation, date: addDays(date, 1), doubt: 'implausible_date' }]
    : [{ ...interpretation, date }];
}

/**
 * Returns the likeliest reading of `token` as a date of the kind `key`, or null when it has no valid reading.
 */
export function readDate(
  token: DateToken,
  key: DateFieldKey,
  conventions: DateConventions,
  today: IsoDate,
): ResolvedDate | null {
  const readings = listInterpretations(token, conventions).flatMap((interpretation) =>
    convertInterpretation(interpretation, key, today),
  );
  const plausibleReadings = readings.filter(({ date }) => isPlausibleDate(date, key, today));
  const chosen = plausibleReadings[0] ?? readings[0];
  if (!chosen) return null;

  const rivals = plausibleReadings.filter(
    ({ date, isFallback }) => date !== chosen.date && (chosen.doubt || !isFallback),
  );
  const reviewReasons = new Set<FieldReviewReason>(
    rivals.map((rival) =>
      rival.calendar === chosen.calendar ? 'ambiguous_date_order' : 'ambiguous_calendar',
    ),
  );
  if (chosen.doubt) reviewReasons.add(chosen.doubt);
  if (plausibleReadings.length === 0) reviewReasons.add('implausible_date');
  return {
    date: chosen.date,
    calendar: chosen.calendar,
    alternatives: rivals.map(({ date, calendar }) => ({ date, calendar })),
    reviewReasons: [...reviewReasons],
  };
}
