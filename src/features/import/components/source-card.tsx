import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card, Icon, IconCircle, Text, Touchable, type IconName } from '@/components';
import { colors } from '@/theme/tokens';

interface SourceCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
  isLoading?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function SourceCard(props: SourceCardProps) {
  const {
    icon,
    title,
    description,
    onPress,
    isLoading = false,
    disabled = false,
    children,
  } = props;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(disabled && !isLoading && 'opacity-50')}
    >
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-3">
          <IconCircle name={icon} tone="primary" size={44} />
          <View className="flex-1 gap-0.5">
            <Text preset="value" weight="semibold">
              {title}
            </Text>
            <Text preset="secondary" color="text-muted">
              {description}
            </Text>
          </View>
          {isLoading ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="chevron-forward" size={18} color="text-muted" />
          )}
        </View>
        {children}
      </Card>
    </Touchable>
  );
}
