import { setImmediate } from 'node:timers/promises';

import {
  createArchiveBytes,
  createBackupBytes,
  PASSPHRASE,
  restoreBytes,
} from '../../../test/backup/backup-files';
import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import {
  createDevicePair,
  deleteRecord,
  insertBill,
  readLibrary,
  restartDevice,
  saveRecord,
  syncInOrder,
} from '../../../test/sync/devices';
import { limitDatabaseWrites } from '../../../test/sync/limit-database-writes';
import { countDocuments } from '../../database/queries/count-documents';
import { findRecord } from '../../database/queries/records';
import { restoreBackup } from './restore-backup';

/** More than one batch, and more than the free plan's limit. */
const BILL_COUNT = 11;
const NO_CHANGES = { Document: 0, PageImage: 0, ExtractedField: 0, Task: 0 };
const MANIFEST = { format: 'document-reminder-backup', version: 1, batchCount: 1 };

let source, bill, backupBytes, target;

beforeAll(async () => {
  source = await createTestServices();
  for (let index = 0; index < BILL_COUNT; index++) bill = await insertBill(source);
  insertTask(source);
  deleteRecord(source, 'Task', insertTask(source).id);
  backupBytes = await createBackupBytes(source);
});

beforeEach(async () => {
  target = await createTestServices();
});

describe('merging', () => {
  it('restores every row and image on the free plan', async () => {
    const counts = await restoreBytes(target, backupBytes);

    expect(readLibrary(target)).toEqual(readLibrary(source));
    expect(counts).toEqual({ Document: 11, PageImage: 11, ExtractedField: 11, Task: 12 });
  });

  it('changes nothing the second time', async () => {
    await restoreBytes(target, backupBytes);

    expect(await restoreBytes(target, backupBytes)).toEqual(NO_CHANGES);
    expect(readLibrary(target)).toEqual(readLibrary(source));
  });

  it.each([
    ['keeps a later edit', 1000, 'Edited'],
    ['replaces an earlier edit', -1000, null],
  ])('%s of this device', async (_label, offsetMs, expectedNote) => {
    target.clock.advanceTime(offsetMs);
    saveRecord(target, 'Task', { ...bill.task, documentId: null, note: 'Edited' });

    await restoreBytes(target, backupBytes);

    expect(findRecord(target.database, 'Task', bill.task.id).note).toBe(expectedNote);
  });

  it('keeps a document that the backup holds as deleted', async () => {
    const otherDevice = await createTestServices();
    const document = insertDocument(target);
    deleteRecord(otherDevice, 'Document', insertDocument(otherDevice, document).id);

    await restoreBytes(target, await createBackupBytes(otherDevice));

    expect(findRecord(target.database, 'Document', document.id)).toEqual(document);
  });

  it('syncs what it restored', async () => {
    const { phone, tablet } = await createDevicePair();

    await restoreBytes(phone, backupBytes);
    await syncInOrder(phone, tablet);

    expect(readLibrary(tablet)).toEqual(readLibrary(source));
  });

  it('accepts the passphrase as another keyboard types it', async () => {
    await restoreBytes(target, await createBackupBytes(source, 'کلید خانه ۱۴۰۵'), 'كليد خانه ١٤٠٥ ');

    expect(countDocuments(target.database)).toBe(BILL_COUNT);
  });
});

describe('bad files', () => {
  const flipByte = (index) => backupBytes.with(index, backupBytes.at(index) ^ 1);
  const createArchive = (entries) => createArchiveBytes(source, entries);
  const createArchiveWithBatch = (records) =>
    createArchive({
      'manifest.json': MANIFEST,
      'records/0.json': {
        Document: [bill.document],
        PageImage: [],
        ExtractedField: [],
        Task: [],
        ...records,
      },
    });

  it('rejects a wrong passphrase', async () => {
    await expect(restoreBytes(target, backupBytes, 'another passphrase')).rejects.toMatchObject({
      code: 'wrong_passphrase',
    });
  });

  it.each([
    ['an empty file', 'not_a_backup', () => new Uint8Array()],
    ['a file of another kind', 'not_a_backup', () => new TextEncoder().encode('%PDF-1.7'.repeat(1000))],
    ['an archive without a manifest', 'not_a_backup', () => createArchive({ 'notes.txt': 'text' })],
    ['a file cut at a page boundary', 'damaged', () => backupBytes.slice(0, 8192)],
    ['a file without its last byte', 'damaged', () => backupBytes.slice(0, -1)],
    ['a changed byte in the middle', 'damaged', () => flipByte(backupBytes.length / 2 + 100)],
    ['a changed byte near the end', 'damaged', () => flipByte(-200)],
    ['a missing batch', 'damaged', () => createArchive({ 'manifest.json': MANIFEST })],
    ['a missing image', 'damaged', () => createArchiveWithBatch({ PageImage: [bill.page] })],
    [
      'a task without its document',
      'damaged',
      () => createArchiveWithBatch({ Document: [], Task: [bill.task] }),
    ],
    [
      'an invalid record',
      'damaged',
      () => createArchiveWithBatch({ Task: [{ ...bill.task, dueDate: '2027-02-30' }] }),
    ],
    [
      'a newer version',
      'newer_version',
      () => createArchive({ 'manifest.json': { ...MANIFEST, version: 2 } }),
    ],
    [
      'a path to a parent directory',
      'unsafe_path',
      () => createArchive({ 'manifest.json': MANIFEST, 'images/../../a.jpg': '' }),
    ],
    ['an absolute path', 'unsafe_path', () => createArchive({ 'manifest.json': MANIFEST, '/a.jpg': '' })],
    [
      'an entry above 32 MB',
      'too_large',
      () => createArchive({ 'manifest.json': MANIFEST, 'images/a.jpg': new Uint8Array(32_000_001) }),
    ],
  ])('rejects %s as %s and changes nothing', async (_label, code, createBytes) => {
    await expect(restoreBytes(target, await createBytes())).rejects.toMatchObject({ code });

    expect(readLibrary(target)).toEqual({ rows: [], images: {} });
  });

  it('rejects a file above 10 GB without reading it', async () => {
    target.temporaryFiles.getByteCount = () => 10_000_000_001;

    await expect(restoreBackup(target, 'file:///large', PASSPHRASE, jest.fn())).rejects.toMatchObject({
      code: 'too_large',
    });
  });
});

describe('interruptions', () => {
  function expectOnlyCompleteBills(device) {
    const { rows, images } = readLibrary(device);
    const documentCount = countDocuments(device.database);
    expect(rows).toHaveLength(4 * documentCount);
    expect(Object.keys(images)).toHaveLength(documentCount);
  }

  async function expectRepeatToComplete(device) {
    await restoreBytes(device, backupBytes);
    expect(readLibrary(device)).toEqual(readLibrary(source));
  }

  // The first write is the picker's copy of the file.
  const limitImageWrites = (device, writeCount) => device.fileSystem.limitWrites(writeCount + 1);

  it.each([
    ['the first image', limitImageWrites, 0],
    ['a later image of the first batch', limitImageWrites, 5],
    ['an image of the second batch', limitImageWrites, 10],
    ['the first row', limitDatabaseWrites, 0],
    ['a later row of the first batch', limitDatabaseWrites, 50],
    ['the search index of the first batch', limitDatabaseWrites, 85],
  ])('keeps only complete documents when the disk fills at %s', async (_label, limitWrites, writeCount) => {
    limitWrites(target, writeCount);

    await expect(restoreBytes(target, backupBytes)).rejects.toThrow(/ENOSPC|disk is full/);

    limitWrites(target, Infinity);
    expectOnlyCompleteBills(target);
    await expectRepeatToComplete(target);
  });

  it.each([1, 10, 11])(
    'keeps only complete documents when the app restarts after image %i',
    async (imageCount) => {
      const { imageStore } = target;
      await new Promise((stopApp) => {
        async function writeImage(fileName, bytes) {
          await imageStore.writeImage(fileName, bytes);
          if (imageStore.listFileNames().length === imageCount) await new Promise(() => stopApp());
        }
        void restoreBytes({ ...target, imageStore: { ...imageStore, writeImage } }, backupBytes);
      });

      const restartedDevice = restartDevice(target);
      // The launch deletes orphan images asynchronously.
      await setImmediate();

      expectOnlyCompleteBills(restartedDevice);
      await expectRepeatToComplete(restartedDevice);
    },
  );
});
