import assert from 'node:assert';

import { createBackup } from '../../src/use-cases/backup/create-backup';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import type { TestServices } from '../create-test-services';

export const PASSPHRASE = "the family's papers";

const ignoreProgress = () => undefined;

/** Returns the content of the file that the share sheet receives. */
export async function createBackupBytes(services: TestServices, passphrase = PASSPHRASE) {
  await createBackup(services, passphrase, ignoreProgress);
  const sharedFile = services.fileDialogs.sharedFiles.at(-1);
  assert(sharedFile, 'createBackup must share a file');
  return sharedFile.bytes;
}

export async function restoreBytes(
  services: TestServices,
  bytes: Uint8Array<ArrayBuffer>,
  passphrase = PASSPHRASE,
) {
  const uri = services.fileSystem.addFile('picked-file', bytes);
  return restoreBackup(services, uri, passphrase, ignoreProgress).finally(() =>
    services.fileSystem.deleteFile(uri),
  );
}

/** Returns a correctly encrypted archive of `entries`, whose values are bytes or JSON values. */
export async function createArchiveBytes(
  { encryptedArchives, fileSystem }: TestServices,
  entries: Record<string, unknown>,
) {
  const uri = fileSystem.addFile('archive', new Uint8Array());
  const archive = await encryptedArchives.createArchive(uri, PASSPHRASE);
  for (const [name, value] of Object.entries(entries)) {
    await archive.addEntry(
      name,
      value instanceof Uint8Array ? value.slice() : new TextEncoder().encode(JSON.stringify(value)),
    );
  }
  await archive.close();
  return fileSystem.readFile(uri);
}
