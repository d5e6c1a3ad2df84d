import { buildRepeatRule } from '../../../test/build-task';
import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { deliverNotification } from '../../../test/deliver-notification';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { listTasks } from '../../database/queries/task-lists';
import type { TaskFilter } from '../../domain/task-state';
import type { LocalNotification } from '../../services/reminders/notifications';
import { completeTask } from '../tasks/complete-task';
import { deleteTask } from '../tasks/delete-task';
import { reopenTask, undoCompletion } from '../tasks/reopen-task';
import { handleNotificationResponse } from './handle-notification-response';
import { reconcileReminders } from './reconcile-reminders';

let services: TestServices;
let notification: LocalNotification;

function listDueDates(filter: TaskFilter) {
  return listTasks(services.database, filter, services.clock.getNow(), 10).map(({ dueDate }) => dueDate);
}

describe('the reminder of a single task', () => {
  beforeEach(async () => {
    services = await createTestServices();
    insertDocument(services, { id: 'document' });
    insertTask(services, { id: 'task', documentId: 'document', dueDate: '2027-01-12' });
    notification = await deliverNotification(services, '2027-01-11T09:05+04:00');
  });

  it('completes the task on Done', () => {
    handleNotificationResponse(services, { action: 'done', notification });

    expect(listDueDates('completed')).toEqual(['2027-01-12']);
  });

  it('reminds again the next morning on Snooze', async () => {
    handleNotificationResponse(services, { action: 'snooze', notification });
    await reconcileReminders(services);

    expect(await services.notifications.listScheduled()).toMatchObject([
      { triggerAt: Date.parse('2027-01-12T09:00+04:00') },
    ]);
  });

  it('snoozes a snoozed reminder again', async () => {
    handleNotificationResponse(services, { action: 'snooze', notification });
    const snoozedNotification = await deliverNotification(services, '2027-01-12T09:05+04:00');

    expect(
      handleNotificationResponse(services, { action: 'snooze', notification: snoozedNotification }),
    ).toEqual({
      type: 'snoozed',
      snoozedUntil: Date.parse('2027-01-12T10:05+04:00'),
    });
  });

  it.each(['open', 'done', 'snooze'] as const)('ignores a replayed %s response', (action) => {
    handleNotificationResponse(services, { action, notification });
    reopenTask(services, 'task');

    expect(handleNotificationResponse(services, { action, notification })).toEqual({ type: 'none' });
  });

  it('does not revive a deleted task on Snooze', () => {
    deleteTask(services, 'task');

    handleNotificationResponse(services, { action: 'snooze', notification });

    expect(listDueDates('open')).toEqual([]);
  });
});

describe('the March reminder of a monthly task left open since January', () => {
  beforeEach(async () => {
    services = await createTestServices();
    insertTask(services, { id: 'january', dueDate: '2027-01-15', repeatRule: buildRepeatRule('2027-01-15') });
    notification = await deliverNotification(services, '2027-03-14T09:05+04:00');
  });

  it('opens the stored occurrence on a tap', () => {
    expect(handleNotificationResponse(services, { action: 'open', notification })).toMatchObject({
      taskId: 'january',
    });
  });

  it('completes only March on Done', () => {
    handleNotificationResponse(services, { action: 'done', notification });

    expect(listDueDates('completed')).toEqual(['2027-03-15']);
    expect(listDueDates('open')).toEqual(['2027-01-15', '2027-02-15', '2027-04-15']);
  });

  it('keeps February open when a completion of January was undone before', () => {
    undoCompletion(services, completeTask(services, 'january'));

    handleNotificationResponse(services, { action: 'done', notification });

    expect(listDueDates('open')).toEqual(['2027-01-15', '2027-02-15', '2027-04-15']);
  });

  it('creates no duplicate when January is completed afterwards', () => {
    handleNotificationResponse(services, { action: 'done', notification });

    completeTask(services, 'january');

    expect(listDueDates('open')).toEqual(['2027-02-15', '2027-04-15']);
  });
});
