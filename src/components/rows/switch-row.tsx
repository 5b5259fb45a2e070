import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, shadows } from '@/theme/tokens';

import { Touchable } from '../touchable';
import { RowLabel } from './row-label';

const THUMB_TRAVEL = 20;
const THUMB_STYLE = {
  ...shadows.card,
  width: 26,
  height: 26,
  borderRadius: 13,
  backgroundColor: colors.surface,
};

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that the label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled = false,
}: SwitchRowProps) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <RowLabel label={label} description={description} />
      <View
        className={clsx(
          'w-[50px] rounded-full p-0.5',
          value ? 'bg-primary-fill' : 'bg-field-border',
          disabled && 'opacity-50',
        )}
      >
        <Animated.View style={[THUMB_STYLE, thumbPosition]} />
      </View>
    </Touchable>
  );
}
