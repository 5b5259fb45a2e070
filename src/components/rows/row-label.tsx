import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Text } from '../text';

interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorName;
}

export function RowLabel({ label, description, color }: RowLabelProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text preset="rowTitle" color={color} numberOfLines={2}>
        {label}
      </Text>
      {description ? (
        <Text preset="secondary" color="text-muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
