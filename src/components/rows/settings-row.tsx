import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon, IconCircle, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { RowLabel } from './row-label';

export interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isLocked?: boolean;
  isLoading?: boolean;
  hasChevron?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
  isDestructive = false,
  isLocked = false,
  isLoading = false,
  hasChevron = true,
  disabled = false,
}: SettingsRowProps) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      aria-busy={isLoading}
      accessibilityHint={isLocked ? 'Needs a paid plan' : description}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 border-b border-divider py-2',
        disabled && 'opacity-50',
      )}
    >
      <IconCircle name={icon} tone={isDestructive ? 'danger' : 'neutral'} size={38} />
      <RowLabel label={label} description={description} color={isDestructive ? 'danger' : 'text'} />
      {value ? (
        <Text preset="secondary" color="text-muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {isLocked && <Icon name="lock-closed-outline" size={16} color="text-muted" />}
      {isLoading && <ActivityIndicator color={colors['text-muted']} />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={18} color="text-muted" />}
    </Touchable>
  );
}
