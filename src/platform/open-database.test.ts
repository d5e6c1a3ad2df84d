import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js';

import { getSettings } from '../database/queries/settings';
import { MAX_STATEMENT_COUNT } from './create-statement-pool';
import { openDatabase } from './open-database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** expo-sqlite's synchronous API on sql.js. As in SQLite, finalizing repeats the error of the last execution. */
function createConnection(sqlite) {
  const statements = new Set();

  function prepareSync(source) {
    const statement = sqlite.prepare(source);
    statements.add(statement);
    let lastError = null;

    function executeStatement(parameters, readRow) {
      const rows = [];
      statement.bind(parameters);
      try {
        while (statement.step()) rows.push(readRow());
      } catch (error) {
        lastError = error;
        throw error;
      }
      return { getAllSync: () => rows };
    }

    return {
      executeSync: (parameters) => executeStatement(parameters, () => statement.getAsObject()),
      executeForRawResultSync: (parameters) => executeStatement(parameters, () => statement.get()),
      finalizeSync() {
        statement.free();
        statements.delete(statement);
        if (lastError) throw lastError;
      },
    };
  }

  return { statements, prepareSync: jest.fn(prepareSync), execSync: (source) => sqlite.run(source) };
}

let connection;
let database;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  connection = createConnection(new Database());
  openDatabaseSync.mockReturnValue(connection);
  database = await openDatabase();
});

function runDistinctQueries(queryCount) {
  for (let index = 0; index < queryCount; index++) database.all(sql.raw(`select ${index}`));
}

it('keeps a bounded number of statements prepared', () => {
  runDistinctQueries(3 * MAX_STATEMENT_COUNT);

  expect(connection.statements.size).toBe(MAX_STATEMENT_COUNT);
});

it('prepares a repeated query once', () => {
  connection.prepareSync.mockClear();

  const results = [1, 2].map((value) => database.values(sql`select ${value}`));

  expect(results).toEqual([[[1]], [[2]]]);
  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

it('runs a cached query again after its statement was finalized', () => {
  const expected = getSettings(database);

  runDistinctQueries(MAX_STATEMENT_COUNT);

  expect(getSettings(database)).toEqual(expected);
});

it('does not repeat the error of a failed query in a later query', () => {
  expect(() => database.all(sql`select json(${'{'})`)).toThrow('malformed JSON');

  expect(() => runDistinctQueries(MAX_STATEMENT_COUNT)).not.toThrow();
});
