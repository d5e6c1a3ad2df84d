import type { Database } from './database';

/**
 * Returns a function that calls `prepareStatement` once for each connection. For a query that runs once a record:
 * drizzle takes several times longer to build such a query than SQLite takes to run it.
 */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statementByDatabase = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statementByDatabase.get(database) ?? prepareStatement(database);
    statementByDatabase.set(database, statement);
    return statement;
  };
}
