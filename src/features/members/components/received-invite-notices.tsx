import { useIsOffline } from '@/api/connectivity';
import { Notice, TextButton } from '@/components';

import { useDeclineInvite, useReceivedInvites, type ReceivedInvite } from '../queries';

function ReceivedInviteNotice({ invite }: { invite: ReceivedInvite }) {
  const isOffline = useIsOffline();
  const declineInvite = useDeclineInvite();
  return (
    <Notice
      tone="info"
      icon="mail-outline"
      title={`${invite.ownerName} invited you to ${invite.studioName}`}
      message={invite.refusalReason ?? ''}
    >
      <TextButton
        label="Decline invitation"
        color="info"
        className="-my-3 ml-8 self-start"
        disabled={isOffline}
        isLoading={declineInvite.isPending}
        onPress={() => declineInvite.mutate(invite.id)}
      />
    </Notice>
  );
}

/** Tells someone who already has a studio why they cannot join those that invited them. */
export function ReceivedInviteNotices() {
  const { data: invites = [] } = useReceivedInvites();
  return invites.map((invite) => <ReceivedInviteNotice key={invite.id} invite={invite} />);
}
