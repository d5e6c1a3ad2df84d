import type { TestServices } from '../create-test-services';

/** Makes every SQL write fail as on a full disk, once `writeCount` more writes have succeeded. */
export function limitDatabaseWrites({ connection }: TestServices, writeCount: number): void {
  const prepareStatement = Object.getPrototypeOf(connection).prepare.bind(connection);
  let remainingWriteCount = writeCount;
  connection.prepare = (source) => {
    if (/^(insert|update|delete)/.test(source)) {
      if (remainingWriteCount === 0) throw new Error('database or disk is full');
      remainingWriteCount -= 1;
    }
    return prepareStatement(source);
  };
}
