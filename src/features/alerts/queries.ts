import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import type { Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';

export type Alert = Schemas['Alert'];
type AlertPages = InfiniteData<Schemas['AlertPage']>;

const ALERTS_KEY = ['alerts'];
/** Keeps the unread badge current on a device that receives no pushes. */
const REFETCH_INTERVAL_MS = 60_000;

function flattenPages({ pages }: AlertPages) {
  return { items: pages.flatMap((page) => page.items), unreadCount: pages[0]?.unreadCount ?? 0 };
}

export function invalidateAlerts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
}

export function useAlerts() {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ALERTS_KEY,
    queryFn: ({ pageParam }) => api.get('/alerts', { query: { cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchOnMount: 'always',
  });
}

/** Every refetch requests each loaded page, and the badge needs only the first. */
export function useDiscardOlderPagesOnUnmount(): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      queryClient.setQueryData<AlertPages>(
        ALERTS_KEY,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: [''] },
      );
    },
    [queryClient],
  );
}

/** Marks the alert and every older one, so an alert that the user has not seen stays unread. */
export function useMarkAlertsReadThrough() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post('/alerts/{id}/read-through', { path: { id } }),
    onSuccess: () => invalidateAlerts(queryClient),
  });
}

/** A failure is not reported: the user asked to see the tour, and the alerts just stay unread. */
export function useMarkTourAlertsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: (tourId: string) => api.post('/tours/{id}/alerts/read', { path: { id: tourId } }),
    onSuccess: () => invalidateAlerts(queryClient),
  });
}
