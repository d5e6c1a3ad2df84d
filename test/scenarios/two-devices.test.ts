/** The phone and the tablet change different parts of one document while apart. The tablet's change is later. */
import { listDocumentItems } from '../../src/database/queries/document-list-items';
import { findLiveRecord } from '../../src/database/queries/records';
import { confirmField } from '../../src/use-cases/documents/confirm-field';
import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import { completeTask } from '../../src/use-cases/tasks/complete-task';
import { deleteTask } from '../../src/use-cases/tasks/delete-task';
import { undoCompletion } from '../../src/use-cases/tasks/reopen-task';
import { saveTask } from '../../src/use-cases/tasks/save-task';
import { createBackupBytes, restoreBytes } from '../backup/backup-files';
import { buildTaskInput } from '../build-task';
import { AMBIGUOUS_POLICY_LINES, CARD_NUMBER, UNDATED_BILL_LINES, withRow } from '../document-fixtures';
import { importDocument } from '../import-document';
import { submitDocumentForm, submitTaskForm } from '../submit-forms';
import { createDevicePair, listQueuedIds, listRows, syncInOrder } from '../sync/devices';

const CORRECTED_DATE = '2028-03-04';

let phone, tablet, documentId;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  documentId = await importDocument(phone, [AMBIGUOUS_POLICY_LINES]);
  await syncInOrder(phone, tablet);
  phone.clock.setTime('2027-01-10T12:00+04:00');
  tablet.clock.setTime('2027-01-11T12:00+04:00');
});

const syncBoth = () => syncInOrder(phone, tablet, phone, tablet);
const getContents = (device) => getDocumentContents(device.database, documentId);
const getTask = (device) => getContents(device).tasks[0];
const getExpiryField = (device) => getContents(device).fields.find(({ key }) => key === 'expiry_date');
const getListItem = (device) => listDocumentItems(device.database, [documentId])[0];
const editTask = (device, changes) => submitTaskForm(device, getTask(device), changes);
const editDocument = (device, edit) => submitDocumentForm(device, documentId, edit);

function correctExpiryDate(device) {
  confirmField(device, getExpiryField(device).id, { date: CORRECTED_DATE, calendar: 'gregorian' });
}

describe('a date that the phone corrected', () => {
  beforeEach(() => correctExpiryDate(phone));

  it('moves the task that the tablet annotated', async () => {
    editTask(tablet, { note: 'Compare prices first' });

    await syncBoth();

    expect(getTask(phone)).toMatchObject({ dueDate: CORRECTED_DATE, note: 'Compare prices first' });
    expect(listRows(tablet)).toEqual(listRows(phone));
  });

  it('moves the task to which the tablet added a time', async () => {
    editTask(tablet, { time: { hour: 10, minute: 0 } });

    await syncBoth();

    expect(getTask(phone).dueAt).toBe(Date.parse(`${CORRECTED_DATE}T10:00+04:00`));
  });

  it('does not move the task whose date the tablet changed', async () => {
    editTask(tablet, { date: '2028-02-20' });

    await syncBoth();

    expect(getTask(phone).dueDate).toBe('2028-02-20');
  });

  it('moves the task that a backup of the tablet holds', async () => {
    editTask(tablet, { note: 'Compare prices first' });

    await restoreBytes(phone, await createBackupBytes(tablet));

    expect(getTask(phone)).toMatchObject({ dueDate: CORRECTED_DATE, note: 'Compare prices first' });
  });

  it("survives the tablet's change of category, which rewrites every label", async () => {
    editDocument(tablet, () => ({ category: 'contract' }));

    await syncBoth();

    expect(getExpiryField(tablet)).toMatchObject({ dateValue: CORRECTED_DATE, reviewReasons: [] });
  });

  it('ends the review of the document that the tablet assigned to a person', async () => {
    editDocument(tablet, () => ({ personName: 'Omar' }));

    await syncBoth();

    expect(getListItem(phone)).toMatchObject({ personName: 'Omar', needsReview: false });
  });
});

it('keeps hiding the image of a document that got a card number on the other device', async () => {
  editDocument(phone, (form) => withRow(form, 'card_number', { text: CARD_NUMBER }));
  editDocument(tablet, () => ({ personName: 'Omar' }));

  await syncBoth();

  expect(getListItem(tablet)).toMatchObject({ personName: 'Omar', sensitive: true, thumbnailFileName: null });
  expect(listRows(tablet)).toEqual(listRows(phone));
});

it('does not move a timed task whose local date differs on the other device', async () => {
  editTask(phone, { time: { hour: 1, minute: 0 } });
  tablet.clock.setTimeZone('America/Los_Angeles');

  await syncBoth();

  expect(getTask(tablet).dueAt).toBe(Date.parse('2028-04-03T01:00+04:00'));
  expect(listQueuedIds(tablet)).toEqual([]);
});

describe('the next occurrence of a task that the tablet completes again', () => {
  let completion;

  beforeEach(async () => {
    saveTask(phone, 'rent', buildTaskInput({ date: '2027-01-15', repeatIntervalMonths: 1 }));
    await syncBoth();
    completion = completeTask(phone, 'rent');
  });

  async function completeOnTablet() {
    completeTask(tablet, 'rent');
    await syncBoth();
    return findLiveRecord(tablet.database, 'Task', completion.nextOccurrence.id);
  }

  it('keeps the date that the phone gave it', async () => {
    saveTask(
      phone,
      completion.nextOccurrence.id,
      buildTaskInput({ date: '2027-02-10', repeatIntervalMonths: 1 }),
    );

    expect(await completeOnTablet()).toMatchObject({ dueDate: '2027-02-10' });
  });

  it('stays deleted when the phone ended the series', async () => {
    deleteTask(phone, completion.nextOccurrence.id);

    expect(await completeOnTablet()).toBeNull();
  });

  it('exists when the phone undid its own completion', async () => {
    undoCompletion(phone, completion);

    expect(await completeOnTablet()).toMatchObject({ dueDate: '2027-02-15', completedAt: null });
  });
});

it('dates the task that the tablet annotated while the phone added the missing due date', async () => {
  documentId = await importDocument(phone, [UNDATED_BILL_LINES]);
  await syncBoth();
  editDocument(phone, (form) => withRow(form, 'due_date', { text: '25/01/2027' }));
  editTask(tablet, { note: 'Pay online' });

  await syncBoth();

  expect(getTask(phone)).toMatchObject({ dueDate: '2027-01-25', note: 'Pay online' });
});
