import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { STUDIO_QUERY_KEY } from '@/api/account';
import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import type { Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';
import { showToast } from '@/components';

export type Member = Schemas['Member'];
export type Invite = Schemas['Invite'];
export type ReceivedInvite = Schemas['ReceivedInvite'];
export type Team = { members: Member[]; invites: Invite[] };

const TEAM_KEY = ['team'];
export const RECEIVED_INVITES_KEY = ['received-invites'];

// The server answers only after the mail server has.
const EMAIL_TIMEOUT_MS = 60_000;

export function useTeam() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: TEAM_KEY,
    queryFn: async (): Promise<Team> => {
      const [members, invites] = await Promise.all([api.get('/members'), api.get('/invites')]);
      return { members: members.items, invites: invites.items };
    },
  });
}

function useInvalidateTeam() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: TEAM_KEY }),
      queryClient.invalidateQueries({ queryKey: STUDIO_QUERY_KEY }),
    ]);
}

export function useCreateInvite() {
  const api = useApi();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: (body: { email: string }) =>
      api.post('/invites', { body, timeoutMs: EMAIL_TIMEOUT_MS }),
    onSettled: useInvalidateTeam(),
  });
}

export function useResendInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      api.post('/invites/{id}/resend', { path: { id }, timeoutMs: EMAIL_TIMEOUT_MS }),
    onSuccess: () => showToast('Invitation sent'),
    onSettled: useInvalidateTeam(),
  });
}

export function useRevokeInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.delete('/invites/{id}', { path: { id } }),
    onSuccess: () => showToast('Invitation revoked'),
    onSettled: useInvalidateTeam(),
  });
}

export function useRemoveMember() {
  const api = useApi();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: ({ id }: Member) => api.delete('/members/{id}', { path: { id } }),
    onSuccess: (_, member) => showToast(`${member.displayName} was removed`),
    onSettled: useInvalidateTeam(),
  });
}

export function useReceivedInvites() {
  const api = useApi();
  return useQuery({
    queryKey: RECEIVED_INVITES_KEY,
    queryFn: async () => (await api.get('/me/invites')).items,
  });
}

export function useDeclineInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/me/invites/{id}', { path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: RECEIVED_INVITES_KEY }),
  });
}
