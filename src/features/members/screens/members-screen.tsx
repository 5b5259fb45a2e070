import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  LockedNotice,
  LockedState,
  Notice,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  SkeletonList,
} from '@/components';

import { InviteButton } from '../components/invite-button';
import { InviteRow } from '../components/invite-row';
import { MemberRow } from '../components/member-row';
import { useTeam, type Team } from '../queries';

const TEAM_BENEFITS = [
  'One list of tours and clients',
  'Alerts for everyone on the team',
  'You keep control of the plan',
];

function countSeats({ members, invites }: Team): number {
  return members.length + invites.length;
}

function TeamList({ team }: { team: Team }) {
  const navigation = useNavigation();
  const { memberLimit } = useStudio().data;
  const isOwner = useMe().data.role === 'owner';
  const isLocked = memberLimit === 1;
  const isAlone = countSeats(team) === 1;
  const openPlans = () => navigation.navigate('Plans', { suggestedPlan: 'studio' });

  if (isLocked && isAlone) {
    return (
      <LockedState
        icon="people-outline"
        title="Work as a team"
        message="The Studio plan lets your shooters and coordinators work in the same studio."
        benefits={TEAM_BENEFITS}
        onSeePlans={openPlans}
      />
    );
  }

  return (
    <>
      {isLocked && (
        <LockedNotice
          message="Without the Studio plan, members can only view, and nobody can join."
          onSeePlans={openPlans}
        />
      )}
      {!isOwner && (
        <Notice tone="neutral" message="Only the studio’s owner can invite and remove members." />
      )}
      {isOwner && !isLocked && countSeats(team) >= memberLimit && (
        <Notice
          tone="neutral"
          message="Your team is full. To invite someone, remove a member or revoke an invitation."
        />
      )}
      <View>
        {team.members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </View>
      {isAlone && (
        <EmptyState
          icon="people-outline"
          title="It’s just you so far"
          message="Invite a shooter or coordinator to share your tours, clients and alerts."
        />
      )}
      {team.invites.length > 0 && (
        <View>
          <SectionHeader
            title="Invited"
            subtitle="They join at their first sign-in"
            className="pt-2"
          />
          {team.invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </View>
      )}
    </>
  );
}

export function MembersScreen() {
  const { name, memberLimit } = useStudio().data;
  const isOwner = useMe().data.role === 'owner';
  const isOffline = useIsOffline();
  const { data: team, error, refetch } = useTeam();
  const seatCount = team && memberLimit > 1 ? countSeats(team) : null;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Members"
          subtitle={seatCount === null ? name : `${seatCount} of ${memberLimit} seats used`}
        />
      }
      footer={
        isOwner &&
        seatCount !== null && <InviteButton disabled={isOffline || seatCount >= memberLimit} />
      }
      onRefresh={refetch}
    >
      {isOffline && <OfflineBanner />}
      {team && <TeamList team={team} />}
      {!team &&
        (error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={3} leading="avatar" />
        ))}
    </ScrollScreen>
  );
}
