import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { importDocument } from '../../../test/import-document';
import { analyzePages } from '../../analysis/analyze-pages';
import { findField } from '../../analysis/document-facts';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { deriveFieldId } from '../../domain/derive-record-ids';
import { confirmField } from '../documents/confirm-field';
import { analyzeWithBestEngine } from './analyze-with-best-engine';

const OPTIONS = { today: '2027-01-09' };
const EMPTY_OUTPUT = { category: 'other', summary: '', dates: [], actions: [] };

/** Standard analysis cannot classify it, and guesses that the earlier date is the deadline. */
const CLUB_NOTE = `Falcon Swimming Club
  Training for the gala is on 25 January 2027.
  We pick the team on 14 February 2027.`;
const ENTRY_DEADLINE = { printedText: '14 February 2027', key: 'due_date' };
const ENTRY_ACTION = { title: 'Enter the swimming gala', deadlineKey: 'due_date' };

const BILL = `Electricity Bill
  Bill Date: 29 December 2026
  Total Amount Due: AED 642.50
  Due Date: 22 January 2027
  Our office moves 15 March 2027.`;

const PASSPORT = `P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<
  L898902C36UTO7408122F1204159ZE184226B<<<<<10`;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ isPaid: true, settings: { aiEnabled: true } });
});

afterEach(() => jest.useRealTimers());

function toPages(text) {
  const lines = text.split('\n').map((line, index) => ({
    text: line.trim(),
    confidence: 1,
    boundingBox: { x: 0.1, y: 0.05 + index * 0.05, width: 0.8, height: 0.02 },
  }));
  return [{ lines }];
}

const analyzeStandard = (text) => analyzePages(toPages(text), OPTIONS);
const analyzeBest = (text, options = {}) =>
  analyzeWithBestEngine(services, toPages(text), { ...OPTIONS, ...options });

async function analyzeWithOutput(text, output, options = {}) {
  services.analyzer.responseJson = JSON.stringify({ ...EMPTY_OUTPUT, ...output });
  const { analysis, analysisEngine } = await analyzeBest(text, options);
  expect(analysisEngine).toBe('ai');
  return analysis;
}

describe('eligibility', () => {
  it.each([
    ['on the free plan', false, true, 'available'],
    ['while the setting is off', true, false, 'available'],
    ['on a device without the model', true, true, 'unsupported'],
    ['while the model is downloading', true, true, 'downloading'],
  ] as const)('does not call the model %s', async (_label, isPaid, aiEnabled, availability) => {
    services = await createTestServices({ isPaid, settings: { aiEnabled } });
    services.analyzer.availability = availability;

    expect((await analyzeBest(BILL)).analysisEngine).toBe('standard');
    expect(services.analyzer.receivedTexts).toEqual([]);
  });

  it.each([
    ['in Persian', 'قبض برق شرکت توزیع نیروی برق تهران kWh'],
    ['without text', ''],
  ])('does not call the model for a document %s', async (_label, text) => {
    await analyzeBest(text);

    expect(services.analyzer.receivedTexts).toEqual([]);
  });
});

describe('fallback', () => {
  it.each([
    ['refuses', () => Promise.reject(new Error('guardrailViolation'))],
    ['returns invalid JSON', async () => '{"category": "bill", "summ'],
    ['returns an unknown category', async () => JSON.stringify({ ...EMPTY_OUTPUT, category: 'invoice' })],
    [
      'returns three actions',
      async () => JSON.stringify({ ...EMPTY_OUTPUT, actions: Array(3).fill(ENTRY_ACTION) }),
    ],
  ])('uses standard analysis when the model %s', async (_label, analyzeText) => {
    services.analyzer.analyzeText = analyzeText;

    expect(await analyzeBest(BILL)).toEqual({
      analysis: await analyzeStandard(BILL),
      analysisEngine: 'standard',
    });
  });

  it.each([
    [19_999, 'ai'],
    [20_001, 'standard'],
  ])('when the model answers after %d ms, the engine is %s', async (delayMs, expectedEngine) => {
    jest.useFakeTimers();
    services.analyzer.analyzeText = () =>
      new Promise((resolve) => setTimeout(() => resolve(JSON.stringify(EMPTY_OUTPUT)), delayMs));

    const result = analyzeBest(BILL);
    await jest.runAllTimersAsync();

    expect((await result).analysisEngine).toBe(expectedEngine);
  });
});

describe('model input', () => {
  it('has card numbers masked', async () => {
    await analyzeBest('Paid by card 4111 1111 1111 1111');

    expect(services.analyzer.receivedTexts).toEqual(['Paid by card •••• 1111']);
  });

  it('has only the English half of a bilingual document', async () => {
    await analyzeBest('Electricity Bill\nفاتورة الكهرباء\nDue Date 22/01/2027 تاريخ الاستحقاق');

    expect(services.analyzer.receivedTexts).toEqual(['Electricity Bill\nDue Date 22/01/2027']);
  });

  it.each([
    ['prose', 'The tenant shall keep the premises in good repair', 8100],
    ['numbers', 'Call 0412 33.50 1207 88.10 2291', 3500],
  ])('is the start of a long document of %s', async (_label, line, maxLength) => {
    const text = Array(400).fill(line).join('\n');

    await analyzeBest(text);

    const input = services.analyzer.receivedTexts.join('');
    expect(input).toBe(text.slice(0, input.length));
    expect(input.length).toBeGreaterThan(maxLength * 0.9);
    expect(input.length).toBeLessThanOrEqual(maxLength);
  });
});

describe('dates', () => {
  it('replaces an unlabelled guess, which becomes an alternative', async () => {
    const { fields } = await analyzeWithOutput(CLUB_NOTE, { dates: [ENTRY_DEADLINE] });

    expect(findField(fields, 'due_date')).toMatchObject({
      dateValue: '2027-02-14',
      alternativeDates: [{ date: '2027-01-25' }],
      reviewReasons: expect.arrayContaining(['missing_label']),
    });
  });

  it('flags for review a date that it adds', async () => {
    const { fields, status } = await analyzeWithOutput(BILL, {
      dates: [{ printedText: '15 March 2027', key: 'expiry_date' }],
    });

    expect(findField(fields, 'expiry_date')).toMatchObject({
      dateValue: '2027-03-15',
      reviewReasons: ['missing_label'],
    });
    expect(status).toBe('needs_review');
  });

  it.each([
    ['an invented date', '15 February 2027'],
    ['a fragment of a printed date', '4 February 2027'],
    ['an empty date', ''],
  ])('drops %s', async (_label, printedText) => {
    const analysis = await analyzeWithOutput(CLUB_NOTE, { dates: [{ printedText, key: 'due_date' }] });

    expect(analysis).toEqual(await analyzeStandard(CLUB_NOTE));
  });

  it.each([
    ['replace a labelled date', { printedText: '15 March 2027', key: 'due_date' }],
    ['give a labelled date a second meaning', { printedText: '29 December 2026', key: 'expiry_date' }],
  ])('does not %s', async (_label, date) => {
    expect(await analyzeWithOutput(BILL, { dates: [date] })).toEqual(await analyzeStandard(BILL));
  });
});

describe('category', () => {
  it("takes the model's category for a document that standard analysis cannot classify", async () => {
    expect((await analyzeWithOutput(CLUB_NOTE, { category: 'letter' })).category).toBe('letter');
  });

  it("keeps the user's category", async () => {
    expect((await analyzeWithOutput(CLUB_NOTE, { category: 'letter' }, { category: 'other' })).category).toBe(
      'other',
    );
  });

  it('does not override a valid MRZ', async () => {
    const output = { category: 'letter', dates: [{ printedText: '740812', key: 'expiry_date' }] };

    expect(await analyzeWithOutput(PASSPORT, output)).toEqual(await analyzeStandard(PASSPORT));
  });

  it('does not lower the sensitivity', async () => {
    const analysis = await analyzeWithOutput(`${CLUB_NOTE}\nMember 784-1990-1234567-6`, {
      category: 'letter',
    });

    expect(analysis.sensitive).toBe(true);
  });

  it('ignores a category that would remove a reminder', async () => {
    const { tasks } = await analyzeWithOutput('Falcon Club\nExpiry Date: 14 June 2027', {
      category: 'receipt',
    });

    expect(tasks).toMatchObject([{ dueDate: '2027-06-14' }]);
  });
});

describe('summary', () => {
  it("adds the model's sentence in English and keeps the template in all three languages", async () => {
    const { summary: template } = await analyzeStandard(BILL);

    const { summary } = await analyzeWithOutput(BILL, { summary: 'It announces an office move.' });

    expect(summary).toEqual({ ...template, en: `${template.en} It announces an office move.` });
  });

  it.each(['Pay by 23/01/2027.', 'Pay by the end of February.', 'Pay by Friday.'])(
    'drops "%s"',
    async (summary) => {
      expect(await analyzeWithOutput(BILL, { summary })).toEqual(await analyzeStandard(BILL));
    },
  );
});

describe('actions', () => {
  it('names a generic task in English and keeps the template in the other languages', async () => {
    const { tasks } = await analyzeWithOutput(CLUB_NOTE, {
      category: 'letter',
      dates: [ENTRY_DEADLINE],
      actions: [ENTRY_ACTION],
    });

    expect(tasks).toMatchObject([
      { title: { en: ENTRY_ACTION.title, ar: 'متابعة الرسالة', fa: 'پیگیری نامه' }, dueDate: '2027-02-14' },
    ]);
  });

  it('leaves a task undated, in all three languages, when its date was invented', async () => {
    const dates = [{ printedText: '1 April 2027', key: 'due_date' }];

    const { tasks } = await analyzeWithOutput('Entries for the gala are open.', {
      dates,
      actions: [ENTRY_ACTION],
    });

    expect(tasks).toMatchObject([
      { title: { en: ENTRY_ACTION.title, ar: 'متابعة المستند', fa: 'پیگیری مدرک' }, dueDate: null },
    ]);
  });

  it.each(['due_date', 'none'])(
    'does not repeat a standard task when deadlineKey is %s',
    async (deadlineKey) => {
      const { tasks } = await analyzeWithOutput(BILL, { actions: [{ title: 'Pay the bill', deadlineKey }] });

      expect(tasks).toEqual((await analyzeStandard(BILL)).tasks);
    },
  );

  it('suggests no payment for a credit balance', async () => {
    const actions = [{ title: 'Pay the bill', deadlineKey: 'due_date' }];

    const { tasks } = await analyzeWithOutput(BILL.replace('642.50', '642.50 CR'), { actions });

    expect(tasks).toEqual([]);
  });
});

it("moves the model's task when the user corrects the date that it selected", async () => {
  services.analyzer.responseJson = JSON.stringify({
    ...EMPTY_OUTPUT,
    dates: [ENTRY_DEADLINE],
    actions: [ENTRY_ACTION],
  });
  const documentId = await importDocument(services, [CLUB_NOTE.split('\n')]);
  const fieldId = deriveFieldId(documentId, { key: 'due_date', qualifier: null });

  confirmField(services, fieldId, { date: '2027-01-25', calendar: 'gregorian' });

  expect(listDocumentTasks(services.database, documentId)).toMatchObject([
    { title: { en: ENTRY_ACTION.title }, dueDate: '2027-01-25' },
  ]);
});
