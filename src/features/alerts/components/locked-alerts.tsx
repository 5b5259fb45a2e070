import { useNavigation } from '@react-navigation/native';

import { LockedState, ScreenHeader, ScrollScreen } from '@/components';
import {
  ALERTS_REASON,
  CALENDAR_FEED_REASON,
  EMAIL_ALERTS_REASON,
  REMINDERS_REASON,
} from '@/features/plans/plan-reasons';

const FEATURES = {
  alerts: {
    icon: 'notifications-outline',
    title: 'Know before your client does',
    message: ALERTS_REASON,
    benefits: [
      'A reminder before each term ends',
      'The name of the client to invoice',
      'An alert when a tour goes offline',
    ],
  },
  leadTimes: {
    icon: 'alarm-outline',
    title: 'Get reminded in time to invoice',
    message: REMINDERS_REASON,
    benefits: ['Up to five reminders for each term', 'From a year ahead to the last day'],
  },
  email: {
    icon: 'mail-outline',
    title: 'Get alerts in your inbox',
    message: EMAIL_ALERTS_REASON,
    benefits: ['Renewals and offline tours', 'Arrives even when the app is closed'],
  },
  calendar: {
    icon: 'calendar-outline',
    title: 'See renewals in your calendar',
    message: CALENDAR_FEED_REASON,
    benefits: ['Every term end date, kept up to date', 'Your lead times as alarms'],
  },
} as const;

export type LockedAlertsProps = { feature: keyof typeof FEATURES };

export function LockedAlerts({ feature }: LockedAlertsProps) {
  const navigation = useNavigation();
  const content = FEATURES[feature];
  return (
    <LockedState
      {...content}
      onSeePlans={() => navigation.navigate('Plans', { reason: content.message })}
    />
  );
}

export function LockedAlertsScreen({ title, feature }: LockedAlertsProps & { title: string }) {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <LockedAlerts feature={feature} />
    </ScrollScreen>
  );
}
