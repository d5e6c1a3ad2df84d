import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { findLiveRecord } from '../../src/database/queries/records';
import { deleteTask } from '../../src/use-cases/tasks/delete-task';
import { createTestServices, type TestServices } from '../create-test-services';
import { deliverNotification } from '../deliver-notification';
import { insertDocument, insertTask } from '../insert-records';
import { advanceTimers, fillField, pressControl, renderApp } from '../render-app';

const PROMPT_TITLE = 'Get reminded in time';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function returnToApp() {
  await act(async () => services.lifecycle.setState('active'));
  await advanceTimers();
}

it('check 7: a task due tomorrow at 10:00 with a 60-minute offset fires a notification at 09:00', async () => {
  await renderApp(services, '/task/new');

  await fillField('Title', 'Visit the embassy');
  await pressControl('Sunday 10 January 2027');
  await pressControl('Time: All day');
  fireEvent.press(within(screen.getByLabelText('Hour')).getByRole('radio', { name: '10' }));
  await pressControl('Set 10:00');
  await pressControl('1 hour before');
  await pressControl('Save');

  expect(await services.notifications.listScheduled()).toMatchObject([
    { title: 'Visit the embassy', triggerAt: Date.parse('2027-01-10T09:00+04:00') },
  ]);
});

describe('a delivered reminder', () => {
  function deliverReminder(documentId: string | null) {
    insertDocument(services, { id: 'bill' });
    insertTask(services, { id: 'task', documentId, dueDate: '2027-01-12' });
    return deliverNotification(services, '2027-01-11T09:00+04:00');
  }

  it.each([
    ['its document', 'bill', '/document/bill'],
    ['a task without a document', null, '/task/task'],
  ])('opens %s from a cold start', async (_label, documentId, expectedPath) => {
    services.notifications.sendResponse({ action: 'open', notification: await deliverReminder(documentId) });

    const app = await renderApp(services);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('shows a way home when its task has been deleted', async () => {
    services.notifications.sendResponse({ action: 'open', notification: await deliverReminder('bill') });
    deleteTask(services, 'task');

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
  });

  it('completes its task when Done launches the app', async () => {
    services.notifications.sendResponse({ action: 'done', notification: await deliverReminder('bill') });

    await renderApp(services);

    expect(screen.getByText('Task completed')).toBeOnTheScreen();
    expect(findLiveRecord(services.database, 'Task', 'task')?.completedAt).toBe(
      services.clock.getNow().timestamp,
    );
  });

  it('says when it returns after Snooze in the open app', async () => {
    const notification = await deliverReminder('bill');
    await renderApp(services);

    await act(async () => services.notifications.sendResponse({ action: 'snooze', notification }));
    await advanceTimers();

    expect(screen.getByText('You will be reminded again on 12 January at 09:00.')).toBeOnTheScreen();
  });
});

describe('before the permission has been requested', () => {
  beforeEach(() => {
    services.notifications.permission = 'requestable';
  });

  it('does not ask while no reminder is needed', async () => {
    insertTask(services);

    await renderApp(services, '/tasks');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  it('waits until the user has left a form', async () => {
    insertTask(services, { dueDate: '2027-01-12' });
    await renderApp(services, '/task/new');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

    await pressControl('Cancel');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('schedules the first reminder once the user allows it', async () => {
    insertDocument(services, { id: 'bill' });
    insertTask(services, { documentId: 'bill', dueDate: '2027-01-12' });
    await renderApp(services, '/document/bill');

    await pressControl('Turn on reminders');

    expect(await services.notifications.listScheduled()).toHaveLength(1);
  });

  it('leaves a banner in the Task list after "Not now"', async () => {
    insertTask(services, { dueDate: '2027-01-12' });
    await renderApp(services, '/tasks');

    await pressControl('Not now');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('after a denial', () => {
  beforeEach(async () => {
    services.notifications.permission = 'denied';
    await renderApp(services, '/tasks');
  });

  it('links from the banner to the system settings', async () => {
    await pressControl('Open settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('removes the banner when the user returns with the permission', async () => {
    await screen.findByText('Notifications are off');
    services.notifications.permission = 'granted';

    await returnToApp();

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

it('shows in Settings that exact alarms were allowed', async () => {
  services.alarmRestrictions.status.canScheduleExactAlarms = false;
  await renderApp(services, '/settings');

  await pressControl(/Reminders can be an hour late/);
  await returnToApp();

  expect(screen.getByText('Reminders arrive on the minute.')).toBeOnTheScreen();
});

it('warns in the Task editor that hibernation can stop a distant reminder', async () => {
  services.alarmRestrictions.status.isExemptFromHibernation = false;
  insertTask(services, { id: 'task', dueDate: '2031-03-14' });

  await renderApp(services, '/task/task');

  expect(screen.getByText('This reminder is months away')).toBeOnTheScreen();
});
