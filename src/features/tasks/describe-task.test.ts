import { buildText } from '../../../test/insert-records';
import type { TaskListItem } from '../../database/queries/task-lists';
import { toZonedTime } from '../../domain/time';
import { describeTask } from './describe-task';

const NOW = toZonedTime(Date.parse('2027-01-09T12:00+04:00'), 'Asia/Dubai');
const ENGLISH = { language: 'en', calendar: 'gregorian' } as const;

const ITEM: TaskListItem = {
  id: 'task',
  documentId: 'document',
  title: buildText('Renew ID card'),
  dueAt: null,
  dueDate: null,
  completedAt: null,
  isRepeating: false,
  isDateUnconfirmed: false,
  documentTitle: buildText('Emirates ID · MARYAM HADDAD'),
  personName: 'Maryam',
  amountMinor: null,
  currency: null,
};

it.each([
  ['9 days late', 'danger', { dueDate: '2026-12-31' }],
  ['Late', 'danger', { dueAt: NOW.timestamp - 1 }],
  ['Today', 'warning', { dueDate: '2027-01-09' }],
  ['Tomorrow', 'warning', { dueDate: '2027-01-10' }],
  ['In 3 days', 'warning', { dueDate: '2027-01-12' }],
  ['14 Mar 2031', 'neutral', { dueDate: '2031-03-14' }],
])('shows the badge "%s"', (label, tone, values) => {
  expect(describeTask({ ...ITEM, ...values }, ENGLISH, NOW).badge).toEqual({ label, tone });
});

it('names the kind of document and its person', () => {
  expect(describeTask(ITEM, ENGLISH, NOW).details).toBe('Emirates ID · Maryam');
});

it('does not call a task late while its date is unconfirmed', () => {
  expect(describeTask({ ...ITEM, dueDate: '2027-01-04', isDateUnconfirmed: true }, ENGLISH, NOW)).toEqual({
    details: 'Maryam · Maybe 4 Jan',
    badge: { label: 'Check the date', tone: 'warning' },
  });
});

it('gives the amount of a bill in place of its person', () => {
  const bill = {
    ...ITEM,
    documentTitle: buildText('Electricity bill · DEWA'),
    amountMinor: 64250,
    currency: 'AED',
  };

  expect(describeTask(bill, ENGLISH, NOW).details).toBe('Electricity bill · AED\u00a0642.50');
});
