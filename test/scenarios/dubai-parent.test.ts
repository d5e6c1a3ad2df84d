/** A year of a parent in Dubai, who has the full version and does not open the app from April to September. */
import { listTasks } from '../../src/database/queries/task-lists';
import { confirmField } from '../../src/use-cases/documents/confirm-field';
import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import { saveTask } from '../../src/use-cases/tasks/save-task';
import { getWidgetPage } from '../../src/widgets/widget-page';
import { parseSnapshot } from '../../src/widgets/widget-snapshot';
import { buildTaskInput } from '../build-task';
import { buildBillLines, buildIdLines } from '../capture/sample-pages';
import { createSimulatedPhone } from './simulated-phone';

const PASSPORT_LINES = [
  'Passport',
  'Name: Sara Haddad',
  'Passport No: P1234567',
  'Date of Expiry: 20/12/2027',
];
/** Nothing shows the policy's country, so it is read as 3 April and flagged. It expires on 4 March. */
const POLICY_LINES = ['Motor Insurance Policy', 'Insured Name: Omar Haddad', 'Expiry Date: 03/04/2027'];
const RENT_INPUT = { title: 'Rent cheque', date: '2027-01-31', repeatIntervalMonths: 3 };
const SCHOOL_INPUT = {
  title: 'Enrol Sara',
  date: '2027-08-25',
  time: { hour: 10, minute: 30 },
  remindOffsetMin: 60,
};

let phone, lateWidgetRows;

beforeAll(async () => {
  phone = await createSimulatedPhone({ timeZone: 'Asia/Dubai', languageCode: 'en', isPaid: true });

  await phone.scanPage('2027-01-09', buildBillLines({ dueDate: '25/01/2027' }));
  await phone.scanPage('2027-01-09', buildIdLines('14/03/2027'));
  await phone.scanPage('2027-01-09', PASSPORT_LINES);
  const policyId = await phone.scanPage('2027-01-09', POLICY_LINES);
  await phone.openApp('2027-01-09', (services) => {
    saveTask(services, 'rent', buildTaskInput(RENT_INPUT));
    saveTask(services, 'school', buildTaskInput(SCHOOL_INPUT));
  });
  await phone.scanPage('2027-01-15', buildBillLines({ dueDate: '25/01/2027' }));
  await phone.pressAction('2027-01-24', 'Pay bill', 'done');
  await phone.pressAction('2027-01-30', 'Rent cheque', 'done');

  await phone.scanPage('2027-02-10', buildBillLines({ dueDate: '25/02/2027' }));
  await phone.openApp('2027-02-10', (services) => {
    const field = getDocumentContents(services.database, policyId).fields.find(
      ({ key }) => key === 'expiry_date',
    );
    confirmField(services, field.id, field.alternativeDates[0]);
  });
  await phone.scanPage('2027-02-20', buildIdLines('14/03/2029'));
  await phone.pressAction('2027-02-24', 'Pay bill', 'snooze');
  await phone.pressAction('2027-02-25', 'Pay bill', 'done');
  await phone.pressAction('2027-03-03', 'Renew insurance', 'done');

  phone.advanceToDate('2027-09-30');
  const { clock, widgetStore } = phone.device;
  const snapshot = parseSnapshot(widgetStore.readSnapshot());
  lateWidgetRows = getWidgetPage(snapshot, 'large', { filter: 'late', pageIndex: 0 }, clock.getNow()).rows;

  await phone.pressAction('2027-10-30', 'Rent cheque', 'done');
  phone.advanceToDate('2028-01-09');
});

it('reminds of each monthly bill once, and again after Snooze', () => {
  const billName = 'Electricity bill · Palm Coast Power Company · AED 642.50';

  expect(phone.listDelivered('Pay bill')).toEqual([
    `2027-01-24 09:00 | Due tomorrow, 25 Jan | ${billName}`,
    `2027-02-24 09:00 | Due tomorrow, 25 Feb | ${billName}`,
    `2027-02-25 09:00 | Due today, 25 Feb | ${billName}`,
  ]);
});

it('reminds of the ID card until its renewal is scanned', () => {
  expect(phone.listDelivered('Renew ID card')).toEqual([
    '2027-01-13 09:00 | Due in 60 days, on 14 Mar | Emirates ID · Maryam Haddad',
    '2027-02-12 09:00 | Due in 30 days, on 14 Mar | Emirates ID · Maryam Haddad',
  ]);
});

it("reminds of the child's passport from nine months ahead", () => {
  expect(phone.listDelivered('Renew passport')).toEqual([
    '2027-03-25 09:00 | Due in 270 days, on 20 Dec | Passport · Sara Haddad',
    '2027-06-23 09:00 | Due in 180 days, on 20 Dec | Passport · Sara Haddad',
    '2027-11-20 09:00 | Due in 30 days, on 20 Dec | Passport · Sara Haddad',
    '2027-12-19 09:00 | Due tomorrow, 20 Dec | Passport · Sara Haddad',
  ]);
});

it('reminds of the policy on its corrected date', () => {
  expect(phone.listDelivered('Renew insurance')).toEqual([
    '2027-02-25 09:00 | Due in 7 days, on 4 Mar | Car insurance · Omar Haddad',
    '2027-03-03 09:00 | Due tomorrow, 4 Mar | Car insurance · Omar Haddad',
  ]);
});

it('reminds of every rent cheque, also while earlier ones are open', () => {
  expect(phone.listDelivered('Rent cheque')).toEqual([
    '2027-01-30 09:00 | Due tomorrow, 31 Jan',
    '2027-04-29 09:00 | Due tomorrow, 30 Apr',
    '2027-07-30 09:00 | Due tomorrow, 31 Jul',
    '2027-10-30 09:00 | Due tomorrow, 31 Oct',
  ]);
});

it('reminds of the timed task an hour before it', () => {
  expect(phone.listDelivered('Enrol Sara')).toEqual(['2027-08-25 09:30 | Due today, 25 Aug at 10:30']);
});

it('shows in the widget the tasks that became late while the app was closed', () => {
  expect(lateWidgetRows).toMatchObject([
    { title: 'Rent cheque', detail: 'Late · 30 Apr' },
    { title: 'Enrol Sara', detail: 'Late · 25 Aug' },
  ]);
});

it('ends the year with only the unfinished tasks and the next deadlines open', () => {
  const { clock, database } = phone.device;

  expect(listTasks(database, 'open', clock.getNow(), 10)).toMatchObject([
    { title: { en: 'Rent cheque' }, dueDate: '2027-04-30' },
    { title: { en: 'Rent cheque' }, dueDate: '2027-07-31' },
    { title: { en: 'Enrol Sara' } },
    { title: { en: 'Renew passport' }, dueDate: '2027-12-20' },
    { title: { en: 'Rent cheque' }, dueDate: '2028-01-31' },
    { title: { en: 'Renew ID card' }, dueDate: '2029-03-14' },
  ]);
});
