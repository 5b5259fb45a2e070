import { useMemo } from 'react';

import { type RankedTour, rankTours } from './attention';
import type { Tour } from './types';
import { useAttentionContext } from './use-attention-context';

export function useRankedTours(tours: Tour[] | undefined): RankedTour[] {
  const context = useAttentionContext();
  return useMemo(() => rankTours(tours ?? [], context), [tours, context]);
}
