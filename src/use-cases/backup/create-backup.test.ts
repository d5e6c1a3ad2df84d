import { createBackupBytes, PASSPHRASE, restoreBytes } from '../../../test/backup/backup-files';
import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertPage } from '../../../test/insert-records';
import { insertBill } from '../../../test/sync/devices';
import { getLastBackupTime } from '../../database/queries/backup';
import { createSqlcipherArchives } from '../../platform/sync/sqlcipher-archives';
import { createBackup } from './create-backup';

let services, bill;

beforeEach(async () => {
  services = await createTestServices();
  bill = await insertBill(services);
});

it('shares one dated file and stores the time', async () => {
  await createBackup(services, PASSPHRASE, jest.fn());

  expect(services.fileDialogs.sharedFiles).toEqual([
    expect.objectContaining({ fileName: 'document-reminder-2027-01-09.backup' }),
  ]);
  expect(getLastBackupTime(services.database)).toBe(services.clock.getNow().timestamp);
});

it('leaves no text, image or entry name readable', async () => {
  const text = Buffer.from(await createBackupBytes(services)).toString('latin1');

  expect(text).not.toMatch(/Electricity|image of page|manifest|SQLite/);
});

it('omits drafts', async () => {
  await insertPage(services, insertDocument(services, { status: 'processing' }).id);

  const counts = await restoreBytes(await createTestServices(), await createBackupBytes(services));

  expect(counts).toMatchObject({ Document: 1, PageImage: 1 });
});

it('reports the pages whose image is not downloaded yet', async () => {
  services.imageStore.deleteImage(bill.page.fileName);

  expect(await createBackup(services, PASSPHRASE, jest.fn())).toEqual({ omittedPageCount: 1 });
});

it('rejects a short passphrase', async () => {
  await expect(createBackup(services, 'short', jest.fn())).rejects.toThrow('at least 10 characters');
});

it('refuses to write when SQLite lacks SQLCipher', async () => {
  const connection = {
    getAllAsync: async (source) => services.connection.exec(source),
    closeAsync: jest.fn(),
  };
  const encryptedArchives = createSqlcipherArchives(async () => ({
    connection,
    path: 'archive',
    byteCount: 0,
  }));

  await expect(createBackup({ ...services, encryptedArchives }, PASSPHRASE, jest.fn())).rejects.toThrow(
    'useSQLCipher',
  );
});

it.each([
  ['the disk fills', () => services.fileSystem.limitWrites(0)],
  [
    'it is cancelled',
    () => {
      throw new Error('Cancelled');
    },
  ],
])('leaves no file and no backup time when %s', async (_label, reportProgress) => {
  await expect(createBackup(services, PASSPHRASE, reportProgress)).rejects.toThrow(/ENOSPC|Cancelled/);

  expect(services.temporaryFiles.listUris()).toEqual([]);
  expect(getLastBackupTime(services.database)).toBeNull();
});
