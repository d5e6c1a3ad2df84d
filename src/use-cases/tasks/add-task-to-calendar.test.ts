import { buildTaskInput } from '../../../test/build-task';
import { createTestServices } from '../../../test/create-test-services';
import { insertDocument } from '../../../test/insert-records';
import { addTaskToCalendar } from './add-task-to-calendar';

it('opens a timed event at the due time', async () => {
  const services = await createTestServices();

  await addTaskToCalendar(
    services,
    buildTaskInput({ date: '2027-01-10', time: { hour: 10, minute: 0 }, remindOffsetMin: 60 }),
  );

  expect(services.systemCalendar.openedEvents).toMatchObject([
    { startsAt: Date.parse('2027-01-10T10:00+04:00'), isAllDay: false, alarmOffsetsMin: [60] },
  ]);
});

it('sets the alarm of an all-day event to 09:00 on the day before', async () => {
  const services = await createTestServices();

  await addTaskToCalendar(services, buildTaskInput({ date: '2027-01-12' }));

  expect(services.systemCalendar.openedEvents).toMatchObject([
    { isAllDay: true, alarmOffsetsMin: [15 * 60] },
  ]);
});

it('names the person and no ID number', async () => {
  const services = await createTestServices();
  const documentId = insertDocument(services, { personName: 'Sara' }).id;

  await addTaskToCalendar(
    services,
    buildTaskInput({ title: 'Renew 784-1990-1234567-1', date: '2027-01-12', documentId }),
  );

  expect(services.systemCalendar.openedEvents).toMatchObject([{ title: 'Renew •••• · Sara' }]);
});
