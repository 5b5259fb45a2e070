import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 99;

const VARIANT_CLASSES = { muted: 'bg-surface-muted', surface: 'bg-surface/95', plain: '' };

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must include `badgeCount` when that is shown. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  badgeCount?: number;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  badgeCount = 0,
  color = 'text',
  disabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('size-11 items-center justify-center rounded-full', VARIANT_CLASSES[variant])}
    >
      <Icon name={icon} size={22} color={disabled ? 'disabled' : color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger-bright px-1">
          <Text preset="caption" weight="semibold" color="surface" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
