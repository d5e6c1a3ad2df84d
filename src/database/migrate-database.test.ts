import { readFileSync } from 'node:fs';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { parseSearchTerms } from '../domain/search-key';
import { migrateDatabase } from './migrate-database';
import { findDocumentContents } from './queries/document-contents';
import { DEFAULT_DOCUMENT_QUERY, listDocumentIds } from './queries/document-ids';
import { getEntitlement } from './queries/entitlement';
import { findRecord } from './queries/records';
import { getSettings } from './queries/settings';

/** Written by version 1.0.0. Never regenerate it: it stands for the databases that users already have. */
const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/version-1.db');
const BILL_ID = '701288cd-3333-4e30-ba71-6e4542d5f4b0';

async function openDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const database = drizzle(new Database(fileBytes));
  await migrateDatabase(database);
  return database;
}

it('creates the tables of a new database', async () => {
  const database = await openDatabase(null);

  expect(listDocumentIds(database, DEFAULT_DOCUMENT_QUERY, '2027-01-09')).toEqual([]);
});

describe('a database of version 1', () => {
  let database;

  beforeAll(async () => {
    database = await openDatabase(readFileSync(FIXTURE_PATH));
  });

  it('keeps a document with its page, fields and task', () => {
    expect(findDocumentContents(database, BILL_ID)).toMatchObject({
      document: {
        category: 'bill',
        personName: 'Maryam Haddad',
        title: { fa: expect.stringContaining('قبض برق') },
      },
      pages: [{ rawText: expect.stringContaining('Due Date: 25/01/2027') }],
      fields: expect.arrayContaining([
        expect.objectContaining({ key: 'due_date', dateValue: '2027-01-25' }),
        expect.objectContaining({ key: 'amount', amountMinor: 64250, currency: 'AED' }),
      ]),
      tasks: [{ dueDate: '2027-01-25', remindOffsetMin: 1440 }],
    });
  });

  it.each(['maryam', 'الكهرباء', '۱۸۸۷۳۰۵'])('finds the document by "%s"', (searchText) => {
    const query = { ...DEFAULT_DOCUMENT_QUERY, searchTerms: parseSearchTerms(searchText) };

    expect(listDocumentIds(database, query, '2027-01-09')).toEqual([BILL_ID]);
  });

  it('keeps a repeat rule', () => {
    expect(findRecord(database, 'Task', 'rent-task').repeatRule).toMatchObject({
      intervalMonths: 3,
      calendar: 'solar_hijri',
    });
  });

  it('keeps a deleted document deleted', () => {
    expect(findRecord(database, 'Document', 'deleted-document').deleted).toBe(true);
  });

  it('keeps the settings', () => {
    expect(getSettings(database)).toMatchObject({
      language: 'fa',
      calendar: 'solar_hijri',
      appLockEnabled: true,
    });
  });

  it('keeps the purchase', () => {
    expect(getEntitlement(database).pro).toBe(true);
  });
});
