/**
 * One sync run. It can stop after any step without loss: a record leaves the outbox only when the server is known
 * to hold that version, and a change token is stored only with the records that precede it.
 */
import { hasRecordAwaitingRefetch } from '../../database/queries/server-records';
import { getSyncState, writeSyncState } from '../../database/queries/sync-state';
import { isCloudError } from '../../services/sync/cloud-store';
import { downloadImages } from './download-images';
import { pullChanges } from './pull-changes';
import { pushOutbox } from './push-outbox';
import { type SyncContext, SyncPausedError } from './sync-context';
import { verifyAccount } from './verify-account';

async function exchangeRecords(context: SyncContext): Promise<void> {
  await pullChanges(context);
  // Records are never removed from a zone, so one that a full fetch omits means that the zone was replaced.
  if (hasRecordAwaitingRefetch(context.database)) throw new SyncPausedError('zone_missing');
  const errors = [...(await pushOutbox(context)), ...(await downloadImages(context))];
  if (errors.length > 0) throw errors[0];
}

export async function runSync(context: SyncContext): Promise<void> {
  context.reportProgress({ phase: 'fetch' });
  const accountId = await verifyAccount(context);
  if (!getSyncState(context.database).hasZone) {
    await context.cloudStore.createZone();
    writeSyncState(context.database, { accountId, hasZone: true });
  }
  try {
    await exchangeRecords(context);
  } catch (error) {
    throw isCloudError(error, 'zone_missing') ? new SyncPausedError('zone_missing') : error;
  }
}
