import { useStudio } from './account';
import { useIsOffline } from './connectivity';

/** False while offline, and for a member whose studio's plan no longer includes members. */
export function useCanEditStudio(): boolean {
  const isOffline = useIsOffline();
  const { isReadOnly } = useStudio().data;
  return !isOffline && !isReadOnly;
}
