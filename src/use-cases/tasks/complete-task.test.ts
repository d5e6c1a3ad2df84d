import { buildRepeatRule } from '../../../test/build-task';
import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { listTasks } from '../../database/queries/task-lists';
import { completeTask } from './complete-task';
import { reopenTask, undoCompletion } from './reopen-task';

const MONTHLY_RENT = { id: 'rent', dueDate: '2027-01-31', repeatRule: buildRepeatRule('2027-01-31') };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  insertTask(services, MONTHLY_RENT);
});

function listOpenTasks(device = services) {
  return listTasks(device.database, 'open', device.clock.getNow(), 10);
}

function completeRent() {
  const completion = completeTask(services, 'rent');
  if (!completion) throw new Error('completion must not be null');
  return completion;
}

it('replaces a completed occurrence with the next one', () => {
  completeRent();

  expect(listOpenTasks()).toMatchObject([{ dueDate: '2027-02-28', isRepeating: true }]);
});

it('ignores a second completion', () => {
  completeRent();

  expect(completeTask(services, 'rent')).toBeNull();
});

it('creates the same next task on two devices', async () => {
  const otherDevice = await createTestServices();
  insertTask(otherDevice, MONTHLY_RENT);
  otherDevice.clock.setTime('2027-02-03T08:00Z');

  completeRent();
  completeTask(otherDevice, 'rent');

  expect(listOpenTasks(otherDevice)).toEqual(listOpenTasks());
});

it('creates the next occurrence for a document at the free limit', () => {
  const documentId = insertDocument(services).id;
  insertTask(services, { documentId });
  insertTask(services, { ...MONTHLY_RENT, documentId });

  expect(completeRent().nextOccurrence).toMatchObject({ documentId, dueDate: '2027-02-28' });
});

it('removes the next occurrence on undo', () => {
  undoCompletion(services, completeRent());

  expect(listOpenTasks()).toMatchObject([{ id: 'rent', isRepeating: true }]);
});

it('creates the next occurrence again after an undo', () => {
  undoCompletion(services, completeRent());

  completeRent();

  expect(listOpenTasks()).toMatchObject([{ dueDate: '2027-02-28' }]);
});

it('keeps a next occurrence that was edited before the undo', () => {
  const completion = completeRent();
  insertTask(services, { ...completion.nextOccurrence, note: 'Cheque 2' });

  undoCompletion(services, completion);

  expect(listOpenTasks()).toHaveLength(2);
});

it('reopens an earlier occurrence as a single task', () => {
  completeRent();

  reopenTask(services, 'rent');

  expect(listOpenTasks()).toMatchObject([
    { dueDate: '2027-01-31', isRepeating: false },
    { dueDate: '2027-02-28', isRepeating: true },
  ]);
});
