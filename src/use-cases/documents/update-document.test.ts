import {
  AMBIGUOUS_POLICY_LINES,
  BILL_LINES,
  CARD_NUMBER,
  ID_CARD_LINES,
  LETTER_LINES,
  setUpDocument,
  withRow,
} from '../../../test/document-fixtures';
import { UpgradeRequiredError } from '../../domain/plan';
import { EMPTY_CUSTOM_ROW, EMPTY_READINGS } from './form/create-form-values';
import type { DocumentFormValues } from './form/document-form-schema';
import { updateDocument } from './update-document';

function addCustomRow(label: string, value: string) {
  const row = {
    ...EMPTY_CUSTOM_ROW,
    label: { ...EMPTY_READINGS, en: label },
    value: { ...EMPTY_READINGS, en: value },
  };
  return ({ rows }: DocumentFormValues) => ({ rows: [...rows, row] });
}

describe('updateDocument', () => {
  it('writes no record when nothing changed', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const contents = bill.getContents();

    bill.editForm((form) => form);

    expect(bill.getContents()).toEqual(contents);
  });

  it('writes only the row that changed', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('reference', { text: '2041887306' });

    const { document, fields, tasks } = bill.getContents();
    const { timestamp } = bill.services.clock.getNow();
    expect([document, ...fields, ...tasks].filter(({ updatedAt }) => updatedAt >= timestamp)).toMatchObject([
      { key: 'reference' },
    ]);
  });

  it('keeps an edit of another row that was stored while the form was open', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const form = bill.openForm();
    bill.editRow('amount', { text: '700' });

    updateDocument(bill.services, bill.documentId, form, withRow(form, 'due_date', { text: '20/02/2027' }));

    expect(bill.getField('amount').amountMinor).toBe(70000);
    expect(bill.getContents().document.summary.en).toMatch(/700\.00.*20 February 2027/);
  });

  it('keeps a row that was added while the form was open', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const form = bill.openForm();
    bill.editRow('issue_date', { text: '28/12/2026' });

    updateDocument(bill.services, bill.documentId, form, { ...form, personName: 'Omar' });

    expect(bill.listKeys()).toContain('issue_date');
  });

  it('stores nothing when a value is invalid', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const contents = bill.getContents();

    expect(() =>
      bill.editForm((form) => ({ ...withRow(form, 'amount', { text: '-5' }), personName: 'Omar' })),
    ).toThrow('amountNegative');
    expect(bill.getContents()).toEqual(contents);
  });

  it('renders one typed date in all three languages', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('due_date', { text: '۱۴۰۶/۰۱/۰۱' });

    expect(bill.getField('due_date')).toMatchObject({
      sourceCalendar: 'solar_hijri',
      value: { en: '21 March 2027', ar: '21 مارس 2027', fa: '۱ فروردین ۱۴۰۶' },
    });
  });

  it('stores a verbatim value in all three languages without bidirectional marks', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    const number = '784-1990-1234567-6';

    idCard.editRow('document_number', { text: ` \u2066${number}\u2069` });

    expect(idCard.getField('document_number').value).toMatchObject({ en: number, ar: number, fa: number });
  });

  it('stores a credit balance as a negative amount', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('amount', { text: '50', isCredit: true });

    expect(bill.getField('amount').amountMinor).toBe(-5000);
  });

  it('clears the flag of a corrected value', async () => {
    const policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);

    policy.editRow('expiry_date', { text: '8 April 2028' });

    expect(policy.getContents().document.status).toBe('ready');
  });

  it('keeps the flag of a value that was not changed', async () => {
    const policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);

    policy.editForm(() => ({ personName: 'Omar' }));

    expect(policy.getField('expiry_date').reviewReasons).toEqual(['ambiguous_date_order']);
  });

  it('flags an expiry date that is earlier than the issue date', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    idCard.editRow('expiry_date', { text: '14/03/2024' });

    expect(idCard.getField('expiry_date').reviewReasons).toEqual(['expiry_before_issue']);
  });

  it('clears that flag when the issue date is corrected', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    idCard.editRow('expiry_date', { text: '14/03/2024' });

    idCard.editRow('issue_date', { text: '14/03/2022' });

    expect(idCard.getField('expiry_date').reviewReasons).toEqual([]);
  });

  it('asks for review when a required date is cleared', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('due_date', { text: '' });

    expect(bill.getContents().document).toMatchObject({
      status: 'needs_review',
      reviewReasons: ['missing_date'],
    });
  });

  it('relabels the rows for a new category', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editForm(() => ({ category: 'insurance' }));

    expect(bill.getField('amount').label.en).toBe('Premium');
  });

  it("makes the person follow the holder's corrected name", async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    idCard.editRow('holder_name', { text: 'Mariam Haddad' });

    expect(idCard.getContents().document.personName).toBe('Mariam Haddad');
  });

  it('keeps an edited summary and regenerates the other readings', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.editForm(({ summary }) => ({ summary: { ...summary, en: 'For the villa' } }));

    bill.editRow('amount', { text: '700' });

    expect(bill.getContents().document.summary).toMatchObject({
      en: 'For the villa',
      ar: expect.stringContaining('700'),
    });
  });

  it('generates the summary again when the user clears it', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const generatedSummary = bill.getContents().document.summary;
    bill.editForm(({ summary }) => ({ summary: { ...summary, en: 'For the villa' } }));

    bill.editForm(({ summary }) => ({ summary: { ...summary, en: '' } }));

    expect(bill.getContents().document.summary).toEqual(generatedSummary);
  });

  it('removes the untranslated mark from the reading that the user translates', async () => {
    const letter = await setUpDocument(LETTER_LINES);
    const { en, fa } = letter.getField('custom', 'subject').value;

    letter.editRow('custom', { value: { en, ar: 'التسجيل', fa } });

    expect(letter.getField('custom', 'subject')).toMatchObject({
      value: { en, ar: 'التسجيل', fa: en },
      untranslatedLanguages: ['fa'],
    });
  });
});

describe('a custom row', () => {
  it('needs the paid plan', async () => {
    const bill = await setUpDocument(BILL_LINES);

    expect(() => bill.editForm(addCustomRow('Meter', '42'))).toThrow(new UpgradeRequiredError('custom_rows'));
  });

  it.each([
    ['free text is marked as untranslated', 'Behind the garage', ['ar', 'fa']],
    ['a code is not marked', 'MT-42', []],
  ])('is copied to the other readings, where %s', async (_case, value, untranslatedLanguages) => {
    const bill = await setUpDocument(BILL_LINES, { isPaid: true });

    bill.editForm(addCustomRow('Meter', value));

    expect(bill.getField('custom')).toMatchObject({
      isCustom: true,
      label: { fa: 'Meter' },
      value: { fa: value },
      untranslatedLanguages,
    });
  });
});

describe('a typed card number', () => {
  const text = `Card ${CARD_NUMBER}`;

  it.each<[string, (form: DocumentFormValues) => Partial<DocumentFormValues>]>([
    ['the title', ({ title }) => ({ title: { ...title, en: text } })],
    ['the summary', ({ summary }) => ({ summary: { ...summary, fa: text } })],
    ['the person', () => ({ personName: text })],
    ['a verbatim row', (form) => withRow(form, 'reference', { text })],
    ['the label of a custom row', addCustomRow(text, 'Mine')],
    ['the value of a custom row', addCustomRow('Paid with', text)],
  ])('is masked in %s', async (_location, edit) => {
    const bill = await setUpDocument(BILL_LINES, { isPaid: true });

    bill.editForm(edit);

    const storedText = JSON.stringify(bill.getContents());
    expect(storedText).toContain('Card •••• 1111');
    expect(storedText).not.toContain(CARD_NUMBER);
  });

  it('is kept in a card row, which makes the document sensitive', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('card_number', { text: CARD_NUMBER });

    expect(bill.getField('card_number')).toMatchObject({ masked: true, value: { en: CARD_NUMBER } });
    expect(bill.getContents().document.sensitive).toBe(true);
  });
});
