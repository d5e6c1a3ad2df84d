import {
  AMBIGUOUS_POLICY_LINES,
  BANK_CARD_LINES,
  BILL_LINES,
  CARD_NUMBER,
  ID_CARD_LINES,
  setUpDocument,
  UNDATED_BILL_LINES,
} from '../../../test/document-fixtures';
import { insertField, insertTask } from '../../../test/insert-records';
import { writeRecords } from '../../database/write-records';
import { confirmField } from './confirm-field';

const LATER_BILL_LINES = [...UNDATED_BILL_LINES, 'Due Date: 28/01/2027'];

describe('writeAnalysis on an analyzed document', () => {
  it('writes no record when the result is the same', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const contents = bill.getContents();

    await bill.analyzeAgain();

    expect(bill.getContents()).toEqual(contents);
  });

  it('moves the existing task to a new date', async () => {
    const bill = await setUpDocument(BILL_LINES);

    await bill.analyzeAgain(LATER_BILL_LINES);

    expect(bill.getContents().tasks).toMatchObject([{ dueDate: '2027-01-28' }]);
  });

  it('keeps a corrected date in the row, the summary and the task', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.editRow('due_date', { text: '20 February 2027' });

    await bill.analyzeAgain(LATER_BILL_LINES);

    expect(bill.getField('due_date').dateValue).toBe('2027-02-20');
    expect(bill.getContents().document.summary.en).toContain('20 February 2027');
    expect(bill.getContents().tasks).toMatchObject([{ dueDate: '2027-02-20' }]);
  });

  it('does not flag a confirmed date again', async () => {
    const policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);
    confirmField(policy.services, policy.getField('expiry_date').id);

    await policy.analyzeAgain();

    expect(policy.getContents().document.status).toBe('ready');
  });

  it('does not report a date as missing when the user typed it', async () => {
    const bill = await setUpDocument(UNDATED_BILL_LINES);
    bill.editRow('due_date', { text: '20/02/2027' });

    await bill.analyzeAgain();

    expect(bill.getContents().document).toMatchObject({ status: 'ready', reviewReasons: [] });
  });

  it('keeps an edited title only in the edited language', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.editForm(({ title }) => ({ title: { ...title, ar: 'كهرباء البيت' } }));

    await bill.analyzeAgain(['Desert Power Company', ...BILL_LINES.slice(1)]);

    expect(bill.getContents().document.title).toMatchObject({
      ar: 'كهرباء البيت',
      en: expect.stringContaining('Desert Power'),
    });
  });

  it.each([
    ['category', { category: 'contract' }, { category: 'contract', subtype: null }],
    ['person', { personName: 'Omar' }, { personName: 'Omar' }],
    ['removal of the person', { personName: '' }, { personName: null }],
  ] as const)("keeps the user's %s", async (_subject, edit, expected) => {
    const bill = await setUpDocument(BILL_LINES);
    bill.editForm(() => edit);

    await bill.analyzeAgain();

    expect(bill.getContents().document).toMatchObject(expected);
  });

  it('keeps a custom row', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const customField = insertField(bill.services, bill.documentId, { isCustom: true });

    await bill.analyzeAgain();

    expect(bill.getContents().fields).toContainEqual(customField);
  });

  it.each([
    ['the text is redacted', '•••• 1111', [CARD_NUMBER]],
    ['the same card is read again', CARD_NUMBER, [CARD_NUMBER]],
    ['another card is read', '5555 5555 5555 4444', [CARD_NUMBER, '5555 5555 5555 4444']],
  ])('keeps one row for each card when %s', async (_condition, printedNumber, expectedNumbers) => {
    const card = await setUpDocument(BANK_CARD_LINES);

    await card.analyzeAgain(BANK_CARD_LINES.map((line) => line.replace(CARD_NUMBER, printedNumber)));

    const cardFields = card.getContents().fields.filter((field) => field.key === 'card_number');
    expect(cardFields.map((field) => field.value.en).sort()).toEqual(expectedNumbers);
  });

  it('never lowers sensitive', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    await idCard.analyzeAgain(BILL_LINES);

    expect(idCard.getContents().document).toMatchObject({ category: 'bill', sensitive: true });
  });

  it('removes a row that the analysis no longer finds', async () => {
    const bill = await setUpDocument(BILL_LINES);

    await bill.analyzeAgain(UNDATED_BILL_LINES);

    expect(bill.listKeys()).not.toContain('due_date');
  });

  it('restores a row and its task that only an earlier analysis removed', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    await idCard.analyzeAgain(ID_CARD_LINES.slice(0, -2));

    await idCard.analyzeAgain();

    expect(idCard.getContents().tasks).toMatchObject([
      { dueDate: '2027-03-14', sourceFieldId: idCard.getField('expiry_date').id },
    ]);
  });

  it('does not restore a row that the user removed', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.removeRow('amount');

    await bill.analyzeAgain();

    expect(bill.listKeys()).not.toContain('amount');
    expect(bill.getContents().document.summary.en).not.toContain('642');
  });

  it('does not restore a task that the user deleted', async () => {
    const bill = await setUpDocument(BILL_LINES);
    writeRecords(bill.services, (writer) => writer.deleteRecord('Task', bill.getContents().tasks[0]!.id));

    await bill.analyzeAgain(LATER_BILL_LINES);

    expect(bill.getContents().tasks).toEqual([]);
  });

  it('does not take back a task that the user unlinked', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({ documentId: null, suggested: false, sourceFieldId: null });

    await bill.analyzeAgain();

    expect(bill.getContents().tasks).toEqual([]);
  });

  it.each([
    ['free', false, 2],
    ['paid', true, 3],
  ])('applies the task limit of the %s plan', async (_plan, isPaid, expectedTaskCount) => {
    const scan = await setUpDocument(['Blurred page'], { isPaid });
    insertTask(scan.services, { documentId: scan.documentId });
    insertTask(scan.services, { documentId: scan.documentId });

    await scan.analyzeAgain(BILL_LINES);

    expect(scan.getContents().tasks).toHaveLength(expectedTaskCount);
  });
});
