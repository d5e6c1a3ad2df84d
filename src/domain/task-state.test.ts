import { buildTask } from '../../test/build-task';
import { getDeadline, getLocalDueDate, getTaskState, isDueSoon } from './task-state';
import { MS_PER_DAY, toZonedTime } from './time';

const NOW = toZonedTime(Date.parse('2027-01-09T23:59+04:00'), 'Asia/Dubai');

it.each([
  ['completed', 'a completed task with a past date', { dueDate: '2026-01-01', completedAt: 1 }],
  ['upcoming', 'an all-day task in the last minute of its day', { dueDate: '2027-01-09' }],
  ['late', 'an all-day task of yesterday', { dueDate: '2027-01-08' }],
  ['upcoming', 'a timed task at its due time', { dueAt: NOW.timestamp }],
  ['late', 'a timed task after its due time', { dueAt: NOW.timestamp - 1 }],
  ['undated', 'a task without a deadline', {}],
])('gives the state %s to %s', (expectedState, _label, values) => {
  expect(getTaskState(buildTask(values), NOW)).toBe(expectedState);
});

it.each([
  [true, 'the seventh day', { dueDate: '2027-01-16' }],
  [false, 'the eighth day', { dueDate: '2027-01-17' }],
  [true, 'a time exactly seven days ahead', { dueAt: NOW.timestamp + 7 * MS_PER_DAY }],
  [false, 'a late task', { dueDate: '2027-01-08' }],
  [false, 'a completed task', { dueDate: '2027-01-10', completedAt: 1 }],
])('returns %s from isDueSoon for %s', (expected, _label, values) => {
  expect(isDueSoon(buildTask(values), NOW)).toBe(expected);
});

it('ends an all-day task at local midnight', () => {
  expect(getDeadline(buildTask({ dueDate: '2027-01-09' }), 'Asia/Tehran')).toBe(
    Date.parse('2027-01-10T00:00+03:30'),
  );
});

it('takes the date of a timed task from the local time zone', () => {
  expect(getLocalDueDate(buildTask({ dueAt: Date.parse('2027-01-09T22:00Z') }), 'Asia/Dubai')).toBe(
    '2027-01-10',
  );
});
