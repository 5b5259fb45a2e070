import { View } from 'react-native';

import { IconCircle, Pill, Text, Touchable } from '@/components';
import type { CalendarDate } from '@/lib/dates';

import { formatAlertTime } from '../alert-sections';
import type { Alert } from '../queries';

const ALERT_ICONS = {
  expiry: { name: 'alarm-outline', tone: 'warning' },
  offline: { name: 'cloud-offline-outline', tone: 'danger' },
} as const;

const RESOLUTION_PILLS = {
  renewed: { label: 'Renewed', tone: 'success' },
  back_online: { label: 'Back online', tone: 'success' },
  archived: { label: 'Archived', tone: 'neutral' },
} as const;

type AlertRowProps = { alert: Alert; today: CalendarDate; onPress: () => void };

export function AlertRow({ alert, today, onPress }: AlertRowProps) {
  const time = formatAlertTime(alert, today);
  const pill = alert.resolution && RESOLUTION_PILLS[alert.resolution];
  const labelParts = [!alert.isRead && 'Unread', alert.title, time, alert.body, pill?.label];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 border-b border-divider py-3"
    >
      <IconCircle {...ALERT_ICONS[alert.kind]} size={38} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text preset="rowTitle" weight={alert.isRead ? 'medium' : 'semibold'} className="flex-1">
            {alert.title}
          </Text>
          <Text preset="caption" color="text-muted">
            {time}
          </Text>
          {!alert.isRead && <View className="size-2 rounded-full bg-primary-fill" />}
        </View>
        <Text color="text-muted">{alert.body}</Text>
        {pill && (
          <View className="flex-row pt-1">
            <Pill {...pill} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
