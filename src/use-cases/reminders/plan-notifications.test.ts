import { buildRepeatRule } from '../../../test/build-task';
import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { buildText, insertDocument, insertField, insertTask } from '../../../test/insert-records';
import { MINUTES_PER_DAY } from '../../domain/time';
import { getLocale } from '../settings/get-locale';
import { planNotifications } from './plan-notifications';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function listTexts() {
  const notifications = planNotifications(
    services.database,
    services.clock.getNow(),
    getLocale(services),
    new Set(),
  );
  return notifications.map(({ title, body }) => `${title}\n${body}`);
}

it('says whose document it is and how long is left when the reminder fires', () => {
  const documentId = insertDocument(services, {
    title: buildText('Passport'),
    category: 'passport',
    personName: 'Sara',
  }).id;
  insertTask(services, {
    documentId,
    title: buildText('Renew passport'),
    dueDate: '2028-03-14',
    earlyReminderOffsetsMin: [180 * MINUTES_PER_DAY],
  });

  expect(listTexts()).toEqual([
    'Renew passport\nDue in 180 days, on 14 Mar 2028\nPassport · Sara',
    'Renew passport\nDue tomorrow, 14 Mar\nPassport · Sara',
  ]);
});

it('gives the time of a timed task', () => {
  insertTask(services, { dueAt: Date.parse('2027-01-10T10:00+04:00'), remindOffsetMin: 60 });

  expect(listTexts()).toEqual(['Pay bill\nDue today, 10 Jan at 10:00']);
});

it('says that a snoozed task is past its date', () => {
  insertTask(services, { dueDate: '2027-01-02', snoozedUntil: Date.parse('2027-01-10T09:00+04:00') });

  expect(listTexts()).toEqual(['Pay bill\nWas due on 2 Jan']);
});

it('gives the amount of a bill for its first occurrence only', () => {
  const documentId = insertDocument(services).id;
  insertField(services, documentId, { key: 'amount', amountMinor: 64250, currency: 'AED' });
  insertTask(services, {
    documentId,
    suggested: true,
    dueDate: '2027-01-12',
    repeatRule: buildRepeatRule('2027-01-12'),
  });

  expect(listTexts().slice(0, 2)).toEqual([
    'Pay bill\nDue tomorrow, 12 Jan\nElectricity bill · AED 642.50',
    'Pay bill\nDue tomorrow, 12 Feb\nElectricity bill',
  ]);
});

it('does not state a date that is flagged for review as certain', () => {
  const documentId = insertDocument(services).id;
  const field = insertField(services, documentId, { key: 'due_date', reviewReasons: ['low_confidence'] });
  insertTask(services, { documentId, dueDate: '2027-04-03', sourceFieldId: field.id });

  expect(listTexts()).toEqual([
    'Pay bill\nMay be due on 3 Apr. Check the date on the document.\nElectricity bill',
  ]);
});

it('omits ID and card numbers that the user typed into titles', () => {
  const documentId = insertDocument(services, { title: buildText('ID 784-1990-1234567-1') }).id;
  insertTask(services, { documentId, title: buildText('Pay by 4242 4242 4242 4242'), dueDate: '2027-01-12' });

  expect(listTexts()).toEqual(['Pay by •••• 4242\nDue tomorrow, 12 Jan\nID ••••']);
});
