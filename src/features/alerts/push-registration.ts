import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useStudio } from '@/api/account';
import { useServices } from '@/services/services';

const PERMISSION_KEY = ['push-permission'];

/** Read again on every return to the foreground, such as from the system's settings. */
export function usePushPermission() {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.permission(),
    staleTime: 0,
  });
}

/**
 * Keeps the server's token for this device in step with the permission. It is a query, so that a
 * failed attempt runs again on reconnect and on foreground.
 */
export function usePushRegistration(): void {
  const { api, pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: studio } = useStudio();
  const { data: permission } = usePushPermission();
  // Free has no alerts, so the system's prompt waits until there is something to allow.
  const isPromptDeferred = permission === 'undetermined' && !studio.hasPaidFeatures;

  useQuery({
    queryKey: ['push-registration', permission],
    enabled: permission !== undefined && !isPromptDeferred,
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async () => {
      const token = permission === 'denied' ? null : await pushGateway.register();
      if (permission === 'undetermined') {
        await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
      }
      await api.put('/me/push-token', { body: { token } });
      return token;
    },
  });
}
