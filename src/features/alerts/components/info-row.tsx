import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components';

type InfoRowProps = {
  icon: ComponentProps<typeof IconCircle>;
  title: string;
  description: string;
};

export function InfoRow({ icon, title, description }: InfoRowProps) {
  return (
    <View className="flex-row gap-3 border-b border-divider py-3">
      <IconCircle {...icon} size={38} />
      <View className="flex-1">
        <Text preset="rowTitle">{title}</Text>
        <Text preset="secondary" color="text-muted">
          {description}
        </Text>
      </View>
    </View>
  );
}
