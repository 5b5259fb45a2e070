import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { OfflineBanner, ScrollScreen, Text } from '@/components';

import { SignOutButton } from './sign-out-button';

interface OnboardingLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({ title, subtitle, footer, children }: OnboardingLayoutProps) {
  const { data: me } = useMe();
  const isOffline = useIsOffline();

  return (
    <ScrollScreen footer={footer} contentClassName="gap-6 pt-10">
      <View className="gap-2">
        <Text role="heading" preset="tabTitle">
          {title}
        </Text>
        <Text preset="value" color="text-muted">
          {subtitle}
        </Text>
      </View>
      {isOffline && <OfflineBanner message="Connect to continue." />}
      {children}
      <View className="grow items-center justify-end">
        <Text preset="secondary" color="text-muted" className="text-center">
          Signed in as {me.email}
        </Text>
        <SignOutButton label="Use another account" />
      </View>
    </ScrollScreen>
  );
}
