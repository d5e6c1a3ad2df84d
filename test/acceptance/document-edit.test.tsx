import { fireEvent, screen } from '@testing-library/react-native';

import { countDocuments } from '../../src/database/queries/count-documents';
import { createTestServices } from '../create-test-services';
import {
  BANK_CARD_LINES,
  BILL_LINES,
  CARD_NUMBER,
  ID_CARD_LINES,
  setUpDocument,
  UNDATED_BILL_LINES,
} from '../document-fixtures';
import { insertDocument } from '../insert-records';
import { advanceTimers, fillField, pressControl, renderApp } from '../render-app';

async function openEditor(...setup: Parameters<typeof setUpDocument>) {
  const fixture = await setUpDocument(...setup);
  const app = await renderApp(fixture.services, `/document/${fixture.documentId}`);
  await pressControl('Edit');
  return { ...fixture, app };
}

describe('manual entry', () => {
  it('creates a document with a summary and a task', async () => {
    await renderApp(await createTestServices(), '/document/new');

    await fillField('Title', 'Cooling bill');
    await fillField('Due date', '٢٥/١/٢٠٢٧');
    await pressControl(/^Kind/);
    await pressControl('Bill', 'radio');
    await fillField('Amount due', '۱۲٫۳۴۵');
    await pressControl(/^Currency/);
    await pressControl(/Kuwaiti dinar/, 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Bill for KWD 12.345, due on 25 January 2027.')).toBeOnTheScreen();
    expect(screen.getByText('Pay bill')).toBeOnTheScreen();
  });

  it('creates one document for a double tap on Save', async () => {
    const services = await createTestServices();
    await renderApp(services, '/document/new');
    await fillField('Title', 'Lease');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(countDocuments(services.database)).toBe(1);
  });

  it('suggests the people of other documents', async () => {
    const services = await createTestServices();
    insertDocument(services, { personName: 'Omar Haddad' });
    await renderApp(services, '/document/new');

    await fillField('Belongs to', 'om');
    await pressControl('Omar Haddad');

    expect(screen.getByLabelText('Belongs to')).toHaveDisplayValue('Omar Haddad');
  });
});

describe('validation', () => {
  it.each([
    ['Title', 'Enter a title.', ' '],
    ['Title', 'Use at most 120 characters.', 'x'.repeat(121)],
    ['Amount due', 'The amount must be 0 or more.', '-5'],
    ['Amount due', 'Use at most 2 decimal places.', '12.345'],
    ['Due date', 'This date does not exist. Check the day, month and year.', '31/02/2027'],
  ])('keeps the text of %s and says "%s"', async (label, message, text) => {
    await openEditor(BILL_LINES);

    await fillField(label, text);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('switches to the reading that has the error', async () => {
    await openEditor(BILL_LINES);
    await fillField('Title', '');
    await pressControl('العربية', 'radio');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  });
});

describe('editing', () => {
  it('saves a title for each reading', async () => {
    const bill = await openEditor(BILL_LINES);

    await fillField('Title', 'Villa power');
    await pressControl('العربية', 'radio');
    await fillField('العنوان', 'كهرباء الفيلا');
    await pressControl('Save');

    expect(bill.getContents().document.title).toMatchObject({ en: 'Villa power', ar: 'كهرباء الفيلا' });
  });

  it('shows one value of a verbatim row in both readings', async () => {
    await openEditor(ID_CARD_LINES);

    await fillField('ID number', '784-1990-1234567-6');
    await pressControl('العربية', 'radio');

    expect(screen.getByLabelText('رقم الهوية')).toHaveDisplayValue('784-1990-1234567-6');
  });

  it('writes nothing when an unchanged form is saved', async () => {
    const idCard = await openEditor(ID_CARD_LINES);
    const contents = idCard.getContents();

    await pressControl('Save');

    expect(idCard.getContents()).toEqual(contents);
  });

  it('says how a typed date was understood and offers the other order', async () => {
    await openEditor(UNDATED_BILL_LINES);

    await fillField('Due date', '3/4/27');
    expect(screen.getByText('Read as Saturday 3 April 2027')).toBeOnTheScreen();
    await pressControl('I meant 4 March 2027');

    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('4 March 2027');
  });

  it('moves the reminder to a date that is picked from the calendar', async () => {
    const { services } = await openEditor(BILL_LINES);

    await pressControl('Pick Due date from a calendar');
    await pressControl(/28 January 2027/);
    await pressControl('Save');
    await advanceTimers(1000);

    expect(await services.notifications.listScheduled()).toMatchObject([
      { triggerAt: Date.parse('2027-01-27T09:00+04:00') },
    ]);
  });

  it('adds and removes rows', async () => {
    const bill = await openEditor(BILL_LINES);

    await pressControl('Remove Amount due');
    await pressControl('Remove Customer');
    await pressControl('Add a row');
    await pressControl('Invoice number');
    await fillField('Invoice number', 'INV-7');
    await pressControl('Save');

    expect(bill.getContents().fields.map((field) => field.label.en)).toEqual([
      'Issued by',
      'Due date',
      'Account number',
      'Invoice number',
    ]);
  });

  it('keeps the stored rows when the category changes', async () => {
    const bill = await openEditor(BILL_LINES);
    const keys = bill.listKeys();

    await pressControl(/^Kind/);
    await pressControl('Insurance', 'radio');
    await pressControl('Save');

    expect(bill.getContents().document.category).toBe('insurance');
    expect(bill.listKeys()).toEqual(keys);
  });

  it('adds a custom row after the purchase that it requires', async () => {
    await openEditor(BILL_LINES);

    await pressControl(/^Add a custom row/);
    await pressControl(/Buy for/);
    await pressControl('Continue');
    await fillField('Row name', 'Meter');
    await fillField('Value', 'MT-42');
    await pressControl('Save');

    expect(await screen.findByText('MT-42')).toBeOnTheScreen();
  });

  it('hides the page and the card number until they are revealed', async () => {
    await openEditor(BANK_CARD_LINES);
    expect(screen.getByTestId('page-blurred')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('•••• 1111');

    await pressControl('Show card number');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(CARD_NUMBER);
  });
});

describe('cancelling', () => {
  it('leaves an unchanged form without a question', async () => {
    const { app, documentId } = await openEditor(BILL_LINES);

    await pressControl('Cancel');

    expect(app.getPathname()).toBe(`/document/${documentId}`);
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await openEditor(BILL_LINES);
    await fillField('Title', 'Villa power');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Villa power');
  });

  it('stores nothing when the user discards the edits', async () => {
    const bill = await openEditor(BILL_LINES);
    await pressControl('Remove Amount due');

    await pressControl('Cancel');
    await pressControl('Discard changes');

    expect(bill.app.getPathname()).toBe(`/document/${bill.documentId}`);
    expect(bill.listKeys()).toContain('amount');
  });
});
