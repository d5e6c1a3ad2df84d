import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { insertDocument, insertField, insertTask } from '../../../test/insert-records';
import type { TaskFilter } from '../../domain/task-state';
import { countTasks, findNextTask, listTasks } from './task-lists';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function listItems(filter: TaskFilter, limit = 100) {
  return listTasks(services.database, filter, services.clock.getNow(), limit);
}

describe('on 9 January at 12:00 in Dubai', () => {
  const LATE_IDS = ['yesterday', 'this-morning'];
  const DUE_SOON_IDS = ['tonight', 'today', 'after-midnight', 'seventh-day'];
  const EXPECTED_IDS: [TaskFilter, string[]][] = [
    ['open', [...LATE_IDS, ...DUE_SOON_IDS, 'eighth-day', 'undated']],
    ['late', LATE_IDS],
    ['due_soon', DUE_SOON_IDS],
    ['upcoming', [...DUE_SOON_IDS, 'eighth-day']],
    ['undated', ['undated']],
    ['completed', ['completed-last', 'completed-first']],
  ];

  beforeEach(() => {
    insertTask(services, { id: 'undated' });
    insertTask(services, { id: 'eighth-day', dueDate: '2027-01-17' });
    insertTask(services, { id: 'seventh-day', dueDate: '2027-01-16' });
    insertTask(services, { id: 'after-midnight', dueAt: Date.parse('2027-01-10T00:00+04:00') });
    insertTask(services, { id: 'today', dueDate: '2027-01-09' });
    insertTask(services, { id: 'tonight', dueAt: Date.parse('2027-01-09T23:30+04:00') });
    insertTask(services, { id: 'this-morning', dueAt: Date.parse('2027-01-09T11:59+04:00') });
    insertTask(services, { id: 'yesterday', dueDate: '2027-01-08' });
    insertTask(services, { id: 'completed-first', dueDate: '2027-01-10', completedAt: 1 });
    insertTask(services, { id: 'completed-last', completedAt: 2 });
    insertTask(services, { id: 'deleted', deleted: true });
    insertTask(services, {
      id: 'archived',
      dueDate: '2027-01-10',
      documentId: insertDocument(services, { archivedAt: 1 }).id,
    });
  });

  it.each(EXPECTED_IDS)('lists the %s tasks in order', (filter, expectedIds) => {
    expect(listItems(filter).map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each(EXPECTED_IDS)('counts the %s tasks', (filter, expectedIds) => {
    expect(countTasks(services.database, services.clock.getNow())[filter]).toBe(expectedIds.length);
  });

  it('applies the limit after sorting', () => {
    expect(listItems('open', 2).map(({ id }) => id)).toEqual(LATE_IDS);
  });

  it('skips late tasks when finding the next task', () => {
    expect(findNextTask(services.database, services.clock.getNow())?.id).toBe('tonight');
  });
});

it.each([
  [true, 'its source field is flagged', ['low_confidence'], false],
  [false, 'its source field is confirmed', [], false],
  [false, 'the user set the date', ['low_confidence'], true],
] as const)('sets isDateUnconfirmed to %s when %s', (expected, _label, reviewReasons, deadlineEdited) => {
  const documentId = insertDocument(services).id;
  const field = insertField(services, documentId, { key: 'due_date', reviewReasons: [...reviewReasons] });
  insertTask(services, { documentId, dueDate: '2027-01-12', sourceFieldId: field.id, deadlineEdited });

  expect(listItems('open')).toMatchObject([{ isDateUnconfirmed: expected }]);
});

it.each([
  [64250, 'the suggested task of a bill', true, []],
  [null, 'a bill whose amount is flagged', true, ['ambiguous_amount']],
  [null, 'a hand-made task', false, []],
] as const)('returns the amount %s for %s', (expected, _label, suggested, reviewReasons) => {
  const documentId = insertDocument(services, { category: 'bill' }).id;
  insertField(services, documentId, {
    key: 'amount',
    amountMinor: 64250,
    currency: 'AED',
    reviewReasons: [...reviewReasons],
  });
  insertTask(services, { documentId, suggested });

  expect(listItems('open')).toMatchObject([{ amountMinor: expected }]);
});
