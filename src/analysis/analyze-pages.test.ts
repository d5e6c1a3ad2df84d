import fc from 'fast-check';

import { analyzeTable, TODAY } from '../../test/analyze-table';
import { buildPage } from '../../test/build-page';
import { analyzePages } from './analyze-pages';
import { findField } from './document-facts';

const BILL = 'Blue Dune Gas, Dubai\nGas Bill\nAmount Due: AED 75.50\nDue Date: 28/01/2027';

function analyzeWithLineProperties(table, properties) {
  const lines = buildPage(table).lines.map((line) => ({ ...line, ...properties }));
  return analyzePages([{ lines }], { today: TODAY });
}

it('gives a clear bill the status ready and a task', async () => {
  expect(await analyzeTable(BILL)).toMatchObject({
    status: 'ready',
    sensitive: false,
    title: { en: 'Gas bill · Blue Dune Gas' },
    tasks: [{ title: { en: 'Pay bill' }, dueDate: '2027-01-28' }],
  });
});

it('suggests one task for one date that two phrases describe', async () => {
  const { tasks } = await analyzeTable('Dear Ms Reyes,\nYour parking permit is valid until 15 March 2027.');

  expect(tasks).toMatchObject([{ action: 'renew', dueDate: '2027-03-15' }]);
});

describe('source of a field', () => {
  it('has the page and the printed text', async () => {
    const { fields } = await analyzePages([buildPage('ID Card'), buildPage('تاريخ الانتهاء: ٢٠٢٨/٠٣/١٧')], {
      today: TODAY,
    });

    expect(findField(fields, 'expiry_date')).toMatchObject({ pageIndex: 1, printedText: '٢٠٢٨/٠٣/١٧' });
  });

  it('has a box that starts after the label', async () => {
    const { fields, pages } = await analyzeTable(BILL);

    expect(findField(fields, 'due_date').boundingBox.x).toBeGreaterThan(pages[0].lines.at(-1).boundingBox.x);
  });
});

describe('stages', () => {
  it('are reported in order', async () => {
    const onStageStart = jest.fn();

    await analyzeTable(BILL, { onStageStart });

    expect(onStageStart.mock.calls.flat()).toEqual(['classify', 'extract', 'translate', 'suggest_tasks']);
  });

  it('can cancel the analysis', async () => {
    const onStageStart = () => Promise.reject(new Error('Cancelled'));

    await expect(analyzeTable(BILL, { onStageStart })).rejects.toThrow('Cancelled');
  });
});

describe('doubts of recognition', () => {
  it.each([
    ['unverified_digits', { hasUnverifiedDigits: true }],
    ['low_confidence', { confidence: 0.3 }],
  ])('flag a date with %s', async (reason, properties) => {
    const { fields } = await analyzeWithLineProperties(BILL, properties);

    expect(findField(fields, 'due_date').reviewReasons).toEqual([reason]);
  });

  it('do not flag a number that its checksum confirms', async () => {
    const { fields } = await analyzeWithLineProperties('کارت ملی\nکد ملی: ۰۰۱۲۳۴۵۶۷۹', {
      hasUnverifiedDigits: true,
    });

    expect(findField(fields, 'document_number').reviewReasons).toEqual([]);
  });
});

it.each([
  ['Persian read by an Arabic model', 'كارت ملى\nيايان اعتبار: ١٤٠٧/٠٦/٠١', ['unsupported_language']],
  ['Arabic', 'بطاقة هوية\nتاريخ الانتهاء: 17/03/2028', []],
])(
  'on an engine without Persian, reviews %s only if it needs Persian',
  async (_text, table, reviewReasons) => {
    expect(await analyzeTable(table, { unsupportedLanguages: ['fa'] })).toMatchObject({ reviewReasons });
  },
);

it('treats a page without text as sensitive and in need of review', async () => {
  expect(await analyzeTable('- ~\n.:')).toMatchObject({
    category: 'other',
    reviewReasons: ['no_text'],
    status: 'needs_review',
    sensitive: true,
    title: { en: 'Document' },
    tasks: [],
  });
});

it.each([
  ['a card number', 'VISA 4242 4242 4242 4242'],
  ['an ID number', 'Civil ID No: 290011500017'],
])('makes any document with %s sensitive', async (_content, row) => {
  expect(await analyzeTable(`${BILL}\n${row}`)).toMatchObject({ category: 'bill', sensitive: true });
});

it('joins a label that recognition has split', async () => {
  const createLine = (text, x) => ({
    text,
    confidence: 1,
    boundingBox: { x, y: 0.1, width: text.length / 100, height: 0.03 },
  });

  const { pages } = await analyzePages([{ lines: [createLine('Date', 0.14), createLine('Due', 0.1)] }], {
    today: TODAY,
  });

  expect(pages[0].rawText).toBe('Due Date');
});

it.each([
  ['a bill', BILL],
  ['a bank card', 'بانک سپهر\n6037 | 9900 | 0000 | 0006\nمینا راد\nCVV2 | 739\nانقضا | 1407/09'],
])('gives the same result for the redacted pages of %s, without the card rows', async (_kind, table) => {
  const first = await analyzeTable(table);

  const second = await analyzePages(first.pages, { today: TODAY });

  expect(second).toEqual({ ...first, fields: first.fields.filter((field) => field.key !== 'card_number') });
});

describe('arbitrary input', () => {
  // prettier-ignore
  const FRAGMENTS = [
    'Total', 'Due Date', 'Name:', 'Bill', 'from', 'تا', 'مدت اعتبار', 'شناسه قبض', 'CVV', 'AED', '1', '0000', '99 years',
    '31/12/2199', '1500/12/30', '1,234.50', 'Jan', '/', '-', '.', ' ', '(', '<<', 'P<UTO', '8811027F3206304UTO', 'I<UTOX400712345',
  ];
  const fragment = fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 4 }));
  const fraction = fc.oneof(
    fc.double({ min: 0, max: 1, noNaN: true }),
    fc.nat(10).map((tenths) => tenths / 10),
  );
  const line = fc.record({
    text: fc
      .tuple(fc.array(fragment), fc.constantFrom('', ' '))
      .map(([parts, separator]) => parts.join(separator)),
    confidence: fraction,
    boundingBox: fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }),
  });

  it('gives fields with unique identities and never throws', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.record({ lines: fc.array(line) }), { maxLength: 2 }), async (pages) => {
        const { fields } = await analyzePages(pages, { today: TODAY });

        expect(new Set(fields.map(({ key, qualifier }) => `${key}/${qualifier}`)).size).toBe(fields.length);
      }),
      { numRuns: 200 },
    );
  });

  // A pattern with exponential backtracking would not finish on these lines.
  it('never stalls on a long repetition', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fragment, { minLength: 1, maxLength: 3 }), async (parts) => {
        const { category } = await analyzeTable(`Gas Bill\n${parts.join('').repeat(100)}!`, {
          category: 'bill',
        });

        expect(category).toBe('bill');
      }),
      { numRuns: 50 },
    );
  });
});
