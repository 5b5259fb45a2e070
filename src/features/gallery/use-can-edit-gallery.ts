import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';

export function useCanEditGallery(): boolean {
  const isOffline = useIsOffline();
  return !useStudio().data.isReadOnly && !isOffline;
}
