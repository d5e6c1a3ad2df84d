import { buildRepeatRule, buildTask } from '../../test/build-task';
import { findNextReminderTime, getSnoozeEndTime } from './reminder-times';
import { MINUTES_PER_DAY, toZonedTime } from './time';

function parseDubaiTime(localDateTime: string) {
  return Date.parse(`${localDateTime}+04:00`);
}

function createNow(localDateTime: string) {
  return toZonedTime(parseDubaiTime(localDateTime), 'Asia/Dubai');
}

const NOW = createNow('2027-01-09T12:00');

describe('findNextReminderTime', () => {
  it.each([
    [
      'a timed task, by its offset',
      { dueAt: parseDubaiTime('2027-01-10T10:00'), remindOffsetMin: 60 },
      '2027-01-10T09:00',
    ],
    ['an all-day task, from 09:00', { dueDate: '2027-01-12' }, '2027-01-11T09:00'],
    [
      'an all-day task with an offset in hours',
      { dueDate: '2027-01-12', remindOffsetMin: 60 },
      '2027-01-12T08:00',
    ],
    [
      'the first early reminder still ahead',
      {
        dueDate: '2027-02-20',
        earlyReminderOffsetsMin: [60, 30, 7].map((dayCount) => dayCount * MINUTES_PER_DAY),
      },
      '2027-01-21T09:00',
    ],
    [
      'a snoozed late task',
      { dueDate: '2027-01-01', snoozedUntil: parseDubaiTime('2027-01-10T09:00') },
      '2027-01-10T09:00',
    ],
    [
      'a repeating task left open for a year',
      { dueDate: '2026-01-05', repeatRule: buildRepeatRule('2026-01-05') },
      '2027-02-04T09:00',
    ],
  ])('finds the reminder of %s', (_label, values, expectedTime) => {
    expect(findNextReminderTime(buildTask(values), NOW)).toBe(parseDubaiTime(expectedTime));
  });

  it.each([
    ['an undated task', {}],
    ['a completed task', { dueDate: '2027-02-01', completedAt: 1 }],
    ['a task whose reminder has fired', { dueDate: '2027-01-10' }],
    ['a task created after its date', { dueDate: '2027-01-08', scheduleUpdatedAt: NOW.timestamp }],
    ['a task created after its time', { dueAt: NOW.timestamp - 1, scheduleUpdatedAt: NOW.timestamp }],
  ])('finds none for %s', (_label, values) => {
    expect(findNextReminderTime(buildTask(values), NOW)).toBeNull();
  });

  it.each([
    ['the due time of a timed task', { dueAt: parseDubaiTime('2027-01-09T15:00') }, '2027-01-09T15:00'],
    ['09:00 on the day of an all-day task', { dueDate: '2027-01-10' }, '2027-01-10T09:00'],
    ['one hour later for a task due today', { dueDate: '2027-01-09' }, '2027-01-09T13:00'],
  ])('falls back to %s when every trigger had passed', (_label, values, expectedTime) => {
    const task = buildTask({ ...values, scheduleUpdatedAt: NOW.timestamp });

    expect(findNextReminderTime(task, NOW)).toBe(parseDubaiTime(expectedTime));
  });

  it('has no fallback in the last hour of the due day', () => {
    const now = createNow('2027-01-09T23:30');

    expect(
      findNextReminderTime(buildTask({ dueDate: '2027-01-09', scheduleUpdatedAt: now.timestamp }), now),
    ).toBeNull();
  });

  it('does not repeat a fallback that has fired', () => {
    const task = buildTask({ dueDate: '2027-01-09', scheduleUpdatedAt: NOW.timestamp });

    expect(findNextReminderTime(task, createNow('2027-01-09T13:01'))).toBeNull();
  });
});

describe('getSnoozeEndTime', () => {
  it.each([
    ['the next morning for a task due tomorrow', { dueDate: '2027-01-10' }, '2027-01-10T09:00'],
    ['the next morning for a late task', { dueDate: '2027-01-01' }, '2027-01-10T09:00'],
    ['one hour later for a task due today', { dueDate: '2027-01-09' }, '2027-01-09T13:00'],
    [
      'the due time for a task due within the hour',
      { dueAt: parseDubaiTime('2027-01-09T12:20') },
      '2027-01-09T12:20',
    ],
  ])('returns %s', (_label, values, expectedTime) => {
    expect(getSnoozeEndTime(buildTask(values), NOW)).toBe(parseDubaiTime(expectedTime));
  });
});
