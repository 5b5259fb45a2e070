import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';

import { cachePersister, PERSISTED_QUERY_OPTIONS } from './cache-persister';
import { createQueryClient } from './query-client';

type AccountQueryProviderProps = {
  /** `null` when signed out. Use it as the element's `key`: a cache belongs to one account. */
  userId: string | null;
  onPlanLimit: (reason: string) => void;
  children: ReactNode;
};

export function AccountQueryProvider({ userId, onPlanLimit, children }: AccountQueryProviderProps) {
  const [queryClient] = useState(() => createQueryClient(onPlanLimit));

  useEffect(() => {
    if (userId === null) void cachePersister.removeClient();
  }, [userId]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: cachePersister,
        // A cache written for another account or app version is discarded.
        buster: `${userId}:${Constants.expoConfig?.version}`,
        maxAge: Infinity,
        hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
        dehydrateOptions: {
          shouldDehydrateQuery: (query) =>
            query.meta?.isPersisted === true && query.state.data !== undefined,
        },
      }}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
