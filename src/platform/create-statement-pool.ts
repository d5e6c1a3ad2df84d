/**
 * drizzle prepares a statement for each query and never finalizes it, and expo-sqlite does not finalize one on
 * garbage collection. Without this pool, each query would leak its statement and its bound values.
 */
import type { SQLiteBindParams, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export const MAX_STATEMENT_COUNT = 100;

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats the error of its last execution, which that query already threw.
  }
}

/** Returns the part of `connection` that drizzle uses. Only the most recently executed statements stay prepared. */
export function createStatementPool(connection: SQLiteDatabase) {
  /** Ordered from the least to the most recently executed. */
  const statementBySource = new Map<string, SQLiteStatement>();

  function getStatement(source: string): SQLiteStatement {
    const statement = statementBySource.get(source) ?? connection.prepareSync(source);
    statementBySource.delete(source);
    statementBySource.set(source, statement);

    for (const [oldestSource, oldestStatement] of statementBySource) {
      if (statementBySource.size <= MAX_STATEMENT_COUNT) break;
      statementBySource.delete(oldestSource);
      finalizeStatement(oldestStatement);
    }
    return statement;
  }

  return {
    // The statement is looked up at each execution, because drizzle's prepared query can outlive it.
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) => getStatement(source).executeSync(parameters),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        getStatement(source).executeForRawResultSync(parameters),
    }),
  };
}
