import {
  createInMemoryCloudAccount,
  type InMemoryCloudAccount,
} from '../../dev/sync/in-memory-cloud-account';
import type { ChangeEvent } from '../../src/database/database';
import { getRecordTable } from '../../src/database/queries/records';
import { listOutboxIds } from '../../src/database/queries/sync-outbox';
import { writeRecords } from '../../src/database/write-records';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { RECORD_TYPES, type RecordByType, type RecordType } from '../../src/domain/records';
import { startImageCleanup } from '../../src/use-cases/images/start-image-cleanup';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { createTestServices, type TestServices } from '../create-test-services';
import { insertDocument, insertField, insertPage, insertTask } from '../insert-records';

export async function createDevice(
  account: InMemoryCloudAccount,
  databaseBytes?: Uint8Array,
): Promise<TestServices> {
  const device = await createTestServices({ databaseBytes });
  device.cloudStore.setAccount(account);
  startImageCleanup(device);
  return device;
}

/** Returns two devices that are signed in to the same account. */
export async function createDevicePair() {
  const account = createInMemoryCloudAccount();
  return { account, phone: await createDevice(account), tablet: await createDevice(account) };
}

/** Returns `device` after a relaunch: the same database and files, and nothing else that was in memory. */
export function restartDevice(device: TestServices): TestServices {
  const restartedDevice = { ...device, changes: createEventEmitter<ChangeEvent>() };
  restartedDevice.temporaryFiles.deleteStaleFiles();
  startImageCleanup(restartedDevice);
  return restartedDevice;
}

export async function syncInOrder(...devices: TestServices[]): Promise<void> {
  for (const device of devices) await syncNow(device);
}

/** Inserts a document with one page, one field and one task. */
export async function insertBill(device: TestServices) {
  const document = insertDocument(device);
  const page = await insertPage(device, document.id);
  const field = insertField(device, document.id, {
    key: 'due_date',
    dateValue: '2027-01-20',
    sourcePageId: page.id,
  });
  const task = insertTask(device, {
    documentId: document.id,
    dueDate: '2027-01-20',
    sourceFieldId: field.id,
  });
  return { document, page, field, task };
}

/** Returns every row, including tombstones, in a stable order. */
export function listRows({ database }: TestServices) {
  return RECORD_TYPES.flatMap((type) => {
    const table = getRecordTable(type);
    const rows = database.select().from(table).orderBy(table.id).all();
    return rows.map((row) => ({ type, ...row }));
  });
}

/** Returns the rows and the image files of `device`, for comparison with another device or an earlier state. */
export function readLibrary(device: TestServices) {
  const { fileSystem, imageStore } = device;
  const readImage = (fileName: string) =>
    Buffer.from(fileSystem.readFile(imageStore.getImageUri(fileName))).toString('latin1');
  const images = Object.fromEntries(
    imageStore.listFileNames().map((fileName) => [fileName, readImage(fileName)]),
  );
  return { rows: listRows(device), images };
}

export function listQueuedIds({ database }: TestServices): string[] {
  return RECORD_TYPES.flatMap((type) => listOutboxIds(database, type));
}

export function saveRecord(device: TestServices, type: RecordType, record: RecordByType[RecordType]) {
  return writeRecords(device, (writer) => writer.saveRecord(type, record));
}

export function deleteRecord(device: TestServices, type: RecordType, id: string): void {
  writeRecords(device, (writer) => writer.deleteRecord(type, id));
}

/** Calls `action` once, just before the server handles the next request named `requestName`. */
export function interceptNextRequest(
  { cloudStore }: TestServices,
  requestName: string,
  action: () => unknown,
): void {
  cloudStore.transport = async (send, name) => {
    if (name === requestName) {
      cloudStore.resetTransport();
      await action();
    }
    return send();
  };
}
