import { View } from 'react-native';

import { Card, Illustration, Text } from '@/components';
import { radii } from '@/theme/tokens';

const ILLUSTRATION_NAMES = ['loft', 'villa', 'cafe'] as const;

export function GallerySample({ caption, studioName }: { caption: string; studioName: string }) {
  return (
    <Card isPadded={false}>
      <View className="rounded-t-card bg-primary px-4 py-5">
        <Text preset="caption" color="on-primary-muted">
          {caption}
        </Text>
        <Text preset="title" color="surface" numberOfLines={2}>
          {studioName}
        </Text>
      </View>
      <View className="flex-row gap-2 p-3.5">
        {ILLUSTRATION_NAMES.map((name) => (
          <Illustration
            key={name}
            name={name}
            style={{ flex: 1, aspectRatio: 4 / 3, borderRadius: radii.field }}
          />
        ))}
      </View>
    </Card>
  );
}
