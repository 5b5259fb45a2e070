import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { IconButton, IconCircle, MenuSheet } from '@/components';
import { formatShortDate, toCalendarDate } from '@/lib/dates';
import { useToday } from '@/lib/use-today';
import { useServices } from '@/services/services';
import { colors } from '@/theme/tokens';

import { useResendInvite, useRevokeInvite, type Invite } from '../queries';
import { PERSON_AVATAR_SIZE, PersonRow } from './person-row';

function InviteMenu({ invite }: { invite: Invite }) {
  const { shareText } = useServices();
  const isOffline = useIsOffline();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {resendInvite.isPending || revokeInvite.isPending ? (
        <ActivityIndicator color={colors['text-muted']} className="size-11" />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${invite.email}`}
          onPress={() => setIsOpen(true)}
        />
      )}
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Invitation"
        subtitle={invite.email}
        items={[
          {
            icon: 'share-outline',
            label: 'Share invitation',
            onPress: () => void shareText({ message: invite.shareText }),
          },
          {
            icon: 'mail-outline',
            label: 'Send e-mail again',
            disabled: isOffline,
            onPress: () => resendInvite.mutate(invite.id),
          },
          {
            icon: 'close-circle-outline',
            label: 'Revoke invitation',
            isDestructive: true,
            disabled: isOffline,
            onPress: () => revokeInvite.mutate(invite.id),
          },
        ]}
      />
    </>
  );
}

export function InviteRow({ invite }: { invite: Invite }) {
  const isOwner = useMe().data.role === 'owner';
  const inviteDate = formatShortDate(toCalendarDate(invite.createdAt), useToday());
  return (
    <PersonRow
      avatar={
        <IconCircle
          name="mail-outline"
          tone={invite.isEmailSent ? 'neutral' : 'warning'}
          size={PERSON_AVATAR_SIZE}
        />
      }
      title={invite.email}
      description={invite.isEmailSent ? `Invited ${inviteDate}` : 'The e-mail was not sent'}
      isWarning={!invite.isEmailSent}
    >
      {isOwner && <InviteMenu invite={invite} />}
    </PersonRow>
  );
}
