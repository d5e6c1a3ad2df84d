import fc from 'fast-check';

import { addMonths, getWeekdayIndex, selectCalendar, toDateParts, toIsoDate } from './calendars';
import { addDays, CALENDARS } from './time';

describe('toIsoDate', () => {
  it.each([
    ['solar_hijri', 1405, 1, 1, '2026-03-21'],
    ['solar_hijri', 1403, 12, 30, '2025-03-20'],
    ['solar_hijri', 1404, 1, 1, '2025-03-21'],
    ['umm_al_qura', 1448, 9, 1, '2027-02-08'],
  ])('converts %s %d/%d/%d', (calendar, year, month, day, expected) => {
    expect(toIsoDate({ year, month, day }, calendar)).toBe(expected);
  });

  it.each([
    ['gregorian', 2027, 2, 29],
    ['gregorian', 2027, 13, 1],
    ['solar_hijri', 1404, 12, 30],
    ['solar_hijri', 1405, 7, 31],
    ['umm_al_qura', 1501, 1, 1],
  ])('rejects %s %d/%d/%d', (calendar, year, month, day) => {
    expect(toIsoDate({ year, month, day }, calendar)).toBeNull();
  });

  it.each(CALENDARS)('inverts toDateParts in the %s calendar', (calendar) => {
    fc.assert(
      fc.property(fc.nat(40_000), (dayCount) => {
        const date = addDays('1950-01-01', dayCount);
        expect(toIsoDate(toDateParts(date, calendar), calendar)).toBe(date);
      }),
    );
  });
});

describe('addMonths', () => {
  it('counts in the given calendar', () => {
    expect(addMonths('2019-08-11', 120, 'solar_hijri')).toBe('2029-08-10');
  });

  it('stops at the end of a shorter month', () => {
    expect(addMonths('2027-01-31', 1, 'gregorian')).toBe('2027-02-28');
  });

  it('returns null beyond the Umm al-Qura table', () => {
    expect(addMonths('2077-01-01', 24, 'umm_al_qura')).toBeNull();
  });
});

it('falls back to Gregorian outside the Umm al-Qura table', () => {
  expect(selectCalendar('2090-01-01', 'umm_al_qura')).toBe('gregorian');
});

it('numbers Saturday 6', () => {
  expect(getWeekdayIndex('2027-01-09')).toBe(6);
});
