import { useEffect } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/theme/tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = 8 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, pulse]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  leading?: 'thumbnail' | 'avatar' | 'none';
}

export function SkeletonList({ rowCount = 6, leading = 'thumbnail' }: SkeletonListProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3 border-b border-divider py-3">
          {leading === 'thumbnail' && <Skeleton width={64} height={64} radius={radii.button} />}
          {leading === 'avatar' && <Skeleton width={48} height={48} radius={24} />}
          <View className="flex-1 gap-2.5">
            <Skeleton width="55%" height={12} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}
