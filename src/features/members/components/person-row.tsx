import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

export const PERSON_AVATAR_SIZE = 44;

interface PersonRowProps {
  avatar: ReactNode;
  title: string;
  description: string;
  isWarning?: boolean;
  children?: ReactNode;
}

export function PersonRow({ avatar, title, description, isWarning, children }: PersonRowProps) {
  return (
    <View className="flex-row items-center gap-3 border-b border-divider py-3">
      {avatar}
      <View accessible className="flex-1 gap-0.5">
        <Text preset="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text
          preset="secondary"
          color={isWarning ? 'warning' : 'text-muted'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
