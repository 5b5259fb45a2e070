import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../icon-button';
import { Text } from '../text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 pt-4">
      <View className="flex-1">
        <Text role="heading" preset="tabTitle" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="text-muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const LEADING_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps extends Partial<TabHeaderProps> {
  leading?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  leading = 'back',
  onLeadingPress,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="-ml-3 flex-row items-center gap-2 py-2">
      <IconButton
        {...LEADING_BUTTONS[leading]}
        variant="plain"
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <View className="-ml-1 flex-1">
        {title ? (
          <Text role="heading" preset="title" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text preset="secondary" color="text-muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, subtitle, action, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <View className="flex-1">
        <Text role="heading" preset="section">
          {title}
        </Text>
        {subtitle ? (
          <Text preset="secondary" color="text-muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
