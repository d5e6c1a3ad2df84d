import { findRecord } from '../../database/queries/records';
import { removeServerRecord, saveServerRecord } from '../../database/queries/server-records';
import { hasOutboxEntry, removeOutboxEntry } from '../../database/queries/sync-outbox';
import { writeRecords } from '../../database/write-records';
import type { RecordType } from '../../domain/records';
import { CloudError, type CloudSaveResult, isCloudError } from '../../services/sync/cloud-store';
import { compareVersions } from '../records/compare-versions';
import { getImageFileName } from './cloud-payload';
import { prepareUpload, type Upload } from './prepare-upload';
import { receiveRecords } from './receive-records';
import { assertNotCancelled, type SyncContext } from './sync-context';
import { throwIfStoreUnavailable } from './throw-if-store-unavailable';
import { verifyAccount } from './verify-account';

/** A record that still conflicts after this many saves waits for the next run. */
const MAX_ATTEMPT_COUNT = 3;

interface AttemptResult {
  /** The records whose save was based on an outdated server version, and may succeed now. */
  conflictingIds: string[];
  errors: unknown[];
}

/** Halves the request until the server accepts its size. A rejected request fails each of its records. */
async function sendUploads(context: SyncContext, uploads: Upload[]): Promise<CloudSaveResult[]> {
  assertNotCancelled(context);
  try {
    return await context.cloudStore.saveRecords(uploads.map((upload) => upload.save));
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
    if (error.code !== 'limit_exceeded' || uploads.length === 1)
      return uploads.map(() => ({ status: 'failed', error }));
    const middleIndex = Math.ceil(uploads.length / 2);
    return [
      ...(await sendUploads(context, uploads.slice(0, middleIndex))),
      ...(await sendUploads(context, uploads.slice(middleIndex))),
    ];
  }
}

function confirmUpload(
  { database }: SyncContext,
  { type, record, save }: Upload,
  systemFields: string,
): void {
  saveServerRecord(database, {
    recordName: save.recordName,
    systemFields,
    hasImage: getImageFileName(record) !== null,
    stagedPayload: null,
  });
  // An edit made during the request keeps the entry.
  const current = findRecord(database, type, record.id);
  if (current && compareVersions(type, current, record) === 0) removeOutboxEntry(database, type, record.id);
}

async function attemptUpload(context: SyncContext, type: RecordType, ids: string[]): Promise<AttemptResult> {
  await verifyAccount(context);
  const attempt: AttemptResult = { conflictingIds: [], errors: [] };
  const uploads = ids.flatMap((id) => {
    try {
      return prepareUpload(context, type, id) ?? [];
    } catch (error) {
      attempt.errors.push(error);
      return [];
    }
  });
  if (uploads.length === 0) return attempt;

  const results = await sendUploads(context, uploads);
  writeRecords(context, (writer) => {
    uploads.forEach((upload, index) => {
      const result = results[index];
      if (!result)
        throw new RangeError(`saveRecords returned ${results.length} results for ${uploads.length} saves`);
      if (result.status === 'saved') {
        confirmUpload(context, upload, result.systemFields);
      } else if (result.status === 'conflict') {
        receiveRecords(context, writer, [result.serverRecord]);
        attempt.conflictingIds.push(upload.record.id);
      } else if (isCloudError(result.error, 'record_missing')) {
        removeServerRecord(context.database, upload.save.recordName);
        attempt.conflictingIds.push(upload.record.id);
      } else {
        attempt.errors.push(result.error);
      }
    });
  });
  return attempt;
}

/** Uploads the records `ids` and resolves their conflicts. Returns the errors of those that stay in the outbox. */
export async function uploadBatch(context: SyncContext, type: RecordType, ids: string[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  let pendingIds = ids;
  for (let attemptCount = 0; pendingIds.length > 0; attemptCount++) {
    if (attemptCount === MAX_ATTEMPT_COUNT) return [...errors, new CloudError('busy')];
    const attempt = await attemptUpload(context, type, pendingIds);
    throwIfStoreUnavailable(attempt.errors);
    errors.push(...attempt.errors);
    pendingIds = attempt.conflictingIds.filter((id) => hasOutboxEntry(context.database, type, id));
  }
  return errors;
}
