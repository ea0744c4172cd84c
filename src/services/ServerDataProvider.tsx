import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useSession } from '../stores/session.store';
import { isRefusal } from '../utils/api-error';

interface ServerDataProviderProps {
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline calls fail at once with their own message, and are not held back for later.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 1000,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function CacheOfOnePerson({ children }: ServerDataProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function ServerDataProvider({ children }: ServerDataProviderProps): ReactNode {
  const token = useSession((session) => session.token);
  return <CacheOfOnePerson key={token}>{children}</CacheOfOnePerson>;
}
