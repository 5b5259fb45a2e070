import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components';

import { useAlerts } from '../queries';

export function AlertsButton() {
  const navigation = useNavigation();
  const unreadCount = useAlerts().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
