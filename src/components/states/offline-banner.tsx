import { View } from 'react-native';

import { TextButton } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';

interface OfflineBannerProps {
  message?: string;
  onRetry?: () => void;
}

export function OfflineBanner({ message = 'Editing is paused.', onRetry }: OfflineBannerProps) {
  return (
    <View
      role="alert"
      className="min-h-[58px] flex-row items-center gap-3 rounded-button bg-chip-active px-3.5 py-2"
    >
      <Icon name="cloud-offline-outline" color="surface" />
      <View className="flex-1">
        <Text weight="medium" color="surface">
          {"You're offline"}
        </Text>
        <Text preset="caption" color="skeleton">
          {message}
        </Text>
      </View>
      {onRetry && <TextButton label="Retry" color="surface" onPress={onRetry} />}
    </View>
  );
}
