import { useQuery } from '@tanstack/react-query';
import { Suspense, type ReactNode } from 'react';

import { getMeQueryOptions, getStudioQueryOptions } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { NetworkError } from '@/api/errors';
import { useApi } from '@/api/use-api';

import { LoadingScreen } from './screens/loading-screen';
import { LoadErrorScreen } from './screens/load-error-screen';
import { OnboardingScreen } from './screens/onboarding-screen';

const RECONNECT_INTERVAL_MS = 5000;

/** Renders `children` once the user and their studio are known, from the cache or the server. */
export function AccountGate({ children }: { children: ReactNode }) {
  const api = useApi();
  const isOffline = useIsOffline();
  // While offline this query polls. Its first answer ends the offline state for the whole app.
  const meQuery = useQuery({
    ...getMeQueryOptions(api),
    refetchInterval: isOffline && RECONNECT_INTERVAL_MS,
  });
  // Until /me answers, the token's role says whether to load the studio alongside it.
  const hasStudio = Boolean((meQuery.data ?? api.sessionStore.getSnapshot())?.role);
  const studioQuery = useQuery({ ...getStudioQueryOptions(api), enabled: hasStudio });

  if (meQuery.data && !hasStudio) return <OnboardingScreen />;
  if (meQuery.data && studioQuery.data) {
    return <Suspense fallback={<LoadingScreen />}>{children}</Suspense>;
  }

  const pendingQuery = meQuery.data ? studioQuery : meQuery;
  const error = isOffline && pendingQuery.isFetched ? new NetworkError() : pendingQuery.error;
  if (error) return <LoadErrorScreen error={error} onRetry={() => void pendingQuery.refetch()} />;
  return <LoadingScreen />;
}
