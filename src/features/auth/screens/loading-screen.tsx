import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, View } from 'react-native';

import { FadeIn, Logo } from '@/components';
import { colors } from '@/theme/tokens';

const SPINNER_DELAY_MS = 600;

/** Continues the splash screen while the account loads. */
export function LoadingScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-primary">
      <StatusBar style="light" />
      <Logo size={112} />
      <FadeIn delayMs={SPINNER_DELAY_MS} style={{ position: 'absolute', bottom: '30%' }}>
        <ActivityIndicator aria-label="Opening your studio" color={colors.surface} />
      </FadeIn>
    </View>
  );
}
