import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertField, insertTask } from '../../../test/insert-records';
import { writeRecords } from '../write-records';
import { countDocumentsByScope, DEFAULT_DOCUMENT_QUERY, listDocumentIds } from './document-ids';
import { listPersonNames } from './people';

const TODAY = '2027-01-09';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const listIds = (query = {}) =>
  listDocumentIds(services.database, { ...DEFAULT_DOCUMENT_QUERY, ...query }, TODAY);

function insertDatedDocument(id, key, dateValue) {
  insertDocument(services, { id });
  insertField(services, id, { key, dateValue });
}

it('omits a draft', () => {
  insertDocument(services, { status: 'processing' });

  expect(listIds()).toEqual([]);
});

it.each(['deleteRecord', 'purgeRecord'])('omits a document after %s', (operationName) => {
  const { id } = insertDocument(services);

  writeRecords(services, (writer) => writer[operationName]('Document', id));

  expect(listIds()).toEqual([]);
});

it('lists an archived document only in the archive', () => {
  const { id } = insertDocument(services, { archivedAt: 1, reviewReasons: ['missing_date'] });

  expect([listIds(), listIds({ scope: 'review' }), listIds({ scope: 'archived' })]).toEqual([[], [], [id]]);
});

it('sorts by next date: overdue, upcoming, settled, then undated', () => {
  insertDocument(services, { id: 'undated' });
  insertDatedDocument('paid-in-november', 'due_date', '2026-11-12');
  insertDatedDocument('paid-in-december', 'due_date', '2026-12-12');
  insertTask(services, { documentId: 'paid-in-december', completedAt: 1 });
  insertDatedDocument('expires-later', 'expiry_date', '2030-01-01');
  insertDatedDocument('due-today', 'due_date', TODAY);
  insertDatedDocument('overdue', 'due_date', '2027-01-02');
  insertTask(services, { documentId: 'overdue' });

  expect(listIds()).toEqual([
    'overdue',
    'due-today',
    'expires-later',
    'paid-in-december',
    'paid-in-november',
    'undated',
  ]);
});

it('sorts by newest', () => {
  insertDocument(services, { id: 'first', createdAt: 1 });
  insertDocument(services, { id: 'second', createdAt: 2 });

  expect(listIds({ sortOrder: 'newest' })).toEqual(['second', 'first']);
});

it('lists as expiring what has expired or expires within 90 days', () => {
  insertDatedDocument('expired', 'expiry_date', '2026-12-31');
  insertDatedDocument('in-90-days', 'expiry_date', '2027-04-09');
  insertDatedDocument('in-91-days', 'expiry_date', '2027-04-10');
  insertDatedDocument('bill', 'due_date', '2027-01-12');

  expect(listIds({ scope: 'expiring' })).toEqual(['expired', 'in-90-days']);
});

it('filters by kind', () => {
  insertDocument(services, { category: 'bill' });
  const { id } = insertDocument(services, { category: 'passport' });

  expect(listIds({ category: 'passport' })).toEqual([id]);
});

it('counts each scope within the chosen kind', () => {
  insertDocument(services, { category: 'passport' });
  insertDocument(services, { category: 'bill', reviewReasons: ['missing_date'] });
  insertDocument(services, { category: 'bill', archivedAt: 1 });

  const counts = countDocumentsByScope(services.database, { category: 'bill', personName: null }, TODAY);

  expect(counts).toEqual({ all: 1, expiring: 0, review: 1, archived: 1 });
});

describe('with several spellings of one name', () => {
  beforeEach(() => {
    for (const personName of ['SARA  HADDAD', 'Sara Haddad', 'Sara Haddad', 'Omar Haddad', null])
      insertDocument(services, { personName });
  });

  it('filters by all of them', () => {
    expect(listIds({ personName: 'Sara Haddad' })).toHaveLength(3);
  });

  it('offers the most frequent one', () => {
    expect(listPersonNames(services.database)).toEqual(['Sara Haddad', 'Omar Haddad']);
  });
});
