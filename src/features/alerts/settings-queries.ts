import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useStudio } from '@/api/account';
import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import { useApi } from '@/api/use-api';

const EMAIL_ALERTS_KEY = ['email-alerts'];
const CALENDAR_FEED_KEY = ['calendar-feed'];

export function useEmailAlerts() {
  const api = useApi();
  const { data: studio } = useStudio();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: EMAIL_ALERTS_KEY,
    queryFn: () => api.get('/me/email-alerts'),
    enabled: studio.hasPaidFeatures,
  });
}

export function useSetEmailAlerts() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) => api.put('/me/email-alerts', { body: { isEnabled } }),
    onSuccess: (emailAlerts) => queryClient.setQueryData(EMAIL_ALERTS_KEY, emailAlerts),
  });
}

/** Not persisted, because the feed's address is a secret. */
export function useCalendarFeed() {
  const api = useApi();
  const { data: studio } = useStudio();
  return useQuery({
    queryKey: CALENDAR_FEED_KEY,
    queryFn: () => api.get('/me/calendar-feed'),
    enabled: studio.hasPaidFeatures,
  });
}

export function useCreateCalendarFeed() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: () => api.post('/me/calendar-feed'),
    onSuccess: (feed) => queryClient.setQueryData(CALENDAR_FEED_KEY, feed),
  });
}

export function useRevokeCalendarFeed() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: () => api.delete('/me/calendar-feed'),
    onSuccess: () => queryClient.setQueryData(CALENDAR_FEED_KEY, { url: null }),
  });
}
