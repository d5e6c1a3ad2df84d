import { buildRepeatRule, buildTask } from '../../test/build-task';
import type { Task } from './task';
import { buildNextOccurrence, iterateOccurrences } from './task-occurrences';

function listNextTwoDates(task: Task) {
  const [, second, third] = iterateOccurrences(task, 'Asia/Dubai');
  return [second?.dueDate, third?.dueDate];
}

it.each([
  ['31 January, monthly', '2027-01-31', 1, 'gregorian', ['2027-02-28', '2027-03-31']],
  ['30 November, quarterly', '2027-11-30', 3, 'gregorian', ['2028-02-29', '2028-05-30']],
  ['29 February, yearly', '2028-02-29', 12, 'gregorian', ['2029-02-28', '2030-02-28']],
  ['30 Esfand 1403, yearly', '2025-03-20', 12, 'solar_hijri', ['2026-03-20', '2027-03-20']],
  ['31 Shahrivar 1405, twice a year', '2026-09-22', 6, 'solar_hijri', ['2027-03-20', '2027-09-22']],
  ['1 Ramadan 1448, monthly', '2027-02-08', 1, 'umm_al_qura', ['2027-03-09', '2027-04-08']],
] as const)('steps from %s', (_label, anchorDate, intervalMonths, calendar, expectedDates) => {
  const task = buildTask({
    dueDate: anchorDate,
    repeatRule: buildRepeatRule(anchorDate, { intervalMonths, calendar }),
  });

  expect(listNextTwoDates(task)).toEqual(expectedDates);
});

it('keeps the local time of a timed task across a daylight saving change', () => {
  const task = buildTask({
    dueAt: Date.parse('2027-03-15T10:00Z'),
    repeatRule: buildRepeatRule('2027-03-15'),
  });

  expect(buildNextOccurrence(task, 'Europe/London')?.dueAt).toBe(Date.parse('2027-04-15T10:00+01:00'));
});

it('derives the same id in time zones where the task falls on different days', () => {
  const task = buildTask({
    dueAt: Date.parse('2027-02-01T01:00+04:00'),
    repeatRule: buildRepeatRule('2027-01-01'),
  });

  const ids = ['Asia/Dubai', 'America/Toronto'].map((timeZone) => buildNextOccurrence(task, timeZone)?.id);

  expect(new Set(ids)).toEqual(new Set([expect.any(String)]));
});

it('ends a series with the last year of its calendar', () => {
  const task = buildTask({
    dueDate: '2077-11-01',
    repeatRule: buildRepeatRule('2077-11-01', { calendar: 'umm_al_qura' }),
  });

  expect(buildNextOccurrence(task, 'Asia/Dubai')).toBeNull();
});
