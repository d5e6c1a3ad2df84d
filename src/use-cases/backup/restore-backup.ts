import type { RecordType } from '../../domain/records';
import type { Services } from '../../services/services';
import { assertFileSize, type ReportProgress } from '../../sync/backup/backup-format';
import { normalizePassphrase } from '../../sync/backup/passphrase';
import { readBatch, verifyBackup } from '../../sync/backup/read-backup';
import { restoreBatch } from './restore-batch';

/** The number of records of each type that a restore added or updated. */
export type RestoredCounts = Record<RecordType, number>;

/** The part of the progress that verification takes. */
const VERIFICATION_FRACTION = 0.25;

/**
 * Merges the backup file at `uri` into the library, whatever the plan's limits. A `BackupError` changes nothing.
 * Any later failure keeps the documents restored so far, each complete, and a repeat restores the rest.
 */
export async function restoreBackup(
  services: Services,
  uri: string,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<RestoredCounts> {
  assertFileSize(services.temporaryFiles, uri);
  const archive = await services.encryptedArchives.openArchive(uri, normalizePassphrase(passphrase));
  try {
    const { batchCount } = await verifyBackup(archive, (fraction) =>
      reportProgress(fraction * VERIFICATION_FRACTION),
    );
    const counts: RestoredCounts = { Document: 0, PageImage: 0, ExtractedField: 0, Task: 0 };
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
      reportProgress(VERIFICATION_FRACTION + ((1 - VERIFICATION_FRACTION) * batchIndex) / batchCount);
      const restoredTypes = await restoreBatch(services, archive, await readBatch(archive, batchIndex));
      for (const type of restoredTypes) counts[type] += 1;
    }
    return counts;
  } finally {
    await archive.close();
  }
}
