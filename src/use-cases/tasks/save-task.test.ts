import { buildTaskInput } from '../../../test/build-task';
import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { findRecord } from '../../database/queries/records';
import { UpgradeRequiredError } from '../../domain/plan';
import type { Task } from '../../domain/task';
import { type TaskInput, toTaskInput } from '../../domain/task-input';
import { createTrilingual } from '../../domain/trilingual';
import { getLocale } from '../settings/get-locale';
import { saveTask } from './save-task';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function editTask(task: Task, changes: Partial<TaskInput>) {
  services.clock.advanceTime(60_000);
  return saveTask(services, task.id, { ...toTaskInput(task, getLocale(services), 'Asia/Dubai'), ...changes });
}

describe('input', () => {
  it('stores a date without a time as an all-day task', () => {
    expect(saveTask(services, 'task', buildTaskInput({ date: '2027-01-10' }))).toMatchObject({
      dueDate: '2027-01-10',
      dueAt: null,
    });
  });

  it('stores a date with a time as a local instant', () => {
    const task = saveTask(
      services,
      'task',
      buildTaskInput({ date: '2027-01-10', time: { hour: 10, minute: 0 } }),
    );

    expect(task).toMatchObject({ dueDate: null, dueAt: Date.parse('2027-01-10T10:00+04:00') });
  });

  it.each([
    ['a blank title', { title: '  ' }, 'title_required'],
    ['a title of invisible characters', { title: '\u200c\u200f' }, 'title_required'],
    ['a title of 121 characters', { title: 'a'.repeat(121) }, 'title_too_long'],
    ['an impossible date', { date: '2027-02-30' }, 'date'],
    ['a negative offset', { remindOffsetMin: -1 }, 'remindOffsetMin'],
  ])('rejects %s', (_label, values, expectedMessage) => {
    expect(() => saveTask(services, 'task', buildTaskInput(values))).toThrow(expectedMessage);
  });

  it('masks a card number typed into the title or the note', () => {
    const task = saveTask(
      services,
      'task',
      buildTaskInput({ title: 'Cancel 4242424242424242', note: '4242 4242 4242 4242' }),
    );

    expect(task).toMatchObject({ title: { en: 'Cancel •••• 4242' }, note: '•••• 4242' });
  });

  it.each([
    ['a security code', 'CVV: 737, valid to 10/28', 'CVV: •••, valid to 10/28'],
    ['a security code in Persian digits', 'cvv2 ۴۸۱۷', 'cvv2 •••'],
    ['direction marks', 'رقم \u2066784-1990\u2069', 'رقم 784-1990'],
  ])('does not store %s of a note', (_label, note, expectedNote) => {
    expect(saveTask(services, 'task', buildTaskInput({ note })).note).toBe(expectedNote);
  });

  it('saves without the link when the document was deleted during the edit', () => {
    const documentId = insertDocument(services, { deleted: true }).id;

    expect(saveTask(services, 'task', buildTaskInput({ documentId })).documentId).toBeNull();
  });
});

describe('title', () => {
  it('shows an edited hand-made title in every language', () => {
    const task = editTask(saveTask(services, 'task', buildTaskInput()), { title: ' Call Ali ' });

    expect(task.title).toMatchObject({ en: 'Call Ali', ar: 'Call Ali', fa: 'Call Ali' });
  });

  it('corrects a suggested title in the app language only', () => {
    const task = insertTask(services, {
      suggested: true,
      title: createTrilingual({ en: 'Pay bill', ar: 'دفع الفاتورة', fa: 'پرداخت قبض' }),
    });

    expect(editTask(task, { title: 'Pay DEWA' }).title).toMatchObject({
      en: 'Pay DEWA',
      ar: 'دفع الفاتورة',
      userEdited: { en: true, ar: false },
    });
  });
});

describe('schedule', () => {
  it.each([
    [true, 'the date', { date: '2027-02-02' }],
    [false, 'the offset', { remindOffsetMin: 0 }],
    [false, 'the title', { title: 'Pay DEWA' }],
  ])('sets deadlineEdited to %s after a change of %s', (expected, _label, changes) => {
    expect(editTask(insertTask(services, { dueDate: '2027-02-01' }), changes).deadlineEdited).toBe(expected);
  });

  it.each([
    ['the date', { date: '2027-02-02' }],
    ['the offset', { remindOffsetMin: 0 }],
    ['the early reminders', { earlyReminderOffsetsMin: [10_080] }],
  ])('restarts the schedule after a change of %s', (_label, changes) => {
    const task = editTask(insertTask(services, { dueDate: '2027-02-01', snoozedUntil: 1 }), changes);

    expect(task).toMatchObject({ scheduleUpdatedAt: services.clock.getNow().timestamp, snoozedUntil: null });
  });

  it('keeps the schedule after a change of the note', () => {
    const task = insertTask(services, { dueDate: '2027-02-01', snoozedUntil: 1 });

    expect(editTask(task, { note: 'By cheque' })).toMatchObject({
      scheduleUpdatedAt: task.scheduleUpdatedAt,
      snoozedUntil: 1,
    });
  });

  it('keeps the repeat rule after a change of the time', () => {
    const task = saveTask(services, 'task', buildTaskInput({ date: '2027-01-31', repeatIntervalMonths: 1 }));

    expect(editTask(task, { time: { hour: 8, minute: 0 } }).repeatRule).toEqual(task.repeatRule);
  });

  it('repeats from the new date after a change of the date', () => {
    const task = saveTask(services, 'task', buildTaskInput({ date: '2027-01-31', repeatIntervalMonths: 1 }));

    expect(editTask(task, { date: '2027-01-15' }).repeatRule?.anchorDate).toBe('2027-01-15');
  });
});

describe('on the free plan, with a document that has two tasks', () => {
  const documentId = 'document';

  beforeEach(() => {
    insertDocument(services, { id: documentId });
    insertTask(services, { documentId });
    insertTask(services, { documentId });
  });

  it('refuses a third task', () => {
    expect(() => saveTask(services, 'third', buildTaskInput({ documentId }))).toThrow(UpgradeRequiredError);
    expect(findRecord(services.database, 'Task', 'third')).toBeNull();
  });

  it('refuses to relink another task to it', () => {
    expect(() => editTask(insertTask(services), { documentId })).toThrow(UpgradeRequiredError);
  });

  it('edits a synced task above the limit', () => {
    expect(editTask(insertTask(services, { documentId }), { note: 'Synced' }).note).toBe('Synced');
  });
});
