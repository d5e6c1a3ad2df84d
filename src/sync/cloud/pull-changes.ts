import { listStagedRecords, markServerRecordsForRefetch } from '../../database/queries/server-records';
import { getSyncState, writeSyncState } from '../../database/queries/sync-state';
import { runTransaction } from '../../database/run-transaction';
import { writeRecords } from '../../database/write-records';
import { type CloudChanges, isCloudError } from '../../services/sync/cloud-store';
import { hasNewerFormat } from './cloud-payload';
import { receiveRecords } from './receive-records';
import { assertNotCancelled, type SyncContext } from './sync-context';

async function fetchNextPage(context: SyncContext): Promise<CloudChanges> {
  const { cloudStore, database } = context;
  assertNotCancelled(context);
  const { changeToken } = getSyncState(database);
  try {
    return await cloudStore.fetchChanges(changeToken);
  } catch (error) {
    if (changeToken === null || !isCloudError(error, 'token_expired')) throw error;
    runTransaction(database, () => {
      markServerRecordsForRefetch(database);
      writeSyncState(database, { changeToken: null });
    });
    return fetchNextPage(context);
  }
}

function retryStagedRecords(context: SyncContext): void {
  writeRecords(context, (writer) => {
    const stagedRecords = listStagedRecords(context.database);
    receiveRecords(context, writer, stagedRecords);
    writeSyncState(context.database, { hasNewerRecords: stagedRecords.some(hasNewerFormat) });
  });
}

/** Fetches and merges the zone's changes. Each page is committed together with its change token. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await fetchNextPage(context);
    assertNotCancelled(context);
    writeRecords(context, (writer) => {
      receiveRecords(context, writer, page.records);
      writeSyncState(context.database, { changeToken: page.changeToken });
    });
    hasMore = page.hasMore;
  }
  retryStagedRecords(context);
}
