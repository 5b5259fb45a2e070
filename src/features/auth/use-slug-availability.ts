import { useQuery } from '@tanstack/react-query';

import { isApiError } from '@/api/errors';
import { useApi } from '@/api/use-api';
import { useDebouncedValue } from '@/lib/use-debounced-value';

import { slugSchema } from './studio-form';

const DEBOUNCE_MS = 300;

export type SlugAvailability = 'unknown' | 'checking' | 'available' | 'taken';

/** A failed check is 'unknown' and blocks nothing: the server decides again on save. */
export function useSlugAvailability(slug: string, isEnabled: boolean): SlugAvailability {
  const api = useApi();
  const isSettled = useDebouncedValue(slug, DEBOUNCE_MS) === slug;
  const shouldCheck = isEnabled && slugSchema.safeParse(slug).success;

  const query = useQuery({
    queryKey: ['slugs', slug],
    queryFn: () => api.get('/slugs/{slug}', { path: { slug } }),
    enabled: shouldCheck && isSettled,
    gcTime: 0,
  });

  if (!shouldCheck) return 'unknown';
  if (query.isPending) return 'checking';
  if (query.isSuccess) return 'available';
  return isApiError(query.error, 409) ? 'taken' : 'unknown';
}
