import { findRecord } from '../../database/queries/records';
import { listOutboxIds } from '../../database/queries/sync-outbox';
import type { RecordType } from '../../domain/records';
import { isCloudError } from '../../services/sync/cloud-store';
import { splitIntoBatches } from '../split-into-batches';
import type { SyncContext } from './sync-context';
import { uploadBatch } from './upload-batch';

/** A document precedes its children, and a row its task. Pages come last, so that their images delay no reminder. */
const UPLOAD_STAGES: { type: RecordType; batchSize: number }[] = [
  { type: 'Document', batchSize: 100 },
  { type: 'ExtractedField', batchSize: 100 },
  { type: 'Task', batchSize: 100 },
  { type: 'PageImage', batchSize: 10 },
];

/** Uploads the outbox. Returns the errors of single records, which do not block the others. */
export async function pushOutbox(context: SyncContext): Promise<unknown[]> {
  const { database } = context;
  const batches = UPLOAD_STAGES.flatMap(({ type, batchSize }) =>
    splitIntoBatches(listOutboxIds(database, type), batchSize).map((ids) => ({ type, ids })),
  );
  const totalCount = batches.reduce((count, batch) => count + batch.ids.length, 0);
  const errors: unknown[] = [];
  let completedCount = 0;

  for (const { type, ids } of batches) {
    context.reportProgress({ phase: 'upload', completedCount, totalCount });
    // A full account still accepts tombstones, which release space.
    const isOverQuota = errors.some((error) => isCloudError(error, 'quota_exceeded'));
    const uploadIds = isOverQuota ? ids.filter((id) => findRecord(database, type, id)?.deleted) : ids;
    errors.push(...(await uploadBatch(context, type, uploadIds)));
    completedCount += ids.length;
  }
  return errors;
}
