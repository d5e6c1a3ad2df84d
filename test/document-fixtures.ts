/** Printed pages, and steps that the tests of review, editing and re-analysis share. */
import { analyzePages } from '../src/analysis/analyze-pages';
import { findField } from '../src/analysis/document-facts';
import { writeRecords } from '../src/database/write-records';
import type { FieldKey } from '../src/domain/extracted-field';
import { createEmptyRow, createFormValues } from '../src/use-cases/documents/form/create-form-values';
import type { DocumentFormValues, RowValues } from '../src/use-cases/documents/form/document-form-schema';
import { writeAnalysis } from '../src/use-cases/documents/write-analysis';
import { getDocumentContents } from '../src/use-cases/processing/get-document-contents';
import { buildPage } from './build-page';
import { createTestServices } from './create-test-services';
import { importDocument } from './import-document';
import { submitDocumentForm } from './submit-forms';

export const BILL_LINES = [
  'Palm Coast Power Company',
  'Electricity Bill',
  'Customer Name: Maryam Haddad',
  'Account Number: 2041887305',
  'Total Amount Due: AED 642.50',
  'Due Date: 25/01/2027',
];

export const UNDATED_BILL_LINES = BILL_LINES.slice(0, -1);

/** Nothing shows the policy's country, so its expiry date is 3 April or 4 March. */
export const AMBIGUOUS_POLICY_LINES = [
  'Harbour Insurance Company',
  'Motor Insurance Policy',
  'Policy Number: MTR-26-004417',
  'Expiry Date: 03/04/2028',
];

/** The number fails its checksum. */
export const ID_CARD_LINES = [
  'United Arab Emirates',
  'Resident Identity Card',
  'ID Number: 784-1990-1234567-1',
  'Name: Maryam Haddad',
  'Issuing Date: 14/03/2025',
  'Expiry Date: 14/03/2027',
];

export const CARD_NUMBER = '4111 1111 1111 1111';
export const BANK_CARD_LINES = ['Oasis Bank', 'Visa Debit Card', CARD_NUMBER, 'Valid Thru 10/28'];

export const LETTER_LINES = [
  'Al Waha International School',
  'Subject: Enrolment for next year',
  'Dear Parents,',
  'Please reply by 25/02/2027.',
  'Yours sincerely,',
];

export function buildRow(key: FieldKey, values: object): RowValues {
  return { ...createEmptyRow({ key, qualifier: null }, { hijriCalendar: null, currency: 'AED' }), ...values };
}

/** Returns `form` with `values` in its first row `key`, or in a new row when it has none. */
export function withRow(form: DocumentFormValues, key: FieldKey, values: object): DocumentFormValues {
  const target = form.rows.find((row) => row.key === key);
  const rows = form.rows.map((row) => (row === target ? { ...row, ...values } : row));
  return { ...form, rows: target ? rows : [...rows, buildRow(key, values)] };
}

/** Imports a one-page document on a new device, and returns functions that read and change it. */
export async function setUpDocument(lines: string[], options?: Parameters<typeof createTestServices>[0]) {
  const services = await createTestServices(options);
  const documentId = await importDocument(services, [buildPage(lines.join('\n')).lines]);
  services.clock.advanceTime(60_000);
  const getContents = () => getDocumentContents(services.database, documentId);
  const openForm = () => createFormValues(getContents(), { language: 'en', calendar: 'gregorian' });

  function editForm(edit: (form: DocumentFormValues) => Partial<DocumentFormValues>): void {
    submitDocumentForm(services, documentId, edit);
  }

  return {
    services,
    documentId,
    getContents,
    openForm,
    editForm,
    editRow: (key: FieldKey, values: object) => editForm((form) => withRow(form, key, values)),
    removeRow: (key: FieldKey) => editForm(({ rows }) => ({ rows: rows.filter((row) => row.key !== key) })),
    listKeys: () => getContents().fields.map((field) => field.key),

    getField(key: FieldKey, qualifier: string | null = null) {
      const field = findField(getContents().fields, key, qualifier);
      if (!field) throw new Error(`The document has no field with key ${key} and qualifier ${qualifier}`);
      return field;
    },

    updateTask(values: object): void {
      writeRecords(services, (writer) =>
        writer.saveRecord('Task', { ...getContents().tasks[0]!, ...values }),
      );
    },

    /** Stores the result of an analysis that reads the page as `newLines`. */
    async analyzeAgain(newLines = lines): Promise<void> {
      const analysis = await analyzePages([buildPage(newLines.join('\n'))], {
        today: services.clock.getNow().date,
      });
      writeRecords(services, (writer) =>
        writeAnalysis(services, writer, getContents(), analysis, 'standard'),
      );
    },
  };
}
