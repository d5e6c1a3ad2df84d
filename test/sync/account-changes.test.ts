import { createInMemoryCloudAccount } from '../../dev/sync/in-memory-cloud-account';
import { getSyncState } from '../../src/database/queries/sync-state';
import { removeCloudCopies } from '../../src/use-cases/sync/remove-cloud-copies';
import { resumeSync } from '../../src/use-cases/sync/resume-sync';
import { setSyncEnabled } from '../../src/use-cases/sync/set-sync-enabled';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { insertTask } from '../insert-records';
import {
  createDevice,
  createDevicePair,
  insertBill,
  interceptNextRequest,
  listQueuedIds,
  readLibrary,
  syncInOrder,
} from './devices';

const BILL_RECORD_COUNT = 4;

let account, phone, tablet;

const getPauseReason = (device) => getSyncState(device.database).pauseReason;

beforeEach(async () => {
  ({ account, phone, tablet } = await createDevicePair());
  await insertBill(phone);
  await syncInOrder(phone, tablet);
});

it('keeps the library after signing out', async () => {
  const library = readLibrary(phone);

  phone.cloudStore.setAccount(null);
  await syncNow(phone);

  expect(readLibrary(phone)).toEqual(library);
});

describe('after an account switch', () => {
  let otherAccount, otherDevice;

  beforeEach(async () => {
    otherAccount = createInMemoryCloudAccount('other-account');
    otherDevice = await createDevice(otherAccount);
    insertTask(otherDevice);
    await syncNow(otherDevice);
    insertTask(phone);
    phone.cloudStore.setAccount(otherAccount);
  });

  it('pauses and exchanges nothing', async () => {
    const library = readLibrary(phone);

    await syncNow(phone);

    expect(getPauseReason(phone)).toBe('account_changed');
    expect(otherAccount.listRecords()).toHaveLength(1);
    expect(readLibrary(phone)).toEqual(library);
  });

  it('merges both libraries once the user agrees', async () => {
    await resumeSync(phone);
    await syncInOrder(phone, otherDevice);

    expect(readLibrary(otherDevice)).toEqual(readLibrary(phone));
    expect(readLibrary(phone).rows).toHaveLength(BILL_RECORD_COUNT + 2);
  });

  it('resumes without asking when the first account returns', async () => {
    await syncNow(phone);

    phone.cloudStore.setAccount(account);
    await syncNow(phone);

    expect(getPauseReason(phone)).toBeNull();
    expect(listQueuedIds(phone)).toEqual([]);
  });

  it('uploads nothing when the switch happens during a run', async () => {
    phone.cloudStore.setAccount(account);
    interceptNextRequest(phone, 'fetchChanges', () => phone.cloudStore.setAccount(otherAccount));

    await syncNow(phone);

    expect(otherAccount.listRecords()).toHaveLength(1);
  });

  it('refuses to remove the copies of the other account', async () => {
    await setSyncEnabled(phone, false);

    await expect(removeCloudCopies(phone)).rejects.toThrow('account_changed');

    expect(otherAccount.listRecords()).toHaveLength(1);
  });
});

describe('after the zone is deleted', () => {
  beforeEach(() => {
    account.deleteZone();
    insertTask(phone);
  });

  it.each([
    ['is missing', () => undefined],
    ['was recreated empty by a new device', async () => syncNow(await createDevice(account))],
  ])('pauses and uploads nothing while it %s', async (_label, prepareZone) => {
    await prepareZone();

    await syncInOrder(phone, phone);

    expect(getPauseReason(phone)).toBe('zone_missing');
    expect(account.listRecords()).toEqual([]);
  });

  it('uploads the whole library once the user agrees', async () => {
    const newDevice = await createDevice(account);

    await resumeSync(phone);
    await syncInOrder(phone, newDevice);

    expect(readLibrary(newDevice)).toEqual(readLibrary(phone));
  });
});

describe('turning sync off', () => {
  it('stops a running upload before its next request', async () => {
    const { page, field, task } = await insertBill(phone);
    interceptNextRequest(phone, 'saveRecords', () => setSyncEnabled(phone, false));

    await syncNow(phone);

    expect(listQueuedIds(phone)).toEqual([page.id, field.id, task.id]);
  });

  it('sends no request', async () => {
    await setSyncEnabled(phone, false);
    phone.cloudStore.transport = jest.fn();

    await syncNow(phone);

    expect(phone.cloudStore.transport).not.toHaveBeenCalled();
  });

  it('excludes the library from system backups until sync is on again', async () => {
    await setSyncEnabled(phone, false);
    expect(phone.systemBackup.isExcluded).toBe(true);

    await setSyncEnabled(phone, true);
    expect(phone.systemBackup.isExcluded).toBe(false);
  });

  it('uploads the changes made in the meantime once sync is on again', async () => {
    await setSyncEnabled(phone, false);
    await insertBill(phone);

    await setSyncEnabled(phone, true);
    await syncInOrder(phone, tablet);

    expect(readLibrary(tablet)).toEqual(readLibrary(phone));
  });
});

describe('removing the cloud copies', () => {
  beforeEach(async () => {
    await setSyncEnabled(phone, false);
    await insertBill(tablet);
    await syncNow(tablet);
  });

  it('empties the cloud and deletes nothing on the other device', async () => {
    const library = readLibrary(tablet);

    await removeCloudCopies(phone);
    await syncNow(tablet);

    expect(account.listRecords()).toEqual([]);
    expect(readLibrary(tablet)).toEqual(library);
  });

  it('first downloads what this device lacks', async () => {
    await removeCloudCopies(phone);

    expect(readLibrary(phone)).toEqual(readLibrary(tablet));
  });

  it('deletes nothing when the download fails', async () => {
    phone.fileSystem.limitWrites(0);

    await expect(removeCloudCopies(phone)).rejects.toThrow('ENOSPC');

    expect(account.listRecords()).toHaveLength(2 * BILL_RECORD_COUNT);
  });

  it('lets the same device upload everything again without asking', async () => {
    await removeCloudCopies(phone);

    await setSyncEnabled(phone, true);
    await syncNow(phone);

    expect(account.listRecords()).toHaveLength(2 * BILL_RECORD_COUNT);
  });
});
