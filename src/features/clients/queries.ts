import {
  type MutationMeta,
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import type { ApiClient } from '@/api/client';
import type { RequestBody, Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';
import { updateCachedTours } from '@/features/tours/tour-cache';

export type Client = Schemas['Client'];
type ClientInput = RequestBody<'post', '/clients'>;
type ClientChanges = RequestBody<'patch', '/clients/{id}'>;

export const CLIENTS_KEY = ['clients'];

export function getClientsQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: CLIENTS_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/clients', { isConditional: true, signal })).items,
  });
}

function updateCachedClients(queryClient: QueryClient, update: (clients: Client[]) => Client[]) {
  queryClient.setQueryData<Client[]>(CLIENTS_KEY, (clients) => clients && update(clients));
  void queryClient.invalidateQueries({ queryKey: CLIENTS_KEY });
}

function storeClient(queryClient: QueryClient, savedClient: Client) {
  updateCachedClients(queryClient, (clients) =>
    [...clients.filter((client) => client.id !== savedClient.id), savedClient].sort((a, b) =>
      a.name.localeCompare(b.name),
    ),
  );
}

function replaceClientOfCachedTours(queryClient: QueryClient, clientId: string, client?: Client) {
  updateCachedTours(queryClient, (tours) =>
    tours.map((tour) =>
      tour.clientId === clientId
        ? { ...tour, clientId: client?.id ?? null, clientName: client?.name ?? null }
        : tour,
    ),
  );
}

export function useClients() {
  return useQuery(getClientsQueryOptions(useApi()));
}

/** Reads from the cached list, so it works offline. `data` is null when the client is not in it. */
export function useClient(clientId: string | undefined) {
  return useQuery({
    ...getClientsQueryOptions(useApi()),
    select: (clients) => clients.find((client) => client.id === clientId) ?? null,
  });
}

export function useCreateClient(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (body: ClientInput) => api.post('/clients', { body }),
    onSuccess: (client) => storeClient(queryClient, client),
  });
}

export function useUpdateClient() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: ({ clientId, changes }: { clientId: string; changes: ClientChanges }) =>
      api.patch('/clients/{id}', { path: { id: clientId }, body: changes }),
    onSuccess: (client) => {
      storeClient(queryClient, client);
      replaceClientOfCachedTours(queryClient, client.id, client);
    },
  });
}

/** `reassignTo` is a client id or 'none'. Without it, a client that has tours gives a 409. */
export function useDeleteClient() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: ({ clientId, reassignTo }: { clientId: string; reassignTo?: string }) =>
      api.delete('/clients/{id}', { path: { id: clientId }, query: { reassignTo } }),
    onSuccess: (_result, { clientId, reassignTo }) => {
      const cachedClients = queryClient.getQueryData<Client[]>(CLIENTS_KEY);
      const newClient = cachedClients?.find((client) => client.id === reassignTo);
      replaceClientOfCachedTours(queryClient, clientId, newClient);
      updateCachedClients(queryClient, (clients) => clients.filter(({ id }) => id !== clientId));
    },
  });
}
