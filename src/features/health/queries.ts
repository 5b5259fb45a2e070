import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/use-api';
import { storeTours, TOURS_KEY } from '@/features/tours/tour-cache';
import type { Tour } from '@/features/tours/types';

/** The server gives the page 15 seconds, and after a timeout 15 more to test its own network. */
const CHECK_TIMEOUT_MS = 45_000;
const FIRST_CHECK_POLL_INTERVAL_MS = 3000;

/** The tour's last 10 checks, newest first. They reload whenever the tour has a new check. */
export function useHealthChecks({ id, url, lastCheckedAt }: Tour) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['health-checks', id, url, lastCheckedAt],
    queryFn: async ({ signal }) =>
      (await api.get('/tours/{id}/health-checks', { path: { id }, signal })).items,
    placeholderData: lastCheckedAt === null ? undefined : keepPreviousData,
    refetchInterval: lastCheckedAt === null && FIRST_CHECK_POLL_INTERVAL_MS,
  });

  const latestCheckedAt = query.data?.[0]?.checkedAt ?? '';
  const isTourOutdated = latestCheckedAt > (lastCheckedAt ?? '');
  useEffect(() => {
    if (isTourOutdated) void queryClient.invalidateQueries({ queryKey: TOURS_KEY });
  }, [isTourOutdated, queryClient]);

  return query;
}

export function useCheckTour(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.post('/tours/{id}/health-checks', { path: { id }, timeoutMs: CHECK_TIMEOUT_MS }),
    onSuccess: ({ tour }) => storeTours(queryClient, [tour]),
  });
}

export function useAcceptPage(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/tours/{id}/accept-page', { path: { id } }),
    onSuccess: (tour) => storeTours(queryClient, [tour]),
  });
}
