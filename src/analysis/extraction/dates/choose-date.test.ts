import { analyzeTable, extractField } from '../../../../test/analyze-table';

const BILL = 'Gas Bill\nAmount Due AED 75.50';

it.each([
  ['English', `${BILL}\nDue Date 20/01/2027\nRevised Due Date 15/02/2027`],
  ['Persian', 'قبض گاز\nمهلت پرداخت ۱۴۰۵/۱۰/۳۰\nتا ۱۴۰۵/۱۱/۲۶ تمدید شد'],
])('proposes a deadline that is extended in %s, and offers the first', async (_language, table) => {
  expect(await extractField(table, 'due_date')).toMatchObject({
    dateValue: '2027-02-15',
    alternativeDates: [{ date: '2027-01-20' }],
    reviewReasons: ['conflicting_values'],
  });
});

it.each([
  ['an offer', `${BILL}\nUpgrade before 28/02/2027 and save`],
  ['the next bill', `${BILL}\nNext bill due 28/02/2027`],
  ['the last payment counted', `${BILL}\nIncludes payments made before 28/12/2026`],
  ['the passport of a resident', 'Residency Permit\nPassport Valid Until 28/02/2032'],
  ['the start of a period', 'Insurance Policy\nPolicy Period 28/02/2027 to ??'],
])('does not trust the date of %s as the deadline', async (_subject, table) => {
  expect((await analyzeTable(table)).status).toBe('needs_review');
});

it.each([
  ['two cells', '20/11/2026 | 19/11/2027'],
  ['two lines', '20/11/2026 -\n | 19/11/2027'],
])('takes the end of a period in %s without a word between them', async (_layout, period) => {
  expect(await extractField(`Insurance Policy\nPolicy Period | ${period}`, 'expiry_date')).toMatchObject({
    dateValue: '2027-11-19',
    reviewReasons: [],
  });
});

it('counts a term from the date after "from"', async () => {
  expect(await extractField('Entry Permit\nValidity: 30 days from 28/12/2026', 'expiry_date')).toMatchObject({
    dateValue: '2027-01-27',
    reviewReasons: ['derived_expiry'],
  });
});

it.each([
  ['without a label', '08/29'],
  ['under another date', 'Member Since 03/22\nValid Until 08/29'],
])('trusts the expiry of a bank card %s', async (_position, rows) => {
  expect(await extractField(`Oasis Bank\n4242 4242 4242 4242\n${rows}`, 'expiry_date')).toMatchObject({
    dateValue: '2029-08-31',
    reviewReasons: [],
  });
});

it('offers the current expiry beside a proposed period', async () => {
  const table =
    'Insurance Policy\nYour current policy expires on 14/02/2027\nPolicy Period 15/02/2027 to 14/02/2028';

  expect((await extractField(table, 'expiry_date')).alternativeDates).toMatchObject([{ date: '2027-02-14' }]);
});
