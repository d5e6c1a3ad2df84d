import fc from 'fast-check';

import { createTestServices } from '../../../test/create-test-services';
import { buildText, insertDocument, insertField, insertPage } from '../../../test/insert-records';
import { parseSearchTerms } from '../../domain/search-key';
import { createTrilingual } from '../../domain/trilingual';
import { documentPassages, documentSearchKeys } from '../schema/document-index';
import { writeRecords } from '../write-records';
import { DEFAULT_DOCUMENT_QUERY, listDocumentIds } from './document-ids';
import { listDocumentItems } from './document-list-items';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function searchDocuments(searchText) {
  const query = { ...DEFAULT_DOCUMENT_QUERY, searchTerms: parseSearchTerms(searchText) };
  return listDocumentIds(services.database, query, '2027-01-09');
}

function findMatchingPassage(searchText) {
  return listDocumentItems(services.database, searchDocuments(searchText), parseSearchTerms(searchText))[0]
    .matchingPassage;
}

async function insertScannedDocument(rawText, values = {}) {
  const { id } = insertDocument(services, values);
  await insertPage(services, id, { rawText });
  return id;
}

it.each([
  ['another case', 'Palm Coast', 'pALM'],
  ['the start of a word', 'Consumption', 'cons'],
  ['words in another order', 'Maryam Haddad', ' haddad   maryam '],
  ['a missing accent', 'Café Noël', 'cafe noel'],
  ['Persian digits for ASCII ones', 'No 4417', '۴۴۱۷'],
  ['ASCII digits for Arabic-Indic ones', 'رقم ٤٤١٧', '4417'],
  ['Arabic yeh and kaf for Persian ones', 'علی کریمی', 'علي كريمي'],
  ['a bare alef', 'إيجار أحمد', 'ايجار احمد'],
  ['no diacritics', 'مُحَمَّد', 'محمد'],
  ['a word without its attached article', 'فاتورة الكهرباء', 'كهرباء'],
  ['no ZWNJ', 'بیمه\u200cنامه', 'بیمهنامه'],
  ['a space for a ZWNJ', 'بیمه\u200cنامه', 'بیمه نامه'],
  ['a ZWNJ for a space', 'بیمه نامه', 'بیمه\u200cنامه'],
  ['an ID number without its hyphens', '784-1990-1234567-1', '784199012345671'],
  ['an ID number with added hyphens', '784199012345671', '784-1990-1234567-1'],
  ['an ID number with spaces', '784-1990-1234567-1', '784 1990 1234567 1'],
  ['the end of a number', '2041887305', '7305'],
  ['a code without its hyphens', 'POL-MTR-26', 'polmtr26'],
  ['a partly typed code', 'POL-MTR-26', 'pol-mt'],
  ['part of a hyphenated name', 'Omar Al-Haddad', 'haddad'],
  ['an amount with other separators', 'AED 1,890.50', '۱۸۹۰٫۵'],
  ['a typographic apostrophe', "O'Brien", 'o’brien'],
])('finds page text by %s', async (_label, pageText, searchText) => {
  const id = await insertScannedDocument(pageText);
  await insertScannedDocument('Unrelated');

  expect(searchDocuments(searchText)).toEqual([id]);
});

it.each([
  ['the middle of a Latin word', 'Nationality', 'ali'],
  ['only one of two terms', 'Maryam Haddad', 'omar haddad'],
  ['digits on separate lines', '123\n456', '3456'],
])('does not match %s', async (_label, pageText, searchText) => {
  await insertScannedDocument(pageText);

  expect(searchDocuments(searchText)).toEqual([]);
});

it.each(['%', '_', '*', '?', '[', ']', '[^1]', '\\', '"', "'", "'; drop table documents"])(
  'treats %s as plain text',
  async (searchText) => {
    const id = await insertScannedDocument(`5${searchText}5`);
    await insertScannedDocument('555');

    expect(searchDocuments(searchText)).toEqual([id]);
  },
);

it('finds a document by its whole title, whatever characters that has', () => {
  const document = insertDocument(services);

  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (title) => {
      writeRecords(services, (writer) =>
        writer.saveRecord('Document', { ...document, title: buildText(title) }),
      );
      expect(searchDocuments(title)).toEqual([document.id]);
    }),
  );
});

it.each(['water', 'مياه', 'قبض'])('finds a title by its reading %s', (searchText) => {
  const { id } = insertDocument(services, {
    title: createTrilingual({ en: 'Water bill', ar: 'فاتورة مياه', fa: 'قبض آب' }),
  });

  expect(searchDocuments(searchText)).toEqual([id]);
});

it('finds a document by its person', () => {
  const { id } = insertDocument(services, { personName: 'Sara Haddad' });

  expect(searchDocuments('sara')).toEqual([id]);
});

it('stops finding a row that was deleted', () => {
  const field = insertField(services, insertDocument(services).id, { value: buildText('MTR-4417') });

  writeRecords(services, (writer) => writer.deleteRecord('ExtractedField', field.id));

  expect(searchDocuments('4417')).toEqual([]);
});

it('orders title matches first and archived documents last', async () => {
  const archivedId = await insertScannedDocument('', {
    title: buildText('Old passport'),
    archivedAt: 1,
    createdAt: 3,
  });
  const textMatchId = await insertScannedDocument('Bring your passport', { createdAt: 2 });
  const titleMatchId = await insertScannedDocument('', { title: buildText('Passport'), createdAt: 1 });

  expect(searchDocuments('passport')).toEqual([titleMatchId, textMatchId, archivedId]);
});

it('returns the printed line of the term that the title lacks', async () => {
  await insertScannedDocument('فاتورة الكهرباء\n\nMeter No. ٤٤١٧\nThank you');

  expect(findMatchingPassage('4417 electricity')).toBe('Meter No. ٤٤١٧');
});

it('returns a flagged date as it was printed', () => {
  insertField(services, insertDocument(services).id, {
    label: buildText('Expiry date'),
    value: buildText('3 April 2028'),
    printedText: '03/04/2028',
    reviewReasons: ['ambiguous_date_order'],
  });

  expect(findMatchingPassage('expiry').en).toBe('Expiry date: 03/04/2028');
});

it.each([
  [
    'a card number row that fails its checksum',
    { key: 'card_number', value: buildText('4012 8888 8888 1882') },
  ],
  ['a custom row', { key: 'custom', value: buildText('Paid with 4012-8888-8888-1881') }],
])('indexes only the last four digits of a card number in %s', (_label, field) => {
  insertField(services, insertDocument(services).id, field);

  const { searchKey } = services.database.select().from(documentSearchKeys).get();
  const { passages } = services.database.select().from(documentPassages).get();
  expect(JSON.stringify([searchKey, passages])).not.toMatch(/4012|8888/);
  expect(searchDocuments('188')).toHaveLength(1);
});
