import { createTestServices } from '../../test/create-test-services';
import { buildText, insertDocument, insertField, insertPage, insertTask } from '../../test/insert-records';
import { EMPTY_DOCUMENT } from '../domain/records';
import { findRecord } from './queries/records';
import { syncOutbox } from './schema/sync-outbox';
import { writeRecords } from './write-records';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function recordChangeEvents() {
  const events = [];
  services.changes.subscribe((event) => events.push(event));
  return events;
}

function listOutboxIds() {
  return services.database
    .select()
    .from(syncOutbox)
    .all()
    .map((entry) => entry.recordId);
}

describe('saveRecord', () => {
  it('adds the record to the outbox', () => {
    const document = insertDocument(services);

    expect(listOutboxIds()).toEqual([document.id]);
  });

  it('advances updatedAt when the clock is behind the stored version', () => {
    const document = insertDocument(services);
    services.clock.advanceTime(-60_000);

    const edited = writeRecords(services, (writer) => writer.saveRecord('Document', document));

    expect(edited.updatedAt).toBe(document.updatedAt + 1);
  });
});

describe('deleteRecord', () => {
  it('replaces a document and its children with tombstones that have no content', async () => {
    const document = insertDocument(services, { title: buildText('private') });
    const page = await insertPage(services, document.id, { rawText: 'private' });
    const field = insertField(services, document.id, { value: buildText('private') });
    const task = insertTask(services, { documentId: document.id, note: 'private' });

    writeRecords(services, (writer) => writer.deleteRecord('Document', document.id));

    const rows = Object.entries({
      Document: document,
      PageImage: page,
      ExtractedField: field,
      Task: task,
    }).map(([type, { id }]) => findRecord(services.database, type, id));
    expect(rows.map((row) => row.deleted)).toEqual([true, true, true, true]);
    expect(JSON.stringify(rows)).not.toContain('private');
  });

  it('emits one event that names the released image files', async () => {
    const document = insertDocument(services);
    const page = await insertPage(services, document.id);
    const events = recordChangeEvents();

    writeRecords(services, (writer) => writer.deleteRecord('Document', document.id));

    expect(events).toEqual([{ subject: 'records', releasedFileNames: [page.fileName] }]);
  });
});

describe('applyRecord', () => {
  it('stores the record unchanged and outside the outbox', () => {
    const document = { ...EMPTY_DOCUMENT, id: 'remote', updatedAt: 42 };

    writeRecords(services, (writer) => writer.applyRecord('Document', document));

    expect(findRecord(services.database, 'Document', 'remote')).toEqual(document);
    expect(listOutboxIds()).toEqual([]);
  });
});

describe('purgeRecord', () => {
  it('leaves no row and no outbox entry', () => {
    const document = insertDocument(services);

    writeRecords(services, (writer) => writer.purgeRecord('Document', document.id));

    expect(findRecord(services.database, 'Document', document.id)).toBeNull();
    expect(listOutboxIds()).toEqual([]);
  });
});

it('has no effect when the callback throws', () => {
  const events = recordChangeEvents();

  expect(() =>
    writeRecords(services, (writer) => {
      writer.saveRecord('Document', { ...EMPTY_DOCUMENT, id: 'uncommitted' });
      throw new Error('callback failed');
    }),
  ).toThrow('callback failed');

  expect(findRecord(services.database, 'Document', 'uncommitted')).toBeNull();
  expect(listOutboxIds()).toEqual([]);
  expect(events).toEqual([]);
});
