import { useQueryClient } from '@tanstack/react-query';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { OfflineBanner, ScrollScreen, TabHeader } from '@/components';
import {
  NotificationNotice,
  ReminderSettingsRows,
} from '@/features/alerts/components/reminder-settings';
import { ReceivedInviteNotices } from '@/features/members/components/received-invite-notices';
import { DowngradeNotice } from '@/features/plans/components/downgrade-notice';
import { PlanCard } from '@/features/plans/components/plan-card';

import { AccountRows } from '../components/account-rows';
import { SettingsSection } from '../components/settings-section';
import { StudioRows } from '../components/studio-rows';

export function SettingsScreen() {
  const queryClient = useQueryClient();
  const me = useMe().data;
  const studio = useStudio().data;
  const isOffline = useIsOffline();

  return (
    <ScrollScreen
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      contentClassName="gap-3"
    >
      <TabHeader
        title="Settings"
        subtitle={`${studio.name} • ${me.role === 'owner' ? 'Owner' : 'Member'}`}
      />
      {isOffline && <OfflineBanner />}
      <PlanCard />
      <DowngradeNotice />
      <NotificationNotice />
      <ReceivedInviteNotices />
      <SettingsSection title="Reminders">
        <ReminderSettingsRows />
      </SettingsSection>
      <SettingsSection title="Studio">
        <StudioRows />
      </SettingsSection>
      <SettingsSection title="Account" subtitle={me.email}>
        <AccountRows />
      </SettingsSection>
    </ScrollScreen>
  );
}
