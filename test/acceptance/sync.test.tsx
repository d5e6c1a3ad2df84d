import { act, screen } from '@testing-library/react-native';

import { createInMemoryCloudAccount } from '../../dev/sync/in-memory-cloud-account';
import { countDocuments } from '../../src/database/queries/count-documents';
import { MS_PER_DAY } from '../../src/domain/time';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { createBackupBytes, PASSPHRASE } from '../backup/backup-files';
import { insertDocument } from '../insert-records';
import { advanceTimers, fillField, openTab, pressControl, renderApp } from '../render-app';
import { createDevicePair, insertBill, readLibrary } from '../sync/devices';

/** Longer than the first retries. */
const SYNC_TIMEOUT_MS = 20_000;

let account, phone, tablet;

beforeEach(async () => {
  ({ account, phone, tablet } = await createDevicePair());
});

async function turnSyncOff() {
  await pressControl('iCloud sync', 'switch');
  await pressControl('Turn off sync');
}

async function enterDocument() {
  await openTab('Home');
  await pressControl('Enter manually');
  await fillField('Title', 'Tenancy contract');
  await pressControl('Save');
}

async function countTabletDocuments() {
  await advanceTimers(SYNC_TIMEOUT_MS);
  await act(() => syncNow(tablet));
  return countDocuments(tablet.database);
}

describe('sync', () => {
  it('shows a new document on the other device while sync is on', async () => {
    await renderApp(phone, '/settings');

    await enterDocument();

    expect(await countTabletDocuments()).toBe(1);
  });

  it('check 9: a document added after sync is turned off does not appear on the other device', async () => {
    await renderApp(phone, '/settings');

    await turnSyncOff();
    await enterDocument();

    expect(countDocuments(phone.database)).toBe(1);
    expect(await countTabletDocuments()).toBe(0);
  });

  it('check 9: a document still queued when sync is turned off does not appear either', async () => {
    phone.cloudStore.failRequests('offline');
    insertDocument(phone);
    await renderApp(phone, '/settings');

    await turnSyncOff();
    phone.cloudStore.resetTransport();

    expect(await countTabletDocuments()).toBe(0);
  });

  it('shows a synced document and schedules its reminder', async () => {
    await renderApp(phone);

    await insertBill(tablet);
    await act(() => syncNow(tablet));
    await advanceTimers(SYNC_TIMEOUT_MS);

    expect(screen.getAllByText('Electricity bill')[0]).toBeVisible();
    expect(await phone.notifications.listScheduled()).toHaveLength(1);
  });

  it.each([
    ['the time of the last sync', () => undefined, 'Last synced today at 12:00'],
    ['that the user is signed out', () => phone.cloudStore.setAccount(null), /signed out of iCloud/],
    ['that the storage is full', () => (account.limits.quotaByteCount = 0), /iCloud storage is full/],
    ['that Android has no sync', () => (phone.cloudStore = null), 'No sync on Android'],
  ])('shows %s in Settings', async (_label, prepareState, expectedText) => {
    insertDocument(phone);
    prepareState();

    await renderApp(phone, '/settings');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('removes the cloud copies after a confirmation', async () => {
    insertDocument(phone);
    await renderApp(phone, '/settings');
    await turnSyncOff();

    await pressControl(/Remove copies from iCloud/);
    await pressControl('Remove from iCloud');

    expect(screen.getByText('The copies in iCloud were removed.')).toBeOnTheScreen();
    expect(account.listRecords()).toEqual([]);
  });

  it('leads from the Dashboard to the upload after an account switch', async () => {
    const otherAccount = createInMemoryCloudAccount('other-account');
    insertDocument(phone);
    await syncNow(phone);
    phone.cloudStore.setAccount(otherAccount);
    await renderApp(phone);

    await pressControl('Review sync');
    await pressControl('Upload to this account');

    expect(otherAccount.listRecords()).toHaveLength(1);
  });

  it.each([
    ['warns after a week of failure', 'offline', 7, 1],
    ['does not warn after six days', 'offline', 6, 0],
    ['does not warn a user who never signed in', 'signed_out', 7, 0],
  ])('%s on the Dashboard', async (_label, code, dayCount, expectedBannerCount) => {
    insertDocument(phone);
    phone.cloudStore.failRequests(code);
    await syncNow(phone);
    phone.clock.advanceTime(dayCount * MS_PER_DAY);

    await renderApp(phone);

    expect(screen.queryAllByText('Not synced for over a week')).toHaveLength(expectedBannerCount);
  });

  it('says on the empty Dashboard that sync is on', async () => {
    await renderApp(phone);

    expect(screen.getByText(/iCloud sync is on/)).toBeVisible();
  });
});

describe('backup', () => {
  async function submitBackup(passphrase, confirmation) {
    await renderApp(phone, '/settings');
    await pressControl(/Make a backup/);
    await fillField('Passphrase', passphrase);
    await fillField('Repeat passphrase', confirmation);
    await pressControl('Make backup');
  }

  it('shows the time of the backup in Settings after sharing it', async () => {
    await submitBackup(PASSPHRASE, PASSPHRASE);
    await pressControl('Done');

    expect(phone.fileDialogs.sharedFiles).toHaveLength(1);
    expect(screen.getByText('Last made today at 12:00')).toBeVisible();
  });

  it.each([
    ['short', 'short', 'Use at least 10 characters.'],
    [PASSPHRASE, 'something else', 'The two passphrases are different.'],
  ])('rejects the passphrase "%s" repeated as "%s"', async (passphrase, confirmation, expectedError) => {
    await submitBackup(passphrase, confirmation);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(phone.fileDialogs.sharedFiles).toEqual([]);
  });

  it('explains a full disk', async () => {
    phone.fileSystem.limitWrites(0);

    await submitBackup(PASSPHRASE, PASSPHRASE);

    expect(screen.getByText('The backup was not made')).toBeVisible();
  });

  it('shares nothing after Cancel', async () => {
    await insertBill(phone);
    let finishRead;
    phone.imageStore.readImage = () => new Promise((resolve) => (finishRead = resolve));
    await submitBackup(PASSPHRASE, PASSPHRASE);

    await pressControl('Cancel');
    await act(async () => finishRead(new Uint8Array(1)));

    expect(screen.queryByText('Making your backup')).toBeNull();
    expect(phone.fileDialogs.sharedFiles).toEqual([]);
  });
});

describe('restore', () => {
  async function submitRestore(bytes, passphrase) {
    phone.cloudStore = null;
    phone.fileDialogs.pickedBytes = bytes;
    await renderApp(phone, '/settings');
    await pressControl(/Restore a backup/);
    await pressControl(/Backup file/);
    await fillField('Passphrase', passphrase);
    await pressControl('Restore');
  }

  it('restores the chosen file after the user corrects a wrong passphrase', async () => {
    await insertBill(tablet);
    await submitRestore(await createBackupBytes(tablet), 'wrong passphrase');
    expect(screen.getByText(/does not open the file/)).toBeOnTheScreen();

    await fillField('Passphrase', PASSPHRASE);
    await pressControl('Restore');

    expect(screen.getByText('Backup restored')).toBeVisible();
    expect(readLibrary(phone)).toEqual(readLibrary(tablet));
  });

  it('explains a truncated file', async () => {
    await submitRestore((await createBackupBytes(tablet)).slice(0, -1), PASSPHRASE);

    expect(screen.getByText('This backup is incomplete or damaged')).toBeVisible();
  });

  it('deletes its copy of the file on leaving', async () => {
    await submitRestore(await createBackupBytes(tablet), PASSPHRASE);

    await pressControl('Done');

    expect(phone.temporaryFiles.listUris()).toEqual([]);
  });
});
