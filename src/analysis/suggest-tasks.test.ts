import { buildFieldFacts } from '../../test/build-field-facts';
import { MINUTES_PER_DAY } from '../domain/time';
import { suggestTasks } from './suggest-tasks';

const TODAY = '2027-01-09';
const expiryDate = buildFieldFacts('expiry_date', { dateValue: '2027-08-31' });
const dueDate = buildFieldFacts('due_date', { dateValue: '2027-01-28' });

function suggestActions(category, subtype, fields) {
  return suggestTasks({ category, subtype, fields }, TODAY).map((task) => task.action);
}

it('suggests paying a bill on its due date', () => {
  expect(suggestTasks({ category: 'bill', subtype: null, fields: [dueDate] }, TODAY)).toMatchObject([
    { title: { en: 'Pay bill' }, dueDate: '2027-01-28', sourceField: { key: 'due_date', qualifier: null } },
  ]);
});

it('suggests an undated payment for a bill without a due date', () => {
  expect(suggestTasks({ category: 'bill', subtype: null, fields: [] }, TODAY)).toMatchObject([
    { dueDate: null },
  ]);
});

it.each([
  ['a zero balance', 'bill', 0],
  ['a credit', 'bill', -500],
  ['a receipt', 'receipt', 500],
])('suggests no payment for %s', (_kind, category, amountMinor) => {
  expect(suggestActions(category, null, [dueDate, buildFieldFacts('amount', { amountMinor })])).toEqual([]);
});

it.each([
  ['passport', null, [270, 180, 30]],
  ['id_card', 'residence_visa', [60, 30, 7]],
  ['driving_licence', null, [60, 30, 7]],
  ['insurance', null, [30, 7]],
  ['bank_card', null, [30, 7]],
  ['contract', 'tenancy_contract', [100, 30]],
])('reminds early of the renewal of %s / %s', (category, subtype, dayCounts) => {
  const [task] = suggestTasks({ category, subtype, fields: [expiryDate] }, TODAY);

  expect(task.earlyReminderOffsetsMin.map((offset) => offset / MINUTES_PER_DAY)).toEqual(dayCounts);
});

it('suggests a task for each expiry date of a vehicle', () => {
  const fields = [expiryDate, { ...expiryDate, qualifier: 'insurance' }];

  expect(suggestActions('other', 'vehicle_registration', fields)).toEqual(['renew', 'renew_insurance']);
});

it('suggests at most two tasks', () => {
  const fields = [expiryDate, dueDate, { ...dueDate, qualifier: 'notice' }];

  expect(suggestActions('contract', 'tenancy_contract', fields)).toEqual(['renew', 'give_notice']);
});

it('omits a notice deadline that has passed', () => {
  const fields = [expiryDate, { ...dueDate, qualifier: 'notice', dateValue: '2027-01-08' }];

  expect(suggestActions('contract', 'tenancy_contract', fields)).toEqual(['renew']);
});
