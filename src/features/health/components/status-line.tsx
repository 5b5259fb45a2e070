import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import type { ColorName } from '@/theme/tokens';

import type { HealthStatus } from '../health-status';

const STATUS_STYLES: Record<HealthStatus, { label: string; icon: IconName; color: ColorName }> = {
  online: { label: 'Online', icon: 'checkmark-circle', color: 'success' },
  offline: { label: 'Offline', icon: 'close-circle', color: 'danger' },
  failing: { label: 'Last check failed', icon: 'alert-circle', color: 'warning' },
  soft_404: { label: 'Check link', icon: 'alert-circle', color: 'warning' },
  inconclusive: { label: 'Couldn’t check', icon: 'help-circle', color: 'neutral' },
  pending: { label: 'Waiting for the first check', icon: 'time-outline', color: 'neutral' },
};

export function StatusLine({ status, summary }: { status: HealthStatus; summary?: string }) {
  const { label, icon, color } = STATUS_STYLES[status];
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={color} />
        <Text preset="secondary" weight="medium" color={color}>
          {label}
        </Text>
      </View>
      {summary ? (
        <Text preset="secondary" color="text-muted">
          {summary}
        </Text>
      ) : null}
    </View>
  );
}
