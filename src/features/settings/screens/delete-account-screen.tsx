import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  Button,
  ConfirmSheet,
  FactList,
  Notice,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
} from '@/components';

import { listDeletionFacts } from '../deletion-facts';
import { useDeleteAccount } from '../queries';

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const me = useMe().data;
  const studio = useStudio().data;
  const isOffline = useIsOffline();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwner = me.role === 'owner';

  function openConfirmation() {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Delete account" subtitle="This can’t be undone" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          className="flex-1"
          disabled={isOffline}
          onPress={openConfirmation}
        />
      }
      contentClassName="gap-5 pt-2"
    >
      {isOffline && <OfflineBanner message="Connect to delete your account." />}
      <Notice
        tone="primary"
        icon="download-outline"
        title="Take a copy first"
        message="Save your tours, clients and renewals as spreadsheets."
        action={{ label: 'Export', onPress: () => navigation.navigate('Export') }}
      />
      <View>
        <SectionHeader title={isOwner ? 'What goes' : 'What goes and what stays'} />
        <FactList facts={listDeletionFacts(me, studio)} tone="danger" />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={isOwner ? 'Delete your account and studio?' : 'Delete your account?'}
        message={
          isOwner
            ? `${studio.name} and all of its records are erased at once and can’t be brought back.`
            : `You leave ${studio.name} at once. Its tours, clients and renewals stay.`
        }
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deleteAccount.isPending || deleteAccount.isSuccess}
        error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        onConfirm={deleteAccount.mutate}
      />
    </ScrollScreen>
  );
}
