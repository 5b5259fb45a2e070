import { useState } from 'react';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { Avatar, ConfirmSheet, Pill, TextButton } from '@/components';

import { useRemoveMember, type Member } from '../queries';
import { PERSON_AVATAR_SIZE, PersonRow } from './person-row';

function RemoveMemberButton({ member }: { member: Member }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOffline = useIsOffline();
  const removeMember = useRemoveMember();

  function openConfirmation() {
    removeMember.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <TextButton
        label="Remove"
        aria-label={`Remove ${member.displayName}`}
        color="danger"
        disabled={isOffline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${member.displayName}?`}
        message="They are signed out at once, and their alerts, calendar feed and browser extension stop. The tours, clients and renewals that they added stay."
        confirmLabel="Remove member"
        isDestructive
        isLoading={removeMember.isPending}
        error={removeMember.error && getErrorMessage(removeMember.error)}
        onConfirm={() => removeMember.mutate(member)}
      />
    </>
  );
}

export function MemberRow({ member }: { member: Member }) {
  const me = useMe().data;
  return (
    <PersonRow
      avatar={<Avatar name={member.displayName} size={PERSON_AVATAR_SIZE} />}
      title={member.id === me.id ? `${member.displayName} (you)` : member.displayName}
      description={member.email}
    >
      {member.role === 'owner' && <Pill label="Owner" tone="primary" />}
      {member.role === 'member' && me.role === 'owner' && <RemoveMemberButton member={member} />}
    </PersonRow>
  );
}
