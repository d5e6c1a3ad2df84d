import { extractField, TODAY } from '../../../test/analyze-table';
import { buildPage } from '../../../test/build-page';
import { analyzePages } from '../analyze-pages';
import { findField } from '../document-facts';

const CERTAIN_DUE_DATE = { dateValue: '2027-01-28', reviewReasons: [] };

it.each([
  ['in the same line', 'Bill Date: 04/01/2027 Due Date: 28/01/2027 Next Reading Date: 02/02/2027'],
  ['beside it', 'Bill Date | 04/01/2027 | Due Date | 28/01/2027'],
  [
    'between its two languages',
    'Bill Date | 04/01/2027 | تاريخ الفاتورة\nDue Date | 28/01/2027 | تاريخ الاستحقاق',
  ],
  [
    'after both languages',
    'Bill Date | تاريخ الفاتورة | 04/01/2027 | Due Date | تاريخ الاستحقاق | 28/01/2027',
  ],
  ['left of an Arabic label', '04/01/2027 | تاريخ الفاتورة\n28/01/2027 | تاريخ الاستحقاق'],
  ['under it', 'Bill Date | Due Date | Next Reading\n04/01/2027 | 28/01/2027 | 02/02/2027'],
  [
    'under its translation',
    'Bill Date | Due Date\nتاريخ الفاتورة | تاريخ الاستحقاق\n04/01/2027 | 28/01/2027',
  ],
  ['in a merged table row', 'Bill Date Due Date\n04/01/2027 28/01/2027'],
])('pairs a label with the value %s', async (_position, rows) => {
  expect(await extractField(`Water Bill, Dubai\n${rows}`, 'due_date')).toMatchObject(CERTAIN_DUE_DATE);
});

it.each([-0.06, 0.06])('keeps rows together on a page with the slope %d', async (slope) => {
  const table = `
    Water Bill, Dubai | فاتورة مياه
    Account No. | 4455667 | رقم الحساب
    Bill Date | 04/01/2027 | تاريخ الفاتورة
    Due Date | 28/01/2027 | تاريخ الاستحقاق
    Next Reading | 02/02/2027 | القراءة القادمة`;

  const { fields } = await analyzePages([buildPage(table, { slope })], { today: TODAY });

  expect(findField(fields, 'due_date')).toMatchObject(CERTAIN_DUE_DATE);
});

it('pairs a label at the end of a page with the value at the top of the next', async () => {
  const pages = [buildPage('Water Bill, Dubai\nDue Date'), buildPage('28/01/2027')];

  const { fields } = await analyzePages(pages, { today: TODAY });

  expect(findField(fields, 'due_date')).toMatchObject(CERTAIN_DUE_DATE);
});

it('does not give a label without a value the value of the next label', async () => {
  const table = 'Water Bill, Dubai\nDue Date | Immediately | Next Reading Date | 02/02/2027';

  expect(await extractField(table, 'due_date')).toBeUndefined();
});
