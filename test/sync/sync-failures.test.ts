import { findRecord } from '../../src/database/queries/records';
import { getSyncState } from '../../src/database/queries/sync-state';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { insertTask } from '../insert-records';
import {
  createDevicePair,
  deleteRecord,
  insertBill,
  listQueuedIds,
  readLibrary,
  restartDevice,
  syncInOrder,
} from './devices';
import { limitDatabaseWrites } from './limit-database-writes';
import { connectManualNetwork } from './manual-network';

/** Returns a tablet that has one bill to upload and another to fetch. */
async function createPendingExchange() {
  const { phone, tablet } = await createDevicePair();
  await insertBill(phone);
  await insertBill(tablet);
  await syncNow(phone);
  return { phone, tablet };
}

async function expectExchangeToComplete(phone, tablet) {
  await syncInOrder(tablet, phone);

  expect(readLibrary(tablet)).toEqual(readLibrary(phone));
  expect(readLibrary(tablet).rows).toHaveLength(8);
  expect(tablet.fileSystem.listUris()).toHaveLength(2);
}

it('loses nothing when the app restarts at any step of a run', async () => {
  for (let stepCount = 1, isInterrupted = true; isInterrupted; stepCount++) {
    const { phone, tablet } = await createPendingExchange();
    const network = connectManualNetwork(tablet.cloudStore);
    void syncNow(tablet);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) isInterrupted = await network.advanceStep();

    tablet.cloudStore.resetTransport();

    await expectExchangeToComplete(phone, restartDevice(tablet));
  }
});

it.each([
  ['file', (device, writeCount) => device.fileSystem.limitWrites(writeCount)],
  ['database', limitDatabaseWrites],
])('loses nothing when the disk fills at any %s write of a run', async (_label, limitWrites) => {
  for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
    const { phone, tablet } = await createPendingExchange();
    limitWrites(tablet, writeCount);
    await syncNow(tablet);
    hasFailed = tablet.logger.errors.length > 0;

    limitWrites(tablet, Infinity);

    expect(hasFailed || writeCount > 0).toBe(true);
    await expectExchangeToComplete(phone, tablet);
  }
});

it.each(['offline', 'busy', 'signed_out', 'restricted'])(
  'reports the failure %s and keeps the outbox',
  async (code) => {
    const { phone } = await createDevicePair();
    const task = insertTask(phone);
    phone.cloudStore.failRequests(code);

    await syncNow(phone);

    expect(getSyncState(phone.database).failure).toBe(code);
    expect(listQueuedIds(phone)).toEqual([task.id]);
  },
);

it('keeps the time of the first failure until a run succeeds', async () => {
  const { phone } = await createDevicePair();
  const { timestamp } = phone.clock.getNow();
  phone.cloudStore.failRequests('offline');
  await syncNow(phone);
  phone.clock.advanceTime(1000);

  await syncNow(phone);
  expect(getSyncState(phone.database).failingSince).toBe(timestamp);

  phone.cloudStore.resetTransport();
  await syncNow(phone);
  expect(getSyncState(phone.database)).toMatchObject({ failingSince: null, lastSyncedAt: timestamp + 1000 });
});

it.each([
  ['too large for the server', { note: 'x'.repeat(1_000_001) }],
  ['invalid', { dueDate: 'tomorrow' }],
])('uploads the other records when one is %s, and reports a failure', async (_label, values) => {
  const { phone } = await createDevicePair();
  const rejectedTask = insertTask(phone, values);
  await insertBill(phone);

  await syncNow(phone);

  expect(listQueuedIds(phone)).toEqual([rejectedTask.id]);
  expect(getSyncState(phone.database).failure).toBe('unknown');
});

describe('with a full account', () => {
  async function createFullAccount() {
    const { account, phone, tablet } = await createDevicePair();
    const bill = await insertBill(phone);
    await syncNow(phone);
    account.limits.quotaByteCount = 0;
    return { account, phone, tablet, ...bill };
  }

  it('still downloads', async () => {
    const { tablet, page, task } = await createFullAccount();
    insertTask(tablet);

    await syncNow(tablet);

    expect(getSyncState(tablet.database).failure).toBe('quota_exceeded');
    expect(findRecord(tablet.database, 'Task', task.id)).toEqual(task);
    expect(tablet.imageStore.hasImage(page.fileName)).toBe(true);
  });

  it('still uploads deletions, which release space', async () => {
    const { account, phone, page } = await createFullAccount();
    await insertBill(phone);
    deleteRecord(phone, 'PageImage', page.id);

    await syncNow(phone);

    expect(account.findImage(`PageImage_${page.id}`)).toBeNull();
  });
});
