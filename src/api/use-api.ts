import { useServices } from '@/services/services';

import type { ApiClient } from './client';

export function useApi(): ApiClient {
  return useServices().api;
}
