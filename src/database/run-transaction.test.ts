import { sql } from 'drizzle-orm';

import { openTestDatabase } from '../../test/open-test-database';
import { isStorageFullError } from '../domain/storage-full-error';
import { runTransaction } from './run-transaction';

describe('when SQLite ends the transaction because the disk is full', () => {
  let database, error;

  const insertBlob = (byteCount) =>
    database.run(sql`insert into blobs values (${new Uint8Array(byteCount)})`);

  beforeEach(async () => {
    ({ database } = await openTestDatabase());
    database.run(sql`create table blobs (content)`);
    database.run(sql`pragma max_page_count = 1`);
    try {
      runTransaction(database, () => [1, 1_000_000].forEach(insertBlob));
    } catch (caughtError) {
      error = caughtError;
    }
  });

  it('throws the full disk as the cause', () => {
    expect(isStorageFullError(error)).toBe(true);
  });

  it('stores only the rows of the next transaction', () => {
    runTransaction(database, () => insertBlob(2));

    expect(database.values(sql`select length(content) from blobs`)).toEqual([[2]]);
  });
});
