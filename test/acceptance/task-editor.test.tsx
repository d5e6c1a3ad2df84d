import { screen } from '@testing-library/react-native';

import { findLiveRecord } from '../../src/database/queries/records';
import { MINUTES_PER_DAY } from '../../src/domain/time';
import { createTestServices, type TestServices } from '../create-test-services';
import { fakeBackButton } from '../fake-back-button';
import { insertDocument, insertField, insertTask } from '../insert-records';
import { advanceTimers, fillField, pressControl, renderApp } from '../render-app';

let services: TestServices;

function getStoredTask() {
  return findLiveRecord(services.database, 'Task', 'task');
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('Task editor', () => {
  async function openTask() {
    await renderApp(services, '/tasks');
    await pressControl(/Pay bill/);
  }

  beforeEach(() => {
    insertTask(services, { id: 'task', dueDate: '2027-03-14' });
  });

  it('replaces a line break that is pasted into the title', async () => {
    await openTask();

    await fillField('Title', 'Pay\r\nrent');

    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Pay rent');
  });

  it.each(['Card 4242 4242 4242 4242', 'CVV 123'])(
    'warns that "%s" in the note will be masked',
    async (note) => {
      await openTask();

      await fillField('Note', note);

      expect(screen.getByText(/last four digits are saved/)).toBeVisible();
    },
  );

  it('closes only the open sheet with the back button', async () => {
    const pressBackButton = fakeBackButton();
    await openTask();
    await pressControl(/Repeat/);

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Edit task' })).toBeVisible();
  });

  it.each([
    ['Enter a title.', ' '],
    ['Shorten the title to 120 characters or fewer.', 'a'.repeat(121)],
  ])('says "%s" and keeps what was typed', async (expectedMessage, title) => {
    await openTask();
    await fillField('Title', title);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await openTask();
    await fillField('Note', 'By cheque');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By cheque');
  });

  it('reaches a Solar Hijri date ten years ahead through the year and month grids', async () => {
    await openTask();
    await pressControl('Solar Hijri', 'radio');

    await pressControl('1405');
    await pressControl('1415', 'radio');
    await pressControl('Farvardin', 'radio');
    await pressControl('Thursday 1 Farvardin 1415');
    await pressControl('Save');

    expect(getStoredTask()?.dueDate).toBe('2036-03-20');
  });

  it('makes a chosen early reminder the next one', async () => {
    await openTask();

    await pressControl(/Early reminders/);
    await pressControl(/^30 days before/, 'checkbox');
    await pressControl('Done');

    expect(screen.getByText('Next reminder: Friday 12 Feb at 09:00')).toBeOnTheScreen();
  });

  it('removes the only early reminder', async () => {
    insertTask(services, {
      id: 'task',
      dueDate: '2027-03-14',
      earlyReminderOffsetsMin: [30 * MINUTES_PER_DAY],
    });
    await openTask();

    await pressControl(/Early reminders/);
    await pressControl(/^30 days before/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save');

    expect(getStoredTask()?.earlyReminderOffsetsMin).toEqual([]);
  });

  it('says that no reminder will fire for a past date', async () => {
    insertTask(services, { id: 'task', dueDate: '2027-01-02' });

    await openTask();

    expect(
      screen.getByText('You will not be reminded, because the reminder time has passed.'),
    ).toBeOnTheScreen();
  });

  it('repeats in the calendar that the picker shows', async () => {
    await openTask();
    await pressControl('Umm al-Qura', 'radio');

    await pressControl(/^Repeat/);
    await pressControl('Every 3 months', 'radio');
    await pressControl('Save');

    expect(getStoredTask()?.repeatRule).toMatchObject({ intervalMonths: 3, calendar: 'umm_al_qura' });
  });

  it('saves the edits when the task is marked as done', async () => {
    await openTask();
    await fillField('Note', 'Paid by cheque');

    await pressControl('Mark as done');

    expect(getStoredTask()).toMatchObject({
      note: 'Paid by cheque',
      completedAt: services.clock.getNow().timestamp,
    });
  });

  it('keeps a date that was corrected elsewhere during the edit', async () => {
    await openTask();
    await fillField('Note', 'By cheque');
    insertTask(services, { id: 'task', dueDate: '2027-04-03' });
    await advanceTimers();

    await pressControl('Save');

    expect(getStoredTask()).toMatchObject({
      note: 'By cheque',
      dueDate: '2027-04-03',
      deadlineEdited: false,
    });
  });

  it('leads from an unconfirmed date to its document', async () => {
    insertDocument(services, { id: 'bill' });
    const field = insertField(services, 'bill', {
      key: 'due_date',
      dateValue: '2027-03-14',
      reviewReasons: ['low_confidence'],
    });
    insertTask(services, { id: 'task', documentId: 'bill', dueDate: '2027-03-14', sourceFieldId: field.id });
    const app = await renderApp(services, '/task/task');

    await pressControl('Check it on the document');

    expect(app.getPathname()).toBe('/document/bill');
  });

  it('opens the system calendar form', async () => {
    await openTask();

    await pressControl('Add to calendar');

    expect(services.systemCalendar.openedEvents).toMatchObject([{ title: 'Pay bill', isAllDay: true }]);
  });
});
