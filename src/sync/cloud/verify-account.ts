import { getSyncState } from '../../database/queries/sync-state';
import { assertNotCancelled, type SyncContext, SyncPausedError } from './sync-context';

/** Returns the id of the signed-in account. Throws when the library was synced with a different one. */
export async function verifyAccount(context: SyncContext): Promise<string> {
  assertNotCancelled(context);
  const currentAccountId = await context.cloudStore.getAccountId();
  assertNotCancelled(context);
  const { accountId } = getSyncState(context.database);
  if (accountId !== null && accountId !== currentAccountId) throw new SyncPausedError('account_changed');
  return currentAccountId;
}
