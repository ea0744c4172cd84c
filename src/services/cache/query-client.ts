import { QueryCache, QueryClient } from '@tanstack/react-query';
import { hasCode, isRefusal } from '../../utils/api-error';
import { keyOf } from '../server-data';

/** A read that has used up its 15 seconds doesn't get 15 more. */
function deservesRetry(failures: number, error: unknown): boolean {
  return failures < 1 && !isRefusal(error) && !hasCode(error, 'offline', 'timeout');
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (hasCode(error, 'membership_removed'))
          void queryClient.invalidateQueries({ queryKey: keyOf('/orgs'), exact: true });
      },
    }),
    defaultOptions: {
      // Offline calls fail at once with their own message, and are not held back for later.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 1000,
        // Whatever was loaded may be wanted offline, however long ago its screen closed.
        gcTime: Infinity,
        retry: deservesRetry,
      },
      // Nothing looks at a change once it is over.
      mutations: { networkMode: 'always', gcTime: 500 },
    },
  });
  return queryClient;
}
