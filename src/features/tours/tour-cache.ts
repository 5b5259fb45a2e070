import type { QueryClient } from '@tanstack/react-query';

import { STUDIO_QUERY_KEY } from '@/api/account';

import type { Tour } from './types';

export const TOURS_KEY = ['tours'];
export const RENEWALS_KEY = ['renewals'];

/** Refetches the tours, and the renewals and studio tour count that depend on them. */
export function invalidateTours(queryClient: QueryClient): void {
  for (const queryKey of [TOURS_KEY, RENEWALS_KEY, STUDIO_QUERY_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/**
 * Shows a saved change at once. The refetch replaces any request that started before the save, and
 * brings changes to other tours, such as `isReadOnly`.
 */
export function updateCachedTours(
  queryClient: QueryClient,
  update: (tours: Tour[]) => Tour[],
): void {
  queryClient.setQueryData<Tour[]>(TOURS_KEY, (tours) => tours && update(tours));
  invalidateTours(queryClient);
}

/** Replaces the cached tours that have the ids of `savedTours`, and appends the others. */
export function storeTours(queryClient: QueryClient, savedTours: Tour[]): void {
  updateCachedTours(queryClient, (tours) => [
    ...new Map([...tours, ...savedTours].map((tour) => [tour.id, tour])).values(),
  ]);
}

export function removeTours(queryClient: QueryClient, tourIds: string[]): void {
  const removedIds = new Set(tourIds);
  updateCachedTours(queryClient, (tours) => tours.filter((tour) => !removedIds.has(tour.id)));
}
