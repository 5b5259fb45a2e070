import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { STUDIO_QUERY_KEY } from '@/api/account';
import type { RequestBody } from '@/api/types';
import { useApi } from '@/api/use-api';
import { showToast } from '@/components';
import { useSignOut } from '@/features/auth/use-sign-out';

// Deleting a large studio can outlast the default timeout.
const DELETE_TIMEOUT_MS = 60_000;

export function useUpdateStudio() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: (body: RequestBody<'patch', '/studio'>) => api.patch('/studio', { body }),
    onSuccess: (studio) => {
      queryClient.setQueryData(STUDIO_QUERY_KEY, studio);
      // Other replies hold the name and address too, such as the gallery and invitations.
      void queryClient.invalidateQueries();
    },
  });
}

export function useTimeZones() {
  const api = useApi();
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () => (await api.get('/time-zones')).items,
    staleTime: 'static',
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const signOut = useSignOut();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: () => api.delete('/me', { timeoutMs: DELETE_TIMEOUT_MS }),
    onSuccess: () => {
      showToast('Your account was deleted');
      signOut.mutate();
    },
  });
}
