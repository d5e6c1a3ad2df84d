import { getSyncState } from '../../database/queries/sync-state';
import type { SyncState } from '../../domain/sync-state';
import { useServices } from '../shared/services-context';
import { useDatabaseQuery, useSettings } from '../shared/use-database-query';

export function useSyncState(): SyncState {
  return useDatabaseQuery(['sync-state'], getSyncState);
}

export function useIsSyncOn(): boolean {
  const { cloudStore } = useServices();
  return useSettings().syncEnabled && cloudStore !== null;
}
