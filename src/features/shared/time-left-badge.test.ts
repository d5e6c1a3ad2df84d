import { getTimeLeftBadge } from './time-left-badge';

// The icons import React Native, which the unit project does not load.
jest.mock('lucide-react-native/icons/check', () => 'Check');
jest.mock('lucide-react-native/icons/triangle-alert', () => 'TriangleAlert');

const TODAY = '2027-01-09';
const OPEN_TASK = { sourceFieldId: 'field', completedAt: null };
const COMPLETED_TASK = { sourceFieldId: 'field', completedAt: 1 };

function getBadge(key, dateValue, { category = 'bill', tasks = [], reviewReasons = [], locale } = {}) {
  const keyDateField = { id: 'field', key, dateValue, reviewReasons };
  return getTimeLeftBadge(
    { category, keyDateField, tasks },
    TODAY,
    locale ?? { language: 'en', calendar: 'gregorian' },
  );
}

it.each([
  ['2027-01-08', 'Expired', 'danger'],
  ['2027-01-09', 'Expires today', 'warning'],
  ['2027-01-10', '1 day left', 'warning'],
  ['2027-03-14', '64 days left', 'neutral'],
  ['2027-07-08', '5 months left', 'neutral'],
  ['2027-07-09', '6 months left', 'neutral'],
  ['2032-01-08', '4 years left', 'neutral'],
])('describes an expiry on %s as "%s"', (expiryDate, label, tone) => {
  expect(getBadge('expiry_date', expiryDate)).toEqual({ label, tone });
});

it.each([
  ['2027-01-08', 'Overdue', 'danger'],
  ['2027-01-09', 'Due today', 'warning'],
  ['2027-01-10', 'Due tomorrow', 'warning'],
  ['2027-01-16', 'Due 16 Jan', 'warning'],
  ['2027-01-17', 'Due 17 Jan', 'neutral'],
])('describes an unpaid bill due on %s as "%s"', (dueDate, label, tone) => {
  expect(getBadge('due_date', dueDate, { tasks: [OPEN_TASK] })).toEqual({ label, tone });
});

it('describes a bill as paid once its task is completed', () => {
  expect(getBadge('due_date', '2027-01-02', { tasks: [COMPLETED_TASK] }).label).toBe('Paid');
});

it('calls a past due date without a task neither paid nor overdue', () => {
  expect(getBadge('due_date', '2027-01-02')).toEqual({ label: 'Was due 2 Jan', tone: 'neutral' });
});

it("shows a receipt's payment date", () => {
  expect(getBadge('payment_date', '2027-01-02', { category: 'receipt' }).label).toBe('Paid 2 Jan');
});

it('states no time left for a flagged date', () => {
  expect(getBadge('expiry_date', '2027-04-03', { reviewReasons: ['ambiguous_date_order'] }).label).toBe(
    'Check the date',
  );
});

it("uses the locale's calendar and digits", () => {
  expect(
    getBadge('due_date', '2027-01-12', { locale: { language: 'fa', calendar: 'solar_hijri' } }).label,
  ).toBe('مهلت ۲۲ دی');
});
