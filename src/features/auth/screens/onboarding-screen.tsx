import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { Notice } from '@/components';
import { useReceivedInvites } from '@/features/members/queries';

import { JoinStudioScreen } from './join-studio-screen';
import { LoadErrorScreen } from './load-error-screen';
import { LoadingScreen } from './loading-screen';
import { StudioSetupScreen } from './studio-setup-screen';

/** Offers a user without a studio their invites, or else studio set-up. */
export function OnboardingScreen() {
  const { data: invites, error, refetch } = useReceivedInvites();
  const [isCreatingStudio, setIsCreatingStudio] = useState(false);
  const openInvites = invites?.filter((invite) => invite.refusalReason === null) ?? [];
  const canReturnToInvites = isCreatingStudio && openInvites.length > 0;

  useEffect(() => {
    if (!canReturnToInvites) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsCreatingStudio(false);
      return true;
    });
    return () => subscription.remove();
  }, [canReturnToInvites]);

  // Set-up waits for the invites, because someone who has created a studio cannot join another.
  if (!invites) {
    return error ? (
      <LoadErrorScreen error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingScreen />
    );
  }

  if (openInvites.length > 0 && !isCreatingStudio) {
    return (
      <JoinStudioScreen invites={openInvites} onCreateStudio={() => setIsCreatingStudio(true)} />
    );
  }

  const viewAction = { label: 'View', onPress: () => setIsCreatingStudio(false) };
  return (
    <StudioSetupScreen
      notices={invites.map(({ id, studioName, refusalReason }) => (
        <Notice
          key={id}
          tone={refusalReason ? 'warning' : 'primary'}
          title={`You’re invited to ${studioName}`}
          message={refusalReason ?? 'With a studio of your own, you can’t join it.'}
          action={refusalReason ? undefined : viewAction}
        />
      ))}
    />
  );
}
