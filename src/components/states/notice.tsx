import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/theme/tokens';

import { TextButton, type Action } from '../button';
import { Icon, type IconName } from '../icon';
import { useIsNarrow } from '../layout/use-is-narrow';
import { Text } from '../text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  danger: 'alert-circle-outline',
  warning: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
  primary: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const { fill, text } = tones[tone];
  const isNarrow = useIsNarrow();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="gap-3 rounded-button px-3.5 py-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color={text} />
        <View className="flex-1">
          {title ? (
            <Text weight="semibold" color={text}>
              {title}
            </Text>
          ) : null}
          <Text preset="secondary" color={text}>
            {message}
          </Text>
          {action && isNarrow && (
            <TextButton {...action} color={text} className="-mb-3 -mt-2 self-start pr-4" />
          )}
        </View>
        {action && !isNarrow && (
          <TextButton {...action} color={text} className="-my-3 max-w-[40%]" />
        )}
      </View>
      {children}
    </View>
  );
}

export function LockedNotice({ message, onSeePlans }: { message: string; onSeePlans: () => void }) {
  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      message={message}
      action={{ label: 'See plans', onPress: onSeePlans }}
    />
  );
}
