import { useSyncExternalStore } from 'react';

import { useApi } from './use-api';

/** Returns `undefined` while the stored session is being read, and `null` when signed out. */
export function useSessionUserId(): string | null | undefined {
  const { sessionStore } = useApi();
  return useSyncExternalStore(sessionStore.subscribe, () => {
    const session = sessionStore.getSnapshot();
    return session && session.userId;
  });
}
