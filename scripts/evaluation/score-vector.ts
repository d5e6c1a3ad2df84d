import { z } from 'zod';

import type { DateConventions } from '../../src/analysis/dates/date-conventions';
import { findDates } from '../../src/analysis/dates/find-dates';
import { readDate } from '../../src/analysis/dates/read-date';
import { getMonthLength, toIsoDate } from '../../src/domain/calendars';
import { foldText } from '../../src/domain/fold-text';
import { type Calendar, CALENDARS, type IsoDate } from '../../src/domain/time';
import type { Score } from './format-report';

const id = z.string();

export const vectorSchema = z.union([
  z.object({ id, text: z.string(), locale: z.string(), calendar: z.enum(CALENDARS), expected: z.string() }),
  z.object({ id, year: z.number(), leap: z.boolean(), nowruz: z.string() }),
  z.object({ id, year: z.number(), month: z.number(), day: z.number(), expected: z.string() }),
]);

type Vector = z.infer<typeof vectorSchema>;

const HIJRI_CALENDARS_BY_LOCALE: Record<string, Calendar> = { fa: 'solar_hijri', ar: 'umm_al_qura' };

/** `locale` stands for the origin that a whole document would give. */
function parseDateText(text: string, locale: string, today: IsoDate): IsoDate | undefined {
  const conventions: DateConventions = {
    order: locale === 'en-US' ? 'month_first' : 'day_first',
    isOrderCertain: true,
    hijriCalendar: HIJRI_CALENDARS_BY_LOCALE[locale] ?? null,
  };
  return findDates(foldText(text)).flatMap(
    (token) => readDate(token, 'issue_date', conventions, today)?.date ?? [],
  )[0];
}

function runVector(
  vector: Vector,
  today: IsoDate,
): { calendar: Calendar; expected: string; actual?: string | null } {
  if ('text' in vector) return { ...vector, actual: parseDateText(vector.text, vector.locale, today) };
  if ('month' in vector)
    return { ...vector, calendar: 'umm_al_qura', actual: toIsoDate(vector, 'umm_al_qura') };
  const nowruz = toIsoDate({ year: vector.year, month: 1, day: 1 }, 'solar_hijri');
  const isLeapYear = getMonthLength('solar_hijri', vector.year, 12) === 30;
  return {
    calendar: 'solar_hijri',
    expected: `${vector.nowruz} (leap: ${vector.leap})`,
    actual: `${nowruz} (leap: ${isLeapYear})`,
  };
}

/** Runs `vector` through the date parser or its calendar. The metric is the calendar's name. */
export function scoreVector(vector: Vector, today: IsoDate): Score {
  const { calendar, expected, actual } = runVector(vector, today);
  return {
    observations: [[calendar, actual === expected]],
    misses: actual === expected ? [] : [`${vector.id}: expected ${expected}, got ${actual ?? 'nothing'}`],
  };
}
