import '../global.css';

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountQueryProvider } from '@/api/account-query-provider';
import { useDeviceStateListeners } from '@/api/connectivity';
import { useSessionUserId } from '@/api/use-session';
import { Toasts } from '@/components';
import { AccountGate } from '@/features/auth/account-gate';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { openPlans, StudioNavigator } from '@/navigation/studio-navigator';
import { ServicesContext, type Services } from '@/services/services';
import { useAppFonts } from '@/theme/use-app-fonts';

import { ErrorBoundary } from './error-boundary';

function AppContent() {
  const areFontsLoaded = useAppFonts();
  const userId = useSessionUserId();
  const isReady = areFontsLoaded && userId !== undefined;
  useDeviceStateListeners();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AccountQueryProvider key={userId} userId={userId} onPlanLimit={openPlans}>
      {userId === null ? (
        <SignInScreen />
      ) : (
        <AccountGate>
          <StudioNavigator />
        </AccountGate>
      )}
    </AccountQueryProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
            <Toasts />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
