import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { buildRepeatRule, buildTaskInput } from '../../../test/build-task';
import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { updateSettings } from '../../database/queries/settings';
import { addDays, MINUTES_PER_DAY } from '../../domain/time';
import { completeTask } from '../tasks/complete-task';
import { deleteTask } from '../tasks/delete-task';
import { saveTask } from '../tasks/save-task';
import { reconcileReminders } from './reconcile-reminders';
import { startReminders } from './start-reminders';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function listTriggerTimes() {
  await waitForNextTurn();
  return (await services.notifications.listScheduled()).map(({ triggerAt }) => triggerAt);
}

describe('while the app runs with a task due on 12 January', () => {
  const TRIGGER_TIME = Date.parse('2027-01-11T09:00+04:00');

  beforeEach(async () => {
    insertDocument(services, { id: 'document' });
    insertTask(services, { id: 'task', documentId: 'document', dueDate: '2027-01-12' });
    startReminders(services);
    await waitForNextTurn();
  });

  it('schedules its reminder at launch', async () => {
    expect(await listTriggerTimes()).toEqual([TRIGGER_TIME]);
  });

  it('moves the reminder when the date is edited', async () => {
    saveTask(services, 'task', buildTaskInput({ date: '2027-01-20' }));

    expect(await listTriggerTimes()).toEqual([Date.parse('2027-01-19T09:00+04:00')]);
  });

  it.each([
    ['the task is completed', () => completeTask(services, 'task')],
    ['the task is deleted', () => deleteTask(services, 'task')],
    ['the document is archived', () => insertDocument(services, { id: 'document', archivedAt: 1 })],
  ])('cancels the reminder when %s', async (_label, applyChange) => {
    applyChange();

    expect(await listTriggerTimes()).toEqual([]);
  });

  it('rewrites the text and the actions when the language changes', async () => {
    updateSettings(services, { language: 'fa' });
    await waitForNextTurn();

    const [notification] = await services.notifications.listScheduled();
    expect(notification?.body).toContain('سررسید: فردا، ۲۲ دی');
    expect(services.notifications.labels?.doneAction).toBe('انجام شد');
  });

  it('schedules and cancels nothing when nothing has changed', async () => {
    const schedule = jest.spyOn(services.notifications, 'schedule');
    const cancel = jest.spyOn(services.notifications, 'cancel');
    services.clock.setTime('2027-01-10T18:00+04:00');

    await reconcileReminders(services);

    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  it('moves the reminder to 09:00 in a new time zone on foreground', async () => {
    services.clock.setTimeZone('Europe/London');

    services.lifecycle.setState('active');

    expect(await listTriggerTimes()).toEqual([Date.parse('2027-01-11T09:00Z')]);
  });

  it('keeps the reminder when a flight east moves 09:00 into the past', async () => {
    services.clock.setTimeZone('Asia/Tokyo');
    services.clock.setTime('2027-01-11T10:00+09:00');

    await reconcileReminders(services);

    expect(await listTriggerTimes()).toEqual([TRIGGER_TIME]);
  });

  it('keeps a reminder whose inexact alarm is running late', async () => {
    services.clock.setTime('2027-01-11T09:20+04:00');

    await reconcileReminders(services);

    expect(await listTriggerTimes()).toEqual([TRIGGER_TIME]);
  });

  it('does not schedule a delivered reminder again', async () => {
    services.clock.setTime('2027-01-11T09:20+04:00');
    services.notifications.deliverDueNotifications();
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await reconcileReminders(services);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('restores an alarm that the system dropped', async () => {
    services.notifications.dropAlarms();

    await reconcileReminders(services);

    services.clock.setTime('2027-01-11T09:00+04:00');
    expect(services.notifications.deliverDueNotifications()).toHaveLength(1);
  });
});

describe('with 500 tasks, one a day', () => {
  beforeEach(async () => {
    for (let index = 499; index >= 0; index--) {
      insertTask(services, { id: `task-${index}`, dueDate: addDays('2027-01-11', index) });
    }
    await reconcileReminders(services);
  });

  it('schedules the earliest 60 and then the notice', async () => {
    const notifications = await services.notifications.listScheduled();

    expect(notifications.map(({ target, title }) => target?.taskId ?? title)).toEqual([
      ...Array.from({ length: 60 }, (_id, index) => `task-${index}`),
      'More reminders are waiting',
    ]);
  });

  it('continues with the 61st once the first 60 have fired', async () => {
    services.clock.setTime('2027-03-10T12:00+04:00');
    services.notifications.deliverDueNotifications();

    await reconcileReminders(services);

    const [firstNotification] = await services.notifications.listScheduled();
    expect(firstNotification?.target?.taskId).toBe('task-60');
  });
});

it('reminds at the due time when the trigger is already past', async () => {
  const dueAt = Date.parse('2027-01-09T18:00+04:00');
  insertTask(services, { dueAt });

  await reconcileReminders(services);

  expect(await listTriggerTimes()).toEqual([dueAt]);
});

it('reminds at 09:00 local time on both sides of a daylight saving change', async () => {
  services.clock.setTimeZone('Europe/London');
  insertTask(services, { dueDate: '2027-04-02', earlyReminderOffsetsMin: [7 * MINUTES_PER_DAY] });

  await reconcileReminders(services);

  expect(await listTriggerTimes()).toEqual([
    Date.parse('2027-03-26T09:00Z'),
    Date.parse('2027-04-01T09:00+01:00'),
  ]);
});

it('reminds of later occurrences while an earlier one is still open', async () => {
  insertTask(services, { dueDate: '2026-10-31', repeatRule: buildRepeatRule('2026-10-31') });

  await reconcileReminders(services);

  expect((await listTriggerTimes()).slice(0, 2)).toEqual([
    Date.parse('2027-01-30T09:00+04:00'),
    Date.parse('2027-02-27T09:00+04:00'),
  ]);
});

it('reminds once for each occurrence when sync reopens a completed one', async () => {
  const task = insertTask(services, { dueDate: '2027-01-31', repeatRule: buildRepeatRule('2027-01-31') });
  completeTask(services, task.id);
  insertTask(services, task);

  await reconcileReminders(services);

  expect(new Set(await listTriggerTimes()).size).toBe(61);
});

it.each(['schedule', 'listScheduled'] as const)('recovers when %s throws once', async (methodName) => {
  insertTask(services, { dueDate: '2027-01-12' });
  insertTask(services, { dueDate: '2027-01-13' });
  jest.spyOn(services.notifications, methodName).mockRejectedValueOnce(new Error('scheduler failure'));

  await reconcileReminders(services);

  expect(await listTriggerTimes()).toHaveLength(2);
  expect(services.logger.errors).toHaveLength(1);
});

it('schedules each reminder once for two simultaneous reconciliations', async () => {
  insertTask(services, { dueDate: '2027-01-12' });
  const schedule = jest.spyOn(services.notifications, 'schedule');

  await Promise.all([reconcileReminders(services), reconcileReminders(services)]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('cancels the reminder of a task that is completed during a reconciliation', async () => {
  const task = insertTask(services, { dueDate: '2027-01-12' });
  const schedule = jest
    .spyOn(services.notifications, 'schedule')
    .mockImplementationOnce(async (notification) => {
      completeTask(services, task.id);
      await services.notifications.schedule(notification);
    });

  startReminders(services);

  expect(await listTriggerTimes()).toEqual([]);
  expect(schedule).toHaveBeenCalled();
});

it('schedules everything when a denied permission is granted later', async () => {
  services.notifications.permission = 'denied';
  insertTask(services, { dueDate: '2027-01-12' });
  startReminders(services);
  await waitForNextTurn();

  services.notifications.permission = 'granted';
  services.lifecycle.setState('active');

  expect(await listTriggerTimes()).toHaveLength(1);
  expect(services.logger.errors).toEqual([]);
});
