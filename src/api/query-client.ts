import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ME_QUERY_KEY, STUDIO_QUERY_KEY } from './account';
import { isApiError } from './errors';
import { showError } from './show-error';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    /** `isErrorHandled`: the caller shows the failure itself, so no toast is shown. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

export function createQueryClient(onPlanLimit: (reason: string) => void): QueryClient {
  // A 402 or 403 can mean that the plan or the membership changed on another device.
  function refetchAccountOnRefusal(error: Error) {
    if (isApiError(error, 402)) void queryClient.invalidateQueries({ queryKey: STUDIO_QUERY_KEY });
    if (isApiError(error, 403)) void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
  }

  const queryClient = new QueryClient({
    // With networkMode 'always', an offline request fails visibly instead of waiting in a queue.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: refetchAccountOnRefusal }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        refetchAccountOnRefusal(error);
        if (isApiError(error, 402)) onPlanLimit(error.message);
        if (isApiError(error, 403) || !mutation.meta?.isErrorHandled) showError(error);
      },
    }),
  });
  return queryClient;
}
