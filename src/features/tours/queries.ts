import {
  type MutationMeta,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import type { ApiClient } from '@/api/client';
import { useApi } from '@/api/use-api';

import { removeTours, storeTours, TOURS_KEY } from './tour-cache';
import type { BulkTourChanges, Tour, TourChanges, TourInput } from './types';

// Health results, thumbnails and teammates' edits arrive without an action on this device.
const REFETCH_INTERVAL_MS = 60_000;

async function fetchAllTours(api: ApiClient, signal: AbortSignal): Promise<Tour[]> {
  const tours: Tour[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/tours', { query: { cursor }, isConditional: true, signal });
    tours.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return tours;
}

function getToursQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: TOURS_KEY,
    queryFn: ({ signal }) => fetchAllTours(api, signal),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Every tour of the studio, archived tours included. */
export function useTours() {
  return useQuery(getToursQueryOptions(useApi()));
}

/** Reads from the cached list, so it works offline. `data` is null when the tour is not in it. */
export function useTour(tourId: string | undefined) {
  const select = useCallback(
    (tours: Tour[]) => tours.find((tour) => tour.id === tourId) ?? null,
    [tourId],
  );
  return useQuery({ ...getToursQueryOptions(useApi()), select });
}

export function useCreateTour(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (body: TourInput) => api.post('/tours', { body }),
    onSuccess: (tour) => storeTours(queryClient, [tour]),
  });
}

export function useUpdateTour(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: ({ tourId, changes }: { tourId: string; changes: TourChanges }) =>
      api.patch('/tours/{id}', { path: { id: tourId }, body: changes }),
    onSuccess: (tour) => storeTours(queryClient, [tour]),
  });
}

export function useDeleteTour(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (tourId: string) => api.delete('/tours/{id}', { path: { id: tourId } }),
    onSuccess: (_result, tourId) => removeTours(queryClient, [tourId]),
  });
}

export function useBulkUpdateTours(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (body: { tourIds: string[]; changes: BulkTourChanges }) =>
      api.post('/tours/bulk-update', { body }),
    onSuccess: ({ items }) => storeTours(queryClient, items),
  });
}

export function useBulkDeleteTours(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (tourIds: string[]) => api.post('/tours/bulk-delete', { body: { tourIds } }),
    onSuccess: (_result, tourIds) => removeTours(queryClient, tourIds),
  });
}
