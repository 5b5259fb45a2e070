import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';

export function useClientAccess() {
  const { hasPaidFeatures, isReadOnly } = useStudio().data;
  const isOffline = useIsOffline();
  const isLocked = !hasPaidFeatures || isReadOnly;
  return { isLocked, isOffline, canEdit: !isLocked && !isOffline };
}
