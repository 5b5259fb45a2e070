import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Avatar, Button, Icon, OptionRow, playHaptic, Text, TextButton } from '@/components';
import type { ReceivedInvite } from '@/features/members/queries';

import { GallerySample } from '../components/gallery-sample';
import { OnboardingLayout } from '../components/onboarding-layout';
import { useAcceptInvite } from '../queries';

const MEMBER_BENEFITS = [
  'Add and edit the studio’s tours and clients',
  'Get its renewal reminders and offline alerts',
  'The studio’s plan covers you',
];

interface JoinStudioScreenProps {
  invites: ReceivedInvite[];
  onCreateStudio: () => void;
}

export function JoinStudioScreen({ invites, onCreateStudio }: JoinStudioScreenProps) {
  const isOffline = useIsOffline();
  const acceptInvite = useAcceptInvite();
  const [selectedId, setSelectedId] = useState<string>();
  const invite = invites.find(({ id }) => id === selectedId) ?? invites[0];
  if (!invite) return null;

  return (
    <OnboardingLayout
      title="You’re invited"
      subtitle={`${invite.ownerName} added you to the team.`}
      footer={
        <View className="flex-1 gap-1">
          <Button
            label={`Join ${invite.studioName}`}
            disabled={isOffline}
            isLoading={acceptInvite.isPending}
            onPress={() => acceptInvite.mutate(invite.id, { onSuccess: playHaptic })}
          />
          <TextButton label="Create my own studio instead" onPress={onCreateStudio} />
        </View>
      }
    >
      {invites.length === 1 ? (
        <GallerySample caption="Studio" studioName={invite.studioName} />
      ) : (
        <View role="radiogroup">
          {invites.map(({ id, studioName, ownerName }) => (
            <OptionRow
              key={id}
              role="radio"
              label={studioName}
              description={ownerName}
              leading={<Avatar name={studioName} />}
              isChecked={id === invite.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      )}
      <View className="gap-2.5">
        {MEMBER_BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon name="checkmark" size={18} color="primary-fill" />
            <Text className="shrink">{benefit}</Text>
          </View>
        ))}
      </View>
    </OnboardingLayout>
  );
}
