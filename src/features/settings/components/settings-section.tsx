import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components';

interface SettingsSectionProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function SettingsSection({ children, ...headerProps }: SettingsSectionProps) {
  return (
    <View className="pt-2">
      <SectionHeader {...headerProps} className="pb-1" />
      {children}
    </View>
  );
}
