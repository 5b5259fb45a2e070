import { useStudio } from '@/api/account';
import { useCanEditStudio } from '@/api/use-can-edit-studio';

/** `isLocked` is the plan's doing. `canEdit` is also false while offline. */
export function useClientAccess() {
  const { hasPaidFeatures, isReadOnly } = useStudio().data;
  const canEditStudio = useCanEditStudio();
  return { isLocked: !hasPaidFeatures || isReadOnly, canEdit: hasPaidFeatures && canEditStudio };
}
