import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { Database } from '../../database/database';
import { getEntitlement } from '../../database/queries/entitlement';
import { getSettings } from '../../database/queries/settings';
import type { Settings } from '../../domain/settings';
import type { ZonedTime } from '../../domain/time';
import { useServices } from './services-context';

export const DATABASE_QUERY_KEY = 'database';

/**
 * Returns the result of `read`, from the first render on. It is read again after each committed write, on
 * foreground and every minute. `queryKey` must name the query and hold every value that `read` depends on.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  read: (database: Database, now: ZonedTime) => Result,
): Result {
  const { database, clock } = useServices();
  // Wrapped in an object, because the query cache does not accept undefined.
  const readResult = () => ({ result: read(database, clock.getNow()) });
  const { data } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return data.result;
}

export function useNow(): ZonedTime {
  return useDatabaseQuery(['now'], (_database, now) => now);
}

export function useSettings(): Settings {
  return useDatabaseQuery(['settings'], getSettings);
}

export function useIsPaid(): boolean {
  return useDatabaseQuery(['entitlement'], getEntitlement).pro;
}
