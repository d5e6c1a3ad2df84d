/** Follows a card number from each of its sources through every string that the app stores or emits. */
import { inspect } from 'node:util';

import { DEFAULT_DOCUMENT_QUERY, listDocumentIds } from '../../src/database/queries/document-ids';
import { toAsciiDigits, toPersianDigits } from '../../src/domain/digits';
import { LANGUAGES } from '../../src/domain/language';
import { parseSearchTerms } from '../../src/domain/search-key';
import { createFormValues, EMPTY_CUSTOM_ROW } from '../../src/use-cases/documents/form/create-form-values';
import { updateDocument } from '../../src/use-cases/documents/update-document';
import { exportDocuments } from '../../src/use-cases/export/export-documents';
import { shareDocumentsAsText } from '../../src/use-cases/export/share-documents-as-text';
import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import { processDocument } from '../../src/use-cases/processing/process-document';
import { addTaskToCalendar } from '../../src/use-cases/tasks/add-task-to-calendar';
import { saveTask } from '../../src/use-cases/tasks/save-task';
import { buildTaskInput } from '../build-task';
import { buildBillLines } from '../capture/sample-pages';
import { createTestServices } from '../create-test-services';
import { withRow } from '../document-fixtures';
import { importDocument, importDraft } from '../import-document';
import { limitDatabaseWrites } from '../sync/limit-database-writes';
import { readTables } from './read-tables';
import { runAppSession } from './run-app-session';

const CARD_NUMBER = '4539 5787 6362 1486';
/** The digits that a masked number never shows. */
const HIDDEN_DIGITS = '57876362';

const scanCard = (services, number) =>
  importDocument(services, [['Oasis Bank', 'Visa Debit Card', number, 'Valid Thru 10/28']]);

const scanReceipt = (services, number) =>
  importDocument(services, [
    ['Marina Electronics LLC', 'Sales Receipt', 'Total Paid: AED 1,499.00', `Paid by card ${number}`],
  ]);

async function typeIntoDocument(services, number) {
  const documentId = await importDocument(services, [buildBillLines()]);
  const form = createFormValues(getDocumentContents(services.database, documentId), {
    language: 'en',
    calendar: 'gregorian',
  });
  const text = { en: `Card ${number}`, ar: `بطاقة ${number}`, fa: `کارت ${number}` };
  const { rows } = withRow(form, 'reference', { text: number });
  updateDocument(services, documentId, form, {
    ...form,
    title: text,
    summary: text,
    personName: text.en,
    rows: [...rows, { ...EMPTY_CUSTOM_ROW, label: text, value: text }],
  });
  return documentId;
}

async function typeIntoTask(services, number) {
  const documentId = await importDocument(services, [buildBillLines()]);
  await addTask(services, { documentId, title: `Pay to ${number}`, note: `Landlord: ${number}` });
  return documentId;
}

async function addTask(services, values) {
  const input = buildTaskInput({ date: '2027-02-01', ...values });
  saveTask(services, services.generateId(), input);
  await addTaskToCalendar(services, input);
}

/** Runs every operation that derives text from the document. The last one fails, so that the log has an entry. */
async function useEveryOutput(services, documentId, number) {
  await processDocument(services, documentId);
  await addTask(services, { documentId });
  for (const language of LANGUAGES) {
    const request = { documentIds: [documentId], language, includesCardImages: false };
    await exportDocuments(services, { ...request, format: 'pdf' });
    await exportDocuments(services, { ...request, format: 'json' });
    await shareDocumentsAsText(services, [documentId], language);
  }
  const draftId = await importDraft(services, [['Visa Debit Card', number]]);
  limitDatabaseWrites(services, 0);
  await processDocument(services, draftId);
}

async function readOutputs(services) {
  const { sharedFiles } = services.fileDialogs;
  return {
    otherRows: readTables(services).filter((row) => row.key !== 'card_number'),
    modelInputs: services.analyzer.receivedTexts,
    notifications: await services.notifications.listScheduled(),
    calendarEvents: services.systemCalendar.openedEvents,
    widgetSnapshots: [services.widgetStore.readSnapshot()],
    exportedFiles: sharedFiles.map(({ bytes }) => new TextDecoder().decode(bytes)),
    sharedTexts: services.textSharing.sharedTexts,
    fileNames: [...sharedFiles.map(({ fileName }) => fileName), ...services.imageStore.listFileNames()],
    loggedErrors: services.logger.errors,
  };
}

/** Ignores the digit script, separators and direction marks. */
function containsHiddenDigits(value) {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
  return toAsciiDigits(text)
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .includes(HIDDEN_DIGITS);
}

describe.each([
  ['ASCII digits', CARD_NUMBER],
  ['Persian digits', toPersianDigits(CARD_NUMBER).replaceAll(' ', '-')],
])('a card number in %s', (_script, number) => {
  it.each([
    ['on a card', scanCard, 1],
    ['on a receipt', scanReceipt, 1],
    ['typed into a title, a summary, a name and rows', typeIntoDocument, 0],
    ['typed into the title and the note of a task', typeIntoTask, 0],
  ])('%s is readable only in a card_number row', async (_source, addNumber, expectedRowCount) => {
    const services = await createTestServices({ isPaid: true, settings: { aiEnabled: true } });

    const documentId = await runAppSession(services, async (session) => {
      const id = await addNumber(session, number);
      await useEveryOutput(session, id, number);
      return id;
    });

    for (const [outputName, values] of Object.entries(await readOutputs(services))) {
      expect({
        outputName,
        isEmpty: values.length === 0,
        leaks: values.filter(containsHiddenDigits),
      }).toEqual({
        outputName,
        isEmpty: false,
        leaks: [],
      });
    }
    const searchQuery = { ...DEFAULT_DOCUMENT_QUERY, searchTerms: parseSearchTerms(HIDDEN_DIGITS) };
    expect(listDocumentIds(services.database, searchQuery, '2027-01-09')).toEqual([]);
    const { fields } = getDocumentContents(services.database, documentId);
    expect(fields.filter(containsHiddenDigits)).toHaveLength(expectedRowCount);
  });
});
