import { useMemo } from 'react';

import { useStudio } from '@/api/account';
import { useToday } from '@/lib/use-today';

import type { AttentionContext } from './attention';

export function useAttentionContext(): AttentionContext {
  const today = useToday();
  const { hasPaidFeatures } = useStudio().data;
  return useMemo(() => ({ today, hasPaidFeatures }), [today, hasPaidFeatures]);
}
