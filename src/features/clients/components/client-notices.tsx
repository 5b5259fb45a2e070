import { useNavigation } from '@react-navigation/native';

import { useIsOffline } from '@/api/connectivity';
import { LockedNotice, OfflineBanner } from '@/components';

import { useClientAccess } from '../use-client-access';

/** Says why clients cannot be edited. It renders nothing when they can. */
export function ClientNotices({ onRetry }: { onRetry?: () => void }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isLocked } = useClientAccess();
  if (isOffline) return <OfflineBanner onRetry={onRetry} />;
  if (!isLocked) return null;
  return (
    <LockedNotice
      message="Clients are read-only on your studio's current plan."
      onSeePlans={() => navigation.navigate('Plans')}
    />
  );
}
