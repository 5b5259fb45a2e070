import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'primary-fill', text: 'surface' },
  secondary: { fill: 'surface-muted', text: 'text' },
  dark: { fill: 'fab-background', text: 'surface' },
  light: { fill: 'surface', text: 'text' },
  danger: { fill: 'danger', text: 'surface' },
  dangerTint: { fill: 'danger-tint', text: 'danger' },
} as const;

const DISABLED_VARIANT = { fill: 'skeleton', text: 'text-muted' } as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

interface BaseButtonProps extends Action {
  isLoading?: boolean;
  className?: string;
  'aria-label'?: string;
}

interface ButtonProps extends BaseButtonProps {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  className,
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const isDimmed = disabled && !isLoading;
  const { fill, text } = isDimmed ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={{ backgroundColor: colors[fill] }}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2',
        size === 'regular' ? 'min-h-[52px]' : 'min-h-11',
        variant === 'dark' ? 'rounded-full px-9' : 'rounded-button px-3',
        isDimmed && 'opacity-60',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={text} />}
      <Text
        preset={size === 'regular' ? 'value' : 'body'}
        weight="medium"
        color={text}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends BaseButtonProps {
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isLoading = false,
  disabled = false,
  className,
  'aria-label': accessibleName = label,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5',
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
