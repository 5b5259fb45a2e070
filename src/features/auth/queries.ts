import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { ME_QUERY_KEY } from '@/api/account';
import type { ApiClient } from '@/api/client';
import { getFieldErrorMessage } from '@/api/errors';
import { useApi } from '@/api/use-api';
import { RECEIVED_INVITES_KEY } from '@/features/members/queries';

import type { StudioFormValues } from './studio-form';

/**
 * Returns a function that renews the token, whose claims name the studio, and reloads the user.
 * It also runs after a failure, since a request whose reply was lost may have succeeded.
 */
function useReloadAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return () =>
    Promise.allSettled([
      api.refreshSession(),
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
      queryClient.invalidateQueries({ queryKey: RECEIVED_INVITES_KEY }),
    ]);
}

/** Set-up has no time zone field, so a device zone that the server refuses becomes UTC. */
async function createStudio(api: ApiClient, values: StudioFormValues) {
  const postStudio = (timeZone: string) => api.post('/studios', { body: { ...values, timeZone } });
  try {
    return await postStudio(getCalendars()[0].timeZone ?? 'UTC');
  } catch (error) {
    if (getFieldErrorMessage(error, 'timeZone')) return postStudio('UTC');
    throw error;
  }
}

export function useCreateStudio() {
  const api = useApi();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: (values: StudioFormValues) => createStudio(api, values),
    onSettled: useReloadAccount(),
  });
}

export function useAcceptInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.post('/me/invites/{id}/accept', { path: { id } }),
    onSettled: useReloadAccount(),
  });
}
