import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { buildText, insertDocument, insertField, insertPage, insertTask } from '../../../test/insert-records';
import type { Language } from '../../domain/language';
import { createTrilingual } from '../../domain/trilingual';
import { copyField } from './copy-field';
import { exportDocuments } from './export-documents';
import { shareDocumentsAsText } from './share-documents-as-text';

const ID = 'document-1';
const CARD_NUMBER = '4111 1111 1111 1111';
const ID_NUMBER = '784-1990-1234567-1';
const DUE_DATE_FIELD = { key: 'due_date', label: buildText('Due date'), dateValue: '2027-03-21' } as const;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ isPaid: true });
});

/** Returns the shared text, the JSON, or the HTML of the PDF. */
async function exportContent(format, language: Language = 'en', includesCardImages = false) {
  if (format === 'text') {
    await shareDocumentsAsText(services, [ID], language);
    return services.textSharing.sharedTexts.join('');
  }
  await exportDocuments(services, { documentIds: [ID], format, language, includesCardImages });
  return new TextDecoder().decode(services.fileDialogs.sharedFiles[0]?.bytes);
}

describe.each(['text', 'pdf', 'json'])('the %s format', (format) => {
  const countUnconfirmedMarks = (content) => content.match(/Unconfirmed|"unconfirmed": true/g)?.length ?? 0;

  it('masks a card number wherever the user typed it', async () => {
    const text = buildText(CARD_NUMBER);
    insertDocument(services, { id: ID, title: text, summary: text, personName: CARD_NUMBER });
    insertField(services, ID, { key: 'custom', label: text, value: text });
    insertTask(services, { documentId: ID, title: text, note: CARD_NUMBER });

    const content = await exportContent(format);

    expect(content).toContain('•••• 1111');
    expect(content).not.toContain('4111');
  });

  it('masks a card number row that fails its checksum', async () => {
    insertDocument(services, { id: ID });
    insertField(services, ID, { key: 'card_number', value: buildText('4111 1111 1111 1112') });

    expect(await exportContent(format)).not.toContain('4111');
  });

  it('does not state a date that a correction has made obsolete', async () => {
    insertDocument(services, { id: ID, summary: buildText('Bill, due on 1 February 2027.') });
    insertField(services, ID, { ...DUE_DATE_FIELD, valueEdited: true });

    expect(await exportContent(format)).not.toContain('February');
  });

  it('keeps a printed cheque identifier that resembles a card number', async () => {
    const identifier = '4111111111111111';
    insertDocument(services, { id: ID, subtype: 'cheque' });
    insertField(services, ID, {
      key: 'document_number',
      value: buildText(identifier),
      printedText: identifier,
    });

    expect(await exportContent(format)).toContain(identifier);
  });

  it.each([
    ['a flagged date and the task that follows it', ['ambiguous_date_order' as const], false, 2],
    ['only the date when the user set the deadline of its task', ['ambiguous_date_order' as const], true, 1],
    ['nothing when the date is not flagged', [], false, 0],
  ])('marks as unconfirmed %s', async (_label, reviewReasons, deadlineEdited, expectedCount) => {
    insertDocument(services, { id: ID });
    const field = insertField(services, ID, { ...DUE_DATE_FIELD, reviewReasons });
    insertTask(services, {
      documentId: ID,
      dueDate: field.dateValue,
      sourceFieldId: field.id,
      deadlineEdited,
    });

    expect(countUnconfirmedMarks(await exportContent(format))).toBe(expectedCount);
  });
});

describe('PDF', () => {
  it('keeps markup in any user text as text', async () => {
    const markup = '<b>&"x';
    const text = buildText(markup);
    insertDocument(services, { id: ID, title: text, summary: text, personName: markup });
    insertField(services, ID, { label: text, value: text });
    insertTask(services, { documentId: ID, title: text, note: markup });

    const html = await exportContent('pdf');

    expect(html).toContain('<h1><bdi>&lt;b&gt;&amp;&quot;x</bdi></h1>');
    expect(html).not.toContain('<b>');
  });

  it('isolates a grouped number in a right-to-left page', async () => {
    insertDocument(services, { id: ID, summary: buildText(`رقم الهوية ${ID_NUMBER}`) });

    const html = await exportContent('pdf', 'ar');

    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain(`\u2066${ID_NUMBER}\u2069`);
  });

  it('gives a Solar Hijri date its Gregorian equivalent', async () => {
    insertDocument(services, { id: ID });
    insertField(services, ID, DUE_DATE_FIELD);

    expect(await exportContent('pdf', 'fa')).toMatch(/۱ فروردین ۱۴۰۶.*۲۱ مارس ۲۰۲۷/);
  });

  it('embeds the page images in order', async () => {
    insertDocument(services, { id: ID });
    const secondPage = await insertPage(services, ID, { order: 1 });
    const firstPage = await insertPage(services, ID, { order: 0 });

    const images = (await exportContent('pdf')).match(/(?<=image\/jpeg;base64,)[^"]+/g);

    expect(images).toEqual([
      Buffer.from(await services.imageStore.readImage(firstPage.fileName)).toString('base64'),
      Buffer.from(await services.imageStore.readImage(secondPage.fileName)).toString('base64'),
    ]);
  });

  it('says when an image has not been downloaded', async () => {
    insertDocument(services, { id: ID });
    services.imageStore.deleteImage((await insertPage(services, ID)).fileName);

    expect(await exportContent('pdf')).toContain('had not been downloaded');
  });

  it.each([
    ['a receipt with a card number', 'receipt', { key: 'card_number' }],
    ['a receipt whose card number row was removed', 'receipt', { key: 'card_number', deleted: true }],
    ['a bank card whose number was not read', 'bank_card', { key: 'holder_name' }],
  ] as const)('leaves out the images of %s', async (_label, category, field) => {
    insertDocument(services, { id: ID, category });
    insertField(services, ID, field);
    await insertPage(services, ID);

    const html = await exportContent('pdf');

    expect(html).toContain('The images are left out');
    expect(html).not.toContain('<img');
  });

  it('has the images of a card when the user includes them', async () => {
    insertDocument(services, { id: ID, category: 'bank_card' });
    await insertPage(services, ID);

    expect(await exportContent('pdf', 'en', true)).toContain('<img');
  });
});

describe('JSON', () => {
  it('matches the documented format', async () => {
    const localize = (text) => ({ en: text, ar: text, fa: text });
    insertDocument(services, { id: ID, personName: 'Omar' });
    insertField(services, ID, {
      key: 'amount',
      label: buildText('Total'),
      value: buildText('KWD 12.345'),
      amountMinor: 12345,
      currency: 'KWD',
    });
    insertTask(services, { documentId: ID, dueDate: '2027-01-12' });
    await insertPage(services, ID, { rawText: 'Total 12.345' });

    expect(JSON.parse(await exportContent('json'))).toEqual({
      format: 'document-reminder-export',
      formatVersion: 1,
      exportedAt: '2027-01-09T08:00:00.000Z',
      documents: [
        {
          id: ID,
          category: 'bill',
          subtype: null,
          title: localize('Electricity bill'),
          summary: localize(''),
          personName: 'Omar',
          needsReview: false,
          createdAt: '2027-01-09T08:00:00.000Z',
          archivedAt: null,
          fields: [
            {
              key: 'amount',
              qualifier: null,
              label: localize('Total'),
              value: localize('KWD 12.345'),
              date: null,
              printedCalendar: null,
              amount: '12.345',
              currency: 'KWD',
              unconfirmed: false,
            },
          ],
          tasks: [
            {
              title: localize('Pay bill'),
              note: null,
              dueDate: '2027-01-12',
              dueAt: null,
              repeat: null,
              completedAt: null,
              unconfirmed: false,
            },
          ],
          pages: [{ text: 'Total 12.345' }],
        },
      ],
    });
  });
});

describe('shared text', () => {
  it('puts a number on its own line, without direction marks', async () => {
    insertDocument(services, { id: ID });
    insertField(services, ID, { label: buildText('رقم الهوية'), value: buildText(ID_NUMBER) });

    expect((await exportContent('text', 'ar')).split('\n')).toContain(ID_NUMBER);
  });

  it('gives the deadline of a timed task in local time', async () => {
    insertDocument(services, { id: ID });
    insertTask(services, { documentId: ID, dueAt: Date.parse('2027-01-11T21:30Z') });

    expect(await exportContent('text')).toContain('Pay bill:\n12 January 2027 · 01:30');
  });
});

describe('copyField', () => {
  it('copies the value in the given language', async () => {
    insertDocument(services, { id: ID });
    const field = insertField(services, ID, {
      value: createTrilingual({ en: 'Dubai', ar: 'دبي', fa: 'دبی' }),
    });

    await copyField(services, field.id, 'ar');

    expect(services.textSharing.copiedTexts).toEqual(['دبي']);
  });
});
