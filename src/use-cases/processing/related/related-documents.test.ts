import { buildBillLines, buildIdFrontLines, buildIdLines } from '../../../../test/capture/sample-pages';
import { createTestServices } from '../../../../test/create-test-services';
import { buildRow, setUpDocument } from '../../../../test/document-fixtures';
import { importDocument, importDraft } from '../../../../test/import-document';
import { insertTask } from '../../../../test/insert-records';
import { findField } from '../../../analysis/document-facts';
import { writeRecords } from '../../../database/write-records';
import { confirmField } from '../../documents/confirm-field';
import { createManualDocument } from '../../documents/create-manual-document';
import { EMPTY_FORM_VALUES } from '../../documents/form/create-form-values';
import { getDocumentContents } from '../get-document-contents';
import { processDocument } from '../process-document';
import { archiveRenewedDocument } from './archive-renewed-document';
import { findFollowUp } from './find-follow-up';

const buildFeeLines = (name) => [
  'Palm School',
  'Invoice',
  `Customer Name: ${name}`,
  'Amount Due: AED 4,500.00',
  'Due Date: 25/01/2027',
];

const buildPassportLines = ({ name = 'Sara Haddad', birthDate = '15/01/1990', number, expiryDate }) => [
  'Passport',
  `Name: ${name}`,
  `Passport No: ${number}`,
  `Date of Birth: ${birthDate}`,
  `Date of Expiry: ${expiryDate}`,
];

const buildPolicyLines = ({ title = 'Motor Insurance Policy', plateNumber = 'A 12345', year }) => [
  title,
  'Insured Name: Maryam Haddad',
  `Policy Number: POL-${year}-4417`,
  `Plate Number: ${plateNumber}`,
  `Expiry Date: 20/02/${year}`,
];

/** The members of a family share one policy number. */
const buildHealthCardLines = (name, year = 2027) => [
  'Health Insurance Card',
  `Insured Name: ${name}`,
  'Policy Number: FAM-204417',
  `Expiry Date: 20/02/${year}`,
];

/** A renewed licence keeps its number and its issue date. With no country, the expiry date is flagged. */
const buildLicenceLines = (year) => [
  'Driving Licence',
  'Name: Omar Haddad',
  'Licence No: 2204417',
  'Issue Date: 05/05/2012',
  `Expiry Date: 04/05/${year}`,
];

const OLD_PASSPORT = { number: 'P1234567', expiryDate: '20/05/2027' };
const NEW_PASSPORT = { number: 'P7654321', expiryDate: '20/12/2036' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('duplicates', () => {
  async function importUnlessDuplicate(lines) {
    const documentId = await importDraft(services, [lines]);
    return processDocument(services, documentId, { shouldKeepDuplicate: async () => false });
  }

  it.each([
    ['the same bill', buildBillLines(), buildBillLines()],
    [
      'a bill whose number is read with hyphens',
      buildBillLines(),
      buildBillLines({ accountNumber: '2041-887-305' }),
    ],
    ['the same bill without a number', buildFeeLines('Omar Haddad'), buildFeeLines('Omar Haddad')],
    ['the same ID card', buildIdLines('14/03/2029'), buildIdLines('14/03/2029')],
  ])('recognizes %s', async (_description, firstLines, secondLines) => {
    const originalId = await importDocument(services, [firstLines]);

    expect(await importUnlessDuplicate(secondLines)).toEqual({ status: 'discarded_duplicate', originalId });
  });

  it.each([
    ["next month's bill", buildBillLines(), buildBillLines({ dueDate: '25/02/2027' })],
    ['a bill with a corrected amount', buildBillLines(), buildBillLines({ amount: 'AED 640.00' })],
    ['an equal bill of another account', buildBillLines(), buildBillLines({ accountNumber: '2041887999' })],
    ['the equal fees of another child', buildFeeLines('Omar Haddad'), buildFeeLines('Sara Haddad')],
    ['a renewed licence whose expiry date is flagged', buildLicenceLines(2027), buildLicenceLines(2032)],
    ["another child's health card", buildHealthCardLines('Omar Haddad'), buildHealthCardLines('Sara Haddad')],
    [
      'a second scan that shows the missing expiry date',
      buildLicenceLines(2027).slice(0, -1),
      buildLicenceLines(2027),
    ],
    ['a renewed ID card', buildIdLines('14/03/2027'), buildIdLines('14/03/2029')],
  ])('saves %s', async (_description, firstLines, secondLines) => {
    await importDocument(services, [firstLines]);

    expect((await importUnlessDuplicate(secondLines)).status).toBe('saved');
  });

  it('recognizes a licence whose first copy was corrected to the other reading', async () => {
    const originalId = await importDocument(services, [buildLicenceLines(2027)]);
    const expiryField = findField(getDocumentContents(services.database, originalId).fields, 'expiry_date');
    confirmField(services, expiryField.id, expiryField.alternativeDates[0]);

    expect(await importUnlessDuplicate(buildLicenceLines(2027))).toEqual({
      status: 'discarded_duplicate',
      originalId,
    });
  });

  it('saves a bill whose first copy was deleted', async () => {
    const originalId = await importDocument(services, [buildBillLines()]);
    writeRecords(services, (writer) => writer.deleteRecord('Document', originalId));

    expect((await importUnlessDuplicate(buildBillLines())).status).toBe('saved');
  });
});

describe('follow-ups', () => {
  const importAndFindFollowUp = async (...pages) =>
    findFollowUp(services.database, await importDocument(services, pages));

  it('asks for the back of a card without an expiry date', async () => {
    expect(await importAndFindFollowUp(buildIdFrontLines())).toEqual({ kind: 'scan_back' });
  });

  it.each([
    ['a card with its expiry on the front', [buildIdLines('14/03/2029')]],
    ['a card with both sides', [buildIdFrontLines(), ['Occupation: Engineer']]],
    ['a bill without a due date', [buildBillLines().slice(0, -1)]],
  ])('does not ask for the back of %s', async (_description, pages) => {
    expect(await importAndFindFollowUp(...pages)).toBeNull();
  });

  it.each([
    [
      'passport',
      buildPassportLines(OLD_PASSPORT),
      buildPassportLines({ ...NEW_PASSPORT, name: 'SARA HADDAD' }),
    ],
    [
      'ID card with the name spelled differently',
      buildIdLines('14/03/2027'),
      buildIdLines('14/03/2029', { name: 'Mariam Hadad' }),
    ],
    ['policy', buildPolicyLines({ year: 2027 }), buildPolicyLines({ year: 2028 })],
  ])('offers to replace an older %s', async (_description, olderLines, newerLines) => {
    const olderDocumentId = await importDocument(services, [olderLines]);

    expect(await importAndFindFollowUp(newerLines)).toEqual({ kind: 'replace', olderDocumentId });
  });

  it.each([
    [
      "another person's passport",
      buildPassportLines(OLD_PASSPORT),
      buildPassportLines({ ...NEW_PASSPORT, name: 'Omar Haddad' }),
    ],
    [
      'the passport of a namesake',
      buildPassportLines(OLD_PASSPORT),
      buildPassportLines({ ...NEW_PASSPORT, birthDate: '20/06/2015' }),
    ],
    [
      "another child's health card",
      buildHealthCardLines('Omar Haddad'),
      buildHealthCardLines('Sara Haddad', 2028),
    ],
    ['a passport that expires later', buildPassportLines(NEW_PASSPORT), buildPassportLines(OLD_PASSPORT)],
    [
      'the policy of another car',
      buildPolicyLines({ year: 2027 }),
      buildPolicyLines({ year: 2028, plateNumber: 'B 67890' }),
    ],
    [
      'another kind of policy',
      buildPolicyLines({ year: 2027 }),
      buildPolicyLines({ year: 2028, title: 'Health Insurance Policy' }),
    ],
  ])('does not offer to replace %s', async (_description, savedLines, scannedLines) => {
    await importDocument(services, [savedLines]);

    expect(await importAndFindFollowUp(scannedLines)).toBeNull();
  });

  it('offers to replace a passport whose person the user renamed', async () => {
    const passport = await setUpDocument(buildPassportLines(OLD_PASSPORT));
    passport.editForm(() => ({ personName: 'Soso' }));
    services = passport.services;

    expect(await importAndFindFollowUp(buildPassportLines(NEW_PASSPORT))).toEqual({
      kind: 'replace',
      olderDocumentId: passport.documentId,
    });
  });

  it('offers to replace an ID card that was entered by hand', async () => {
    const olderDocumentId = createManualDocument(services, {
      ...EMPTY_FORM_VALUES,
      title: { en: 'My ID', ar: null, fa: null },
      category: 'id_card',
      rows: [
        buildRow('document_number', { text: '784199012345676' }),
        buildRow('expiry_date', { text: '14/03/2027' }),
      ],
    });

    expect(await importAndFindFollowUp(buildIdLines('14/03/2029'))).toEqual({
      kind: 'replace',
      olderDocumentId,
    });
  });

  it('does not offer to replace an archived document', async () => {
    archiveRenewedDocument(services, await importDocument(services, [buildIdLines('14/03/2027')]));

    expect(await importAndFindFollowUp(buildIdLines('14/03/2029'))).toBeNull();
  });

  it('completes only the renewal task of the replaced document', async () => {
    const documentId = await importDocument(services, [buildIdLines('14/03/2027')]);
    const ownTask = insertTask(services, { documentId });

    archiveRenewedDocument(services, documentId);

    const { tasks } = getDocumentContents(services.database, documentId);
    expect(tasks).toHaveLength(2);
    expect(tasks.filter((task) => task.completedAt === null)).toEqual([ownTask]);
  });
});
