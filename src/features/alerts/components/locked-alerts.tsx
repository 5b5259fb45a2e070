import { useNavigation } from '@react-navigation/native';

import { LockedState, ScreenHeader, ScrollScreen } from '@/components';

const FEATURES = {
  alerts: {
    icon: 'notifications-outline',
    title: 'Know before your client does',
    message: 'Alerts come with Pro and Studio.',
    benefits: [
      'A reminder before each term ends',
      'The name of the client to invoice',
      'An alert when a tour goes offline',
    ],
  },
  leadTimes: {
    icon: 'alarm-outline',
    title: 'Get reminded in time to invoice',
    message: 'Renewal reminders come with Pro and Studio.',
    benefits: ['Up to five reminders for each term', 'From a year ahead to the last day'],
  },
  email: {
    icon: 'mail-outline',
    title: 'Get alerts in your inbox',
    message: 'E-mail alerts come with Pro and Studio.',
    benefits: ['Renewals and offline tours', 'Arrives even when the app is closed'],
  },
  calendar: {
    icon: 'calendar-outline',
    title: 'See renewals in your calendar',
    message: 'The calendar feed comes with Pro and Studio.',
    benefits: ['Every term end date, kept up to date', 'Your lead times as alarms'],
  },
} as const;

type LockedAlertsProps = { feature: keyof typeof FEATURES };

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
