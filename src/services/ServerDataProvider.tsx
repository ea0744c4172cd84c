import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '../stores/session.store';
import { followDevice } from './cache/follow-device';
import { createQueryClient } from './cache/query-client';
import { forgetStoredCache, keepCacheStored, restoreCache } from './cache/stored-cache';

interface ServerDataProviderProps {
  children: ReactNode;
  /** Shown while the device's copy of the data is being read. */
  fallback: ReactNode;
}

function CacheOfOnePerson({ children, fallback }: ServerDataProviderProps): ReactNode {
  const owner = useSession(({ token, email }) => token && email);
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    if (!owner) void forgetStoredCache();
    else if (!isRestored) void restoreCache(queryClient, owner).then(() => setIsRestored(true));
    else return keepCacheStored(queryClient, owner);
  }, [queryClient, owner, isRestored]);

  return (
    <QueryClientProvider client={queryClient}>
      {owner && !isRestored ? fallback : children}
    </QueryClientProvider>
  );
}

/** Each sign-in gets a cache of its own, so whoever signs in next sees nothing of the last person's. */
export function ServerDataProvider(props: ServerDataProviderProps): ReactNode {
  const token = useSession((session) => session.token);
  useEffect(() => followDevice(), []);
  return <CacheOfOnePerson key={token} {...props} />;
}
