import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from './cache-persister';
import type { ApiClient } from './client';
import type { ResponseBody } from './types';
import { useApi } from './use-api';

export type Me = ResponseBody<'get', '/me'>;
export type Studio = ResponseBody<'get', '/studio'>;

export const ME_QUERY_KEY = ['me'];
export const STUDIO_QUERY_KEY = ['studio'];

export function getMeQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ME_QUERY_KEY,
    queryFn: () => api.get('/me'),
  });
}

export function getStudioQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: STUDIO_QUERY_KEY,
    queryFn: () => api.get('/studio'),
  });
}

// The navigator mounts only after both queries have data, so these hooks never suspend. They do
// not refetch on mount, because list rows use them.

export function useMe() {
  return useSuspenseQuery({ ...getMeQueryOptions(useApi()), refetchOnMount: false });
}

export function useStudio() {
  return useSuspenseQuery({ ...getStudioQueryOptions(useApi()), refetchOnMount: false });
}
