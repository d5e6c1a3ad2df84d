import { saveLastBackupTime } from '../../database/queries/backup';
import type { Services } from '../../services/services';
import { assertFileSize, type ReportProgress } from '../../sync/backup/backup-format';
import { hasMinimumLength, MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../sync/backup/passphrase';
import { writeBackup } from '../../sync/backup/write-backup';

export interface BackupResult {
  /** The number of pages that the backup lacks, because their image is not downloaded yet. */
  omittedPageCount: number;
}

/** Writes the library to an encrypted file and opens the share sheet for it. A failure leaves no file. */
export async function createBackup(
  services: Services,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<BackupResult> {
  const { clock, encryptedArchives, fileDialogs, temporaryFiles } = services;
  if (!hasMinimumLength(passphrase)) {
    throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`);
  }

  const { date, timestamp } = clock.getNow();
  const file = temporaryFiles.createFile(`document-reminder-${date}.backup`);
  file.close();
  let omittedPageCount: number;
  try {
    const archive = await encryptedArchives.createArchive(file.uri, normalizePassphrase(passphrase));
    omittedPageCount = await writeBackup(services, archive, reportProgress).finally(archive.close);
    assertFileSize(temporaryFiles, file.uri);
  } catch (error) {
    temporaryFiles.deleteFile(file.uri);
    throw error;
  }

  await fileDialogs.shareFile(file.uri, 'application/octet-stream');
  saveLastBackupTime(services, timestamp);
  return { omittedPageCount };
}
