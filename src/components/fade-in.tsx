import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const { durationMs, riseDistance } = motion;

interface FadeInProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and rises on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeIn({ delayMs = 0, style, children }: FadeInProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
