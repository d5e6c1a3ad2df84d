import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findDocumentContents } from '../../src/database/queries/document-contents';
import { findRecord } from '../../src/database/queries/records';
import { createTestServices } from '../create-test-services';
import { restoreBytes } from './backup-files';

/** Written by version 1.0.0. Never regenerate it: it stands for the backups that users already have. */
const FIXTURE_PATH = path.join(__dirname, '../fixtures/version-1.backup');
const FIXTURE_PASSPHRASE = 'Fixture’s کلید ۱۴۰۵';

let services;

beforeAll(async () => {
  services = await createTestServices();
  await restoreBytes(services, readFileSync(FIXTURE_PATH), FIXTURE_PASSPHRASE);
});

it('restores a document with its page, fields and task', () => {
  expect(findDocumentContents(services.database, 'bill')).toMatchObject({
    document: {
      title: { en: 'Electricity bill', ar: 'فاتورة الكهرباء', fa: 'قبض برق' },
      personName: 'Maryam Sample',
    },
    pages: [{ fileName: 'bill-page.jpg', lines: [{ text: 'Due date: 20/01/2027' }] }],
    fields: [
      { key: 'due_date', dateValue: '2027-01-20' },
      { key: 'amount', amountMinor: 12750, currency: 'KWD' },
    ],
    tasks: [{ dueDate: '2027-01-20', sourceFieldId: 'bill-due-date', earlyReminderOffsetsMin: [10080] }],
  });
});

it('restores every byte value of an image', async () => {
  expect(await services.imageStore.readImage('bill-page.jpg')).toEqual(
    Uint8Array.from({ length: 256 }, (_, index) => index),
  );
});

it('restores a repeating task without a document', () => {
  expect(findRecord(services.database, 'Task', 'rent-task')).toMatchObject({
    dueAt: Date.parse('2027-01-21T10:00+04:00'),
    repeatRule: { intervalMonths: 3, calendar: 'solar_hijri' },
  });
});

it('keeps a deleted document deleted', () => {
  expect(findRecord(services.database, 'Document', 'deleted-document').deleted).toBe(true);
});
