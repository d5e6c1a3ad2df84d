import { addDays, countDaysBetween, toTimestamp, toZonedTime } from './time';

it('gives the local date of an instant that is still on the previous day in UTC', () => {
  expect(toZonedTime(Date.parse('2027-01-09T21:00Z'), 'Asia/Tehran')).toMatchObject({
    date: '2027-01-10',
    hour: 0,
    minute: 30,
  });
});

it('moves a time that daylight saving skips forward', () => {
  expect(toTimestamp('2027-03-28', { hour: 1, minute: 30 }, 'Europe/London')).toBe(
    Date.parse('2027-03-28T02:30+01:00'),
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2027-01-09', '2026-12-31')).toBe(-9);
});
