import { useNavigation } from '@react-navigation/native';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { SettingsRow } from '@/components';
import { useSignOut } from '@/features/auth/use-sign-out';
import { useRestorePurchases } from '@/features/plans/queries';

export function AccountRows() {
  const navigation = useNavigation();
  const isOwner = useMe().data.role === 'owner';
  const isOffline = useIsOffline();
  const restore = useRestorePurchases();
  const signOut = useSignOut();
  return (
    <>
      {isOwner && (
        <SettingsRow
          icon="refresh-outline"
          label="Restore purchases"
          hasChevron={false}
          disabled={isOffline}
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
      )}
      <SettingsRow
        icon="shield-checkmark-outline"
        label="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        hasChevron={false}
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
      <SettingsRow
        icon="trash-outline"
        label="Delete account"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
