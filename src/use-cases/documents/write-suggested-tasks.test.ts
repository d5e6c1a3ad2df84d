import {
  BILL_LINES,
  ID_CARD_LINES,
  setUpDocument,
  UNDATED_BILL_LINES,
} from '../../../test/document-fixtures';
import { MINUTES_PER_DAY } from '../../domain/time';

describe('a suggested task after a hand edit', () => {
  it('moves with its date and restarts its schedule', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({ snoozedUntil: 1 });

    bill.editRow('due_date', { text: '20/02/2027' });

    expect(bill.getContents().tasks).toMatchObject([
      {
        dueDate: '2027-02-20',
        snoozedUntil: null,
        scheduleUpdatedAt: bill.services.clock.getNow().timestamp,
      },
    ]);
  });

  it('keeps a deadline that the user set', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({ dueDate: '2027-01-15', deadlineEdited: true });

    bill.editRow('due_date', { text: '20/02/2027' });

    expect(bill.getContents().tasks).toMatchObject([{ dueDate: '2027-01-15' }]);
  });

  it('moves the anchor of its repeat rule', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({
      repeatRule: { seriesId: 'series', intervalMonths: 1, calendar: 'gregorian', anchorDate: '2027-01-25' },
    });

    bill.editRow('due_date', { text: '28/01/2027' });

    expect(bill.getContents().tasks).toMatchObject([{ repeatRule: { anchorDate: '2027-01-28' } }]);
  });

  it('gets its date when the missing date is added', async () => {
    const bill = await setUpDocument(UNDATED_BILL_LINES);

    bill.editRow('due_date', { text: '20/02/2027' });

    expect(bill.getContents().tasks).toMatchObject([
      { dueDate: '2027-02-20', sourceFieldId: bill.getField('due_date').id },
    ]);
  });

  it('is removed with the date that it needs', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    idCard.removeRow('expiry_date');

    expect(idCard.getContents().tasks).toEqual([]);
  });

  it('is created when the date that it needs is added', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    idCard.removeRow('expiry_date');

    idCard.editRow('expiry_date', { text: '20/02/2029' });

    expect(idCard.getContents().tasks).toMatchObject([{ suggested: true, dueDate: '2029-02-20' }]);
  });

  it('is removed when there is nothing to pay', async () => {
    const bill = await setUpDocument(BILL_LINES);

    bill.editRow('amount', { text: '0' });

    expect(bill.getContents().tasks).toEqual([]);
  });

  it('stays when its rule no longer applies but the user has changed it', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({ note: 'Ask about the meter' });

    bill.editForm(() => ({ category: 'receipt' }));

    expect(bill.getContents().tasks).toHaveLength(1);
  });

  it('takes the title and early reminders of a new category', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    idCard.editForm(() => ({ category: 'passport' }));

    expect(idCard.getContents().tasks).toMatchObject([
      {
        title: { en: 'Renew passport' },
        earlyReminderOffsetsMin: [270, 180, 30].map((dayCount) => dayCount * MINUTES_PER_DAY),
      },
    ]);
  });

  it('keeps early reminders that the user chose', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    idCard.updateTask({ earlyReminderOffsetsMin: [] });

    idCard.editForm(() => ({ category: 'passport' }));

    expect(idCard.getContents().tasks).toMatchObject([{ earlyReminderOffsetsMin: [] }]);
  });

  it('reopens when the expiry date of a renewed document is extended', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);
    idCard.updateTask({ completedAt: 1 });

    idCard.editRow('expiry_date', { text: '14/03/2029' });

    expect(idCard.getContents().tasks).toMatchObject([{ completedAt: null, dueDate: '2029-03-14' }]);
  });

  it('stays completed when the due date of a paid bill is corrected', async () => {
    const bill = await setUpDocument(BILL_LINES);
    bill.updateTask({ completedAt: 1 });

    bill.editRow('due_date', { text: '20/02/2027' });

    expect(bill.getContents().tasks).toMatchObject([{ completedAt: 1 }]);
  });

  it('stays when only the passing of its date ended its rule', async () => {
    const contract = await setUpDocument(BILL_LINES);
    contract.editForm(() => ({ category: 'contract' }));
    contract.services.clock.setTime('2027-02-01T12:00+04:00');

    contract.editRow('amount', { text: '700' });

    expect(contract.getContents().tasks).toMatchObject([{ dueDate: '2027-01-25' }]);
  });
});
