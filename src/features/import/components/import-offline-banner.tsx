import { useIsOffline } from '@/api/connectivity';
import { OfflineBanner } from '@/components';

export function ImportOfflineBanner() {
  return useIsOffline() ? <OfflineBanner message="Importing needs a connection." /> : null;
}
