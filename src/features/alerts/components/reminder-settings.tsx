import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { showError } from '@/api/show-error';
import type { Schemas } from '@/api/types';
import { Notice, SettingsRow } from '@/components';
import { useServices } from '@/services/services';

import { summarizeLeadDays } from '../lead-days';
import { usePushPermission } from '../push-registration';
import { useCalendarFeed, useEmailAlerts } from '../settings-queries';

export function NotificationNotice() {
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  if (permission.data !== 'denied') return null;

  const openSettings = () => pushGateway.openSettings().then(() => permission.refetch(), showError);
  return (
    <Notice
      icon="notifications-off-outline"
      message="Notifications are off. Badges in the app still work."
      action={{ label: 'Turn on', onPress: openSettings }}
    />
  );
}

function describeEmailAlerts({ isAvailable, isEnabled }: Schemas['EmailAlerts']): string {
  if (!isAvailable) return 'Unavailable';
  return isEnabled ? 'On' : 'Off';
}

export function ReminderSettingsRows() {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  const { data: emailAlerts } = useEmailAlerts();
  const { data: calendarFeed } = useCalendarFeed();
  const isLocked = !studio.hasPaidFeatures;

  const rows = [
    {
      screen: 'LeadTimes',
      icon: 'alarm-outline',
      label: 'Lead times',
      value: summarizeLeadDays(studio.reminderLeadDays),
    },
    {
      screen: 'EmailAlerts',
      icon: 'mail-outline',
      label: 'E-mail alerts',
      value: emailAlerts && describeEmailAlerts(emailAlerts),
    },
    {
      screen: 'CalendarFeed',
      icon: 'calendar-outline',
      label: 'Calendar feed',
      value: calendarFeed?.url ? 'On' : undefined,
    },
  ] as const;

  return (
    <View>
      {rows.map(({ screen, value, ...row }) => (
        <SettingsRow
          key={screen}
          {...row}
          value={isLocked ? undefined : value}
          isLocked={isLocked}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </View>
  );
}
