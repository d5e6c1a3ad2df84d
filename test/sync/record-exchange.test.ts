import { findLiveRecord, findRecord } from '../../src/database/queries/records';
import { getSyncState } from '../../src/database/queries/sync-state';
import { EMPTY_PAGE_IMAGE } from '../../src/domain/records';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { insertDocument, insertPage, insertTask } from '../insert-records';
import {
  createDevicePair,
  deleteRecord,
  insertBill,
  interceptNextRequest,
  listQueuedIds,
  readLibrary,
  saveRecord,
  syncInOrder,
} from './devices';

let account, phone, tablet;

beforeEach(async () => {
  ({ account, phone, tablet } = await createDevicePair());
});

async function insertSharedBill() {
  const bill = await insertBill(phone);
  await syncInOrder(phone, tablet);
  return bill;
}

function writeServerPayload(recordName, payload) {
  account.createZone();
  const systemFields =
    account.listRecords().find((record) => record.recordName === recordName)?.systemFields ?? null;
  account.saveRecords([{ recordName, payload, systemFields, image: null, removesImage: false }]);
}

const encodeRecord = (record, version = 1) => JSON.stringify({ version, record });

describe('transfer', () => {
  it('copies a document with its page, image, field and task to the other device', async () => {
    await insertSharedBill();

    expect(readLibrary(tablet)).toEqual(readLibrary(phone));
    expect(readLibrary(tablet).rows).toHaveLength(4);
  });

  it('uploads a draft and its pages only once it is saved', async () => {
    const draft = insertDocument(phone, { status: 'processing' });
    await insertPage(phone, draft.id);
    await syncNow(phone);
    expect(account.listRecords()).toEqual([]);

    saveRecord(phone, 'Document', { ...draft, status: 'ready' });
    await syncNow(phone);

    expect(account.listRecords()).toHaveLength(2);
  });

  it('does not upload an image again when its page is edited', async () => {
    const { page } = await insertSharedBill();
    const saveRecords = jest.spyOn(tablet.cloudStore, 'saveRecords');

    saveRecord(tablet, 'PageImage', { ...page, order: 3 });
    await syncNow(tablet);

    expect(saveRecords.mock.calls).toEqual([
      [[expect.objectContaining({ imageUri: null, removesImage: false })]],
    ]);
  });

  it('applies a child that arrives in an earlier run than its document', async () => {
    const { document, task } = await insertBill(phone);
    writeServerPayload(`Task_${task.id}`, encodeRecord(task));
    await syncNow(tablet);

    writeServerPayload(`Document_${document.id}`, encodeRecord(document));
    await syncNow(tablet);

    expect(findRecord(tablet.database, 'Task', task.id)).toEqual(task);
  });

  it('splits a request that exceeds the limit of the server', async () => {
    account.limits.requestRecordCount = 2;
    for (let index = 0; index < 7; index++) insertTask(phone);

    await syncNow(phone);

    expect(account.listRecords()).toHaveLength(7);
  });

  it('keeps an edit in the outbox when it is made during the upload of the same record', async () => {
    const task = insertTask(phone);
    interceptNextRequest(phone, 'saveRecords', () => saveRecord(phone, 'Task', { ...task, note: 'Edited' }));

    await syncNow(phone);

    expect(listQueuedIds(phone)).toEqual([task.id]);
  });

  it('fetches everything again when the change token expires', async () => {
    await insertSharedBill();
    insertTask(phone);
    account.expireChangeTokens();

    await syncInOrder(phone, tablet);

    expect(readLibrary(tablet)).toEqual(readLibrary(phone));
  });

  it('recreates an edited record that the server no longer has, with its image', async () => {
    const { page } = await insertSharedBill();
    account.purgeRecord(`PageImage_${page.id}`);

    saveRecord(phone, 'PageImage', { ...page, order: 1 });
    await syncNow(phone);

    expect(account.findImage(`PageImage_${page.id}`)).toEqual(
      await phone.imageStore.readImage(page.fileName),
    );
  });
});

describe('conflicts', () => {
  it.each([
    ['later', 1000, 'Tablet'],
    ['earlier', -1000, 'Phone'],
  ])(
    'resolves a conflict with a %s edit that reaches the server during the upload',
    async (_label, offsetMs, expectedNote) => {
      const { task } = await insertSharedBill();
      phone.clock.advanceTime(5000);
      tablet.clock.advanceTime(5000 + offsetMs);
      saveRecord(phone, 'Task', { ...task, note: 'Phone' });
      saveRecord(tablet, 'Task', { ...task, note: 'Tablet' });
      interceptNextRequest(phone, 'saveRecords', () => syncNow(tablet));

      await syncInOrder(phone, tablet);

      expect([phone, tablet].map(({ database }) => findRecord(database, 'Task', task.id).note)).toEqual([
        expectedNote,
        expectedNote,
      ]);
    },
  );

  it('keeps an edit made on a slow clock', async () => {
    const { task } = await insertSharedBill();
    tablet.clock.setTime('2020-01-01T00:00Z');

    saveRecord(tablet, 'Task', { ...task, note: 'Edited' });
    await syncInOrder(tablet, phone);

    expect(findRecord(phone.database, 'Task', task.id).note).toBe('Edited');
  });

  it('deletes a page that another device added to a deleted document, also from the cloud', async () => {
    const { document } = await insertSharedBill();
    deleteRecord(phone, 'Document', document.id);
    const page = await insertPage(tablet, document.id);

    await syncInOrder(tablet, phone, tablet);

    expect(tablet.imageStore.listFileNames()).toEqual([]);
    expect(account.findImage(`PageImage_${page.id}`)).toBeNull();
  });

  it('keeps a task that was linked to another document after its own was deleted', async () => {
    const { document, task } = await insertSharedBill();
    deleteRecord(phone, 'Document', document.id);
    tablet.clock.advanceTime(1000);
    const relinkedTask = saveRecord(tablet, 'Task', { ...task, documentId: insertDocument(tablet).id });

    await syncInOrder(phone, tablet, phone);

    expect(findLiveRecord(phone.database, 'Task', task.id)).toEqual(relinkedTask);
  });

  it('leaves no file for a page that is deleted during its download', async () => {
    const { page } = await insertBill(phone);
    interceptNextRequest(tablet, 'downloadImage', () => deleteRecord(tablet, 'PageImage', page.id));

    await syncInOrder(phone, tablet);

    expect(tablet.fileSystem.listUris()).toEqual([]);
  });
});

describe.each([
  ['is not JSON', () => '{'],
  ['has a newer version', (task) => encodeRecord(task, 2)],
  ['has an impossible date', (task) => encodeRecord({ ...task, dueDate: '2027-02-30' })],
  ['has two deadlines', (task) => encodeRecord({ ...task, dueAt: 1 })],
  ['belongs to another record', (task) => encodeRecord({ ...task, id: 'other-id' })],
])('a payload that %s', (_label, buildPayload) => {
  let task, payload;

  beforeEach(async () => {
    task = insertTask(phone, { dueDate: '2027-01-20' });
    payload = buildPayload({ ...task, note: 'Server', updatedAt: task.updatedAt + 1 });
    writeServerPayload(`Task_${task.id}`, payload);
  });

  it('is not applied', async () => {
    await syncNow(phone);

    expect(readLibrary(phone).rows).toEqual([{ type: 'Task', ...task }]);
  });

  it('is not overwritten by a later edit', async () => {
    phone.clock.advanceTime(1000);
    saveRecord(phone, 'Task', task);

    await syncNow(phone);

    expect(account.listRecords()).toEqual([expect.objectContaining({ payload })]);
  });

  it('does not block other records', async () => {
    const otherTask = insertTask(phone);

    await syncInOrder(phone, tablet);

    expect(findRecord(tablet.database, 'Task', otherTask.id)).toEqual(otherTask);
  });
});

it('reports that the cloud holds records of a newer version', async () => {
  writeServerPayload('Folder_1', encodeRecord({}, 2));

  await syncNow(phone);

  expect(getSyncState(phone.database)).toMatchObject({ hasNewerRecords: true, failure: null });
});

it.each(['../SQLite/library.db', 'pages/../a.jpg', '..', ''])(
  'rejects a page whose fileName is "%s"',
  async (fileName) => {
    const page = { ...EMPTY_PAGE_IMAGE, id: 'page', documentId: insertDocument(phone).id, fileName };
    writeServerPayload('PageImage_page', encodeRecord(page));

    await syncNow(phone);

    expect(findRecord(phone.database, 'PageImage', page.id)).toBeNull();
  },
);
