import { createBackupBytes, restoreBytes } from '../../../test/backup/backup-files';
import { importDocument } from '../../../test/import-document';
import { insertDocument, insertTask } from '../../../test/insert-records';
import {
  createDevicePair,
  deleteRecord,
  insertBill,
  listRows,
  readLibrary,
  saveRecord,
  syncInOrder,
} from '../../../test/sync/devices';
import { findDocumentContents, listFields } from '../../database/queries/document-contents';
import { processDocument } from '../processing/process-document';
import { completeTask } from '../tasks/complete-task';

const BILL_LINES = [
  'Electricity bill',
  'Account number: 2001234567',
  'Amount due: AED 642.50',
  'Due date: 20/01/2027',
];

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
});

function listLiveDocuments(device) {
  const documents = listRows(device).filter(({ type, deleted }) => type === 'Document' && !deleted);
  return documents.map(({ id }) => findDocumentContents(device.database, id));
}

async function backUpAndDelete(documentId) {
  const backupBytes = await createBackupBytes(phone);
  deleteRecord(phone, 'Document', documentId);
  return backupBytes;
}

it('brings a deleted document back under a new id, with its image and its references', async () => {
  const original = await insertBill(phone);

  await restoreBytes(phone, await backUpAndDelete(original.document.id));

  const [{ document, pages, fields, tasks }] = listLiveDocuments(phone);
  expect(document).toEqual({ ...original.document, id: expect.not.stringContaining(original.document.id) });
  expect(readLibrary(phone).images).toEqual({ [pages[0].fileName]: `image of page ${original.page.id}` });
  expect(fields[0].sourcePageId).toBe(pages[0].id);
  expect(tasks[0].sourceFieldId).toBe(fields[0].id);
});

it('leaves one copy after two devices restore it and sync', async () => {
  const backupBytes = await backUpAndDelete((await insertBill(phone)).document.id);
  await syncInOrder(phone, tablet);

  await restoreBytes(phone, backupBytes);
  await restoreBytes(tablet, backupBytes);
  await syncInOrder(phone, tablet, phone);

  expect(listLiveDocuments(phone)).toHaveLength(1);
  expect(readLibrary(tablet)).toEqual(readLibrary(phone));
});

it('changes nothing the second time', async () => {
  const backupBytes = await backUpAndDelete((await insertBill(phone)).document.id);
  await restoreBytes(phone, backupBytes);
  const library = readLibrary(phone);

  await restoreBytes(phone, backupBytes);

  expect(readLibrary(phone)).toEqual(library);
});

it('brings it back again after the restored copy is deleted', async () => {
  const backupBytes = await backUpAndDelete((await insertBill(phone)).document.id);
  await restoreBytes(phone, backupBytes);
  deleteRecord(phone, 'Document', listLiveDocuments(phone)[0].document.id);

  expect(await restoreBytes(phone, backupBytes)).toEqual({
    Document: 1,
    PageImage: 1,
    ExtractedField: 1,
    Task: 1,
  });
});

it('does not copy a task that was unlinked before the deletion', async () => {
  const { document, task } = await insertBill(phone);
  const backupBytes = await createBackupBytes(phone);
  saveRecord(phone, 'Task', { ...task, documentId: null });
  deleteRecord(phone, 'Document', document.id);

  expect(await restoreBytes(phone, backupBytes)).toMatchObject({ Document: 1, Task: 0 });
});

it('gets no duplicate and no removed row from a new analysis', async () => {
  const documentId = await importDocument(phone, [BILL_LINES]);
  const removedField = listFields(phone.database, documentId).find(({ value }) => value.en === '2001234567');
  deleteRecord(
    phone,
    'ExtractedField',
    saveRecord(phone, 'ExtractedField', { ...removedField, valueEdited: true }).id,
  );
  await restoreBytes(phone, await backUpAndDelete(documentId));
  const listLiveIds = () => listRows(phone).flatMap(({ id, deleted }) => (deleted ? [] : id));
  const restoredIds = listLiveIds();
  const [{ document, tasks }] = listLiveDocuments(phone);
  phone.textRecognizer.enqueuePage(BILL_LINES);

  const outcome = await processDocument(phone, document.id);

  expect(outcome.status).toBe('saved');
  expect(tasks).toHaveLength(1);
  expect(listLiveIds()).toEqual(restoredIds);
});

it('continues a repeating task without duplicating its next occurrence', async () => {
  const { id: documentId } = insertDocument(phone);
  const repeatRule = { seriesId: 'rent', intervalMonths: 1, calendar: 'gregorian', anchorDate: '2027-01-31' };
  completeTask(phone, insertTask(phone, { documentId, dueDate: '2027-01-31', repeatRule }).id);
  await restoreBytes(phone, await backUpAndDelete(documentId));
  const [firstOccurrence] = listLiveDocuments(phone)[0].tasks;

  completeTask(phone, saveRecord(phone, 'Task', { ...firstOccurrence, completedAt: null }).id);

  expect(listLiveDocuments(phone)[0].tasks.map((task) => task.dueDate)).toEqual(['2027-01-31', '2027-02-28']);
});
