import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import { MS_PER_MINUTE } from '../../domain/time';
import type { Services } from '../../services/services';
import { useServices } from '../shared/services-context';
import { DATABASE_QUERY_KEY } from '../shared/use-database-query';

function createQueryClient(): QueryClient {
  // Every query is local, so none may pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidates the database queries after each write and every minute, and all queries on foreground. */
function startQueryInvalidation({ changes, lifecycle }: Services, queryClient: QueryClient): Unsubscribe {
  const invalidateDatabaseQueries = () =>
    void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
  const intervalId = setInterval(invalidateDatabaseQueries, MS_PER_MINUTE);
  return combineSubscriptions(
    () => clearInterval(intervalId),
    changes.subscribe(invalidateDatabaseQueries),
    lifecycle.subscribe((state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    }),
  );
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  // A layout effect subscribes before the children's effects, which may write.
  useLayoutEffect(() => startQueryInvalidation(services, queryClient), [services, queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
