import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, TextButton, type Action } from '../button';
import { FadeIn } from '../fade-in';
import { Icon, IconCircle, type IconName } from '../icon';
import { useIsNarrow } from '../layout/use-is-narrow';
import { Text } from '../text';

const ICON_SIZE = 72;

interface EmptyStateProps {
  title: string;
  message: string;
  art?: ReactNode;
  icon?: IconName;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = 'file-tray-outline',
  art = <IconCircle name={icon} tone="primary" size={ICON_SIZE} />,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const isNarrow = useIsNarrow();
  return (
    <FadeIn>
      <View className={clsx('items-center', isNarrow ? 'gap-4 py-5' : 'gap-5 py-10')}>
        {art}
        <View className="max-w-[320px] gap-1.5 px-2">
          <Text role="heading" preset="title" className="text-center">
            {title}
          </Text>
          <Text color="text-muted" className="text-center">
            {message}
          </Text>
        </View>
        {children}
        <View className="items-center gap-2">
          {action && <Button {...action} variant="dark" />}
          {secondaryAction && <TextButton {...secondaryAction} />}
        </View>
      </View>
    </FadeIn>
  );
}

export function NoResults({ query, onClear }: { query: string; onClear: () => void }) {
  return (
    <EmptyState
      icon="search-outline"
      title="No results"
      message={`Nothing matches “${query.trim()}”. Check the spelling or try fewer words.`}
      secondaryAction={{ label: 'Clear search', onPress: onClear }}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = "Couldn't load this", message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      art={<IconCircle name="alert-circle-outline" tone="danger" size={ICON_SIZE} />}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface LockedStateProps extends Pick<EmptyStateProps, 'title' | 'message' | 'art' | 'icon'> {
  benefits?: readonly string[];
  onSeePlans: () => void;
}

export function LockedState({
  icon = 'lock-closed-outline',
  benefits,
  onSeePlans,
  ...props
}: LockedStateProps) {
  return (
    <EmptyState {...props} icon={icon} action={{ label: 'See plans', onPress: onSeePlans }}>
      {benefits && (
        <View className="max-w-full gap-2 px-2">
          {benefits.map((benefit) => (
            <View key={benefit} className="flex-row gap-2">
              <Icon name="checkmark" size={18} color="primary-fill" />
              <Text className="shrink">{benefit}</Text>
            </View>
          ))}
        </View>
      )}
    </EmptyState>
  );
}
