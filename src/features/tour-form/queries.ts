import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';

// The server's own deadline for the page and its image comes on top of the usual request time.
const LINK_PREVIEW_TIMEOUT_MS = 45_000;

export function useTourDefaults() {
  const api = useApi();
  return useQuery({
    queryKey: ['tour-defaults'],
    queryFn: () => api.get('/tour-defaults'),
    staleTime: 0,
  });
}

export function useCurrencies() {
  const api = useApi();
  return useQuery({
    queryKey: ['currencies'],
    queryFn: async () => (await api.get('/currencies')).items,
    staleTime: Infinity,
  });
}

/** Not cached after use, because `existingTour` changes whenever a tour is added or deleted. */
export function useParsedLink(text: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['links', 'parse', text],
    queryFn:
      text === null
        ? skipToken
        : ({ signal }) => api.post('/links/parse', { body: { text }, signal }),
    gcTime: 0,
  });
}

export function useLinkPreview(url: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['links', 'preview', url],
    queryFn:
      url === null
        ? skipToken
        : ({ signal }) =>
            api.post('/links/preview', {
              body: { text: url },
              signal,
              timeoutMs: LINK_PREVIEW_TIMEOUT_MS,
            }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
