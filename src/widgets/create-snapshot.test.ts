import { createTestServices } from '../../test/create-test-services';
import { buildText, insertDocument, insertField, insertTask } from '../../test/insert-records';
import { createTrilingual } from '../domain/trilingual';
import { createSnapshot } from './create-snapshot';
import { parseSnapshot } from './widget-snapshot';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function takeSnapshot(locale = { language: 'en', calendar: 'gregorian' }) {
  return createSnapshot(services.database, locale, services.clock.getNow());
}

it('links a task to its document', () => {
  insertTask(services, { documentId: insertDocument(services, { id: 'a/b?c' }).id });

  expect(takeSnapshot().openTasks[0].url).toBe('documentreminder://document/a%2Fb%3Fc');
});

it('says whose document a task belongs to', () => {
  insertTask(services, {
    documentId: insertDocument(services, { category: 'passport', personName: 'Sara Haddad' }).id,
  });

  expect(takeSnapshot().openTasks[0].subtitle).toBe('Sara Haddad');
});

it('says which bill is to be paid', () => {
  const { id } = insertDocument(services, { title: buildText('Gas bill · Palm Coast'), personName: 'Omar' });
  insertField(services, id, { key: 'amount', amountMinor: 64250, currency: 'AED' });
  insertTask(services, { documentId: id, suggested: true });

  expect(takeSnapshot().openTasks[0].subtitle).toBe('Gas bill');
});

it("uses the app's language, direction, calendar and digits", () => {
  const title = createTrilingual({ en: 'Pay bill', ar: 'دفع الفاتورة', fa: 'پرداخت قبض' });
  insertTask(services, { title, dueAt: Date.parse('2027-01-12T10:00+04:00') });

  expect(takeSnapshot({ language: 'fa', calendar: 'solar_hijri' })).toMatchObject({
    isRightToLeft: true,
    digits: '۰۱۲۳۴۵۶۷۸۹',
    openTasks: [{ title: 'پرداخت قبض', dueLabel: '۲۲ دی، ۱۰:۰۰' }],
  });
});

it('never states a flagged date as certain', () => {
  const { id: documentId } = insertDocument(services);
  const field = insertField(services, documentId, {
    key: 'due_date',
    dateValue: '2027-04-03',
    reviewReasons: ['ambiguous_date_order'],
  });
  insertTask(services, { documentId, sourceFieldId: field.id, dueDate: field.dateValue });

  expect(takeSnapshot().openTasks[0]).toMatchObject({ dueLabel: 'Maybe 3 Apr', lateLabel: 'Maybe 3 Apr' });
});

it.each([
  ['784-1990-1234567-1', '1990'],
  ['۷۸۴۱۹۹۰۱۲۳۴۵۶۷۱', '۱۹۹۰'],
  ['4012 8888 8888 1881', '8888'],
])('masks %s in a title and a name', (number, hiddenDigits) => {
  const { id } = insertDocument(services, { personName: number });
  insertTask(services, { documentId: id, title: buildText(`Renew ${number}`) });

  const { title, subtitle } = takeSnapshot().openTasks[0];

  expect(title + subtitle).not.toContain(hiddenDigits);
});

it('truncates a long title between characters', () => {
  insertTask(services, { title: buildText(`a${'🏠'.repeat(50)}`) });

  expect(takeSnapshot().openTasks[0].title).toBe(`a${'🏠'.repeat(31)}…`);
});

it('omits the tasks of an archived document', () => {
  insertTask(services, { documentId: insertDocument(services, { archivedAt: 1 }).id, dueDate: '2027-01-12' });

  expect(takeSnapshot()).toMatchObject({ openTasks: [], totals: { dueEpochDays: [] } });
});

it('is unchanged by serializing and parsing', () => {
  insertTask(services, { dueAt: Date.parse('2027-01-12T10:00:00.123Z') });
  insertTask(services, { dueDate: '2027-01-12' });
  const snapshot = takeSnapshot();

  expect(parseSnapshot(JSON.stringify(snapshot))).toEqual(snapshot);
});

it.each([
  ['missing', () => null],
  ['cut off', (json) => json.slice(0, -20)],
  ['of another version', (json) => json.replace('"version":1', '"version":2')],
])('is not parsed when it is %s', (_label, corruptJson) => {
  expect(parseSnapshot(corruptJson(JSON.stringify(takeSnapshot())))).toBeNull();
});
