import type { TestServices } from '../create-test-services';

/** Makes every `statement` on `tableName` fail as on a full disk. */
export function failWrites(
  { connection }: TestServices,
  statement: 'insert' | 'update',
  tableName: string,
): void {
  connection.run(
    `create trigger fail_writes before ${statement} on ${tableName}
     begin select raise(abort, 'database or disk is full'); end`,
  );
}
