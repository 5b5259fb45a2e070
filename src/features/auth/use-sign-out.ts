import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';

const SIGN_OUT_TIMEOUT_MS = 3000;

/**
 * Ends the session on the server, which also drops this device's push token. The tokens and the
 * cache are cleared even when the server cannot be reached.
 */
export function useSignOut() {
  const api = useApi();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async () => {
      const session = await api.sessionStore.load();
      if (!session) return;
      const body = { refreshToken: session.refreshToken };
      await api.post('/auth/sign-out', { body, isPublic: true, timeoutMs: SIGN_OUT_TIMEOUT_MS });
    },
    onSettled: () => api.sessionStore.clear(),
  });
}
