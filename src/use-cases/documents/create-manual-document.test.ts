import { createTestServices } from '../../../test/create-test-services';
import { buildRow } from '../../../test/document-fixtures';
import { countDocuments } from '../../database/queries/count-documents';
import { FREE_DOCUMENT_LIMIT, UpgradeRequiredError } from '../../domain/plan';
import { getDocumentContents } from '../processing/get-document-contents';
import { createManualDocument } from './create-manual-document';
import { EMPTY_FORM_VALUES, EMPTY_READINGS } from './form/create-form-values';
import type { DocumentFormValues } from './form/document-form-schema';

const BILL_FORM: DocumentFormValues = {
  ...EMPTY_FORM_VALUES,
  title: { ...EMPTY_READINGS, en: ' Cooling bill ' },
  category: 'bill',
  rows: [
    buildRow('due_date', { text: '25/01/2027' }),
    buildRow('amount', { text: '120' }),
    buildRow('reference', { text: '' }),
  ],
};

async function createDocument(values: Partial<DocumentFormValues> = {}) {
  const services = await createTestServices();
  return getDocumentContents(services.database, createManualDocument(services, { ...BILL_FORM, ...values }));
}

describe('createManualDocument', () => {
  it('shows the typed title in every reading', async () => {
    const { document } = await createDocument();

    expect(document.title).toMatchObject({ en: 'Cooling bill', ar: 'Cooling bill', fa: 'Cooling bill' });
  });

  it('stores only the rows that have a value', async () => {
    const { fields } = await createDocument();

    expect(fields.map((field) => field.key)).toEqual(['due_date', 'amount']);
  });

  it('generates the summary in three languages', async () => {
    const { document } = await createDocument();

    expect(document.summary).toMatchObject({
      en: expect.stringContaining('25 January 2027'),
      ar: expect.stringContaining('25 يناير 2027'),
      fa: expect.stringContaining('۵ بهمن ۱۴۰۵'),
    });
  });

  it('suggests a task for the deadline', async () => {
    const { tasks } = await createDocument();

    expect(tasks).toMatchObject([{ title: { en: 'Pay bill' }, dueDate: '2027-01-25', suggested: true }]);
  });

  it('makes a passport sensitive', async () => {
    const { document } = await createDocument({ category: 'passport' });

    expect(document.sensitive).toBe(true);
  });

  it('asks for review when the values that the category needs are missing', async () => {
    const { document } = await createDocument({ rows: [] });

    expect(document).toMatchObject({
      status: 'needs_review',
      reviewReasons: ['missing_date', 'missing_amount'],
    });
  });

  it('refuses a document beyond the free limit', async () => {
    const services = await createTestServices();
    for (let index = 0; index < FREE_DOCUMENT_LIMIT; index++) createManualDocument(services, BILL_FORM);

    expect(() => createManualDocument(services, BILL_FORM)).toThrow(
      new UpgradeRequiredError('document_limit'),
    );
    expect(countDocuments(services.database)).toBe(FREE_DOCUMENT_LIMIT);
  });
});
