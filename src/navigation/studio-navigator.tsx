import {
  createNavigationContainerRef,
  createStaticNavigation,
  DefaultTheme,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { colors } from '@/theme/tokens';

import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);
export const navigationRef = createNavigationContainerRef<ParamListBase>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function openPlans(reason: string): void {
  if (navigationRef.isReady()) navigationRef.navigate('Plans', { reason });
}

/** Mounted only for a member of a studio, so a link that launched the app waits for sign-in. */
export function StudioNavigator() {
  return (
    <Navigation
      ref={navigationRef}
      theme={THEME}
      linking={{
        enabled: 'auto',
        prefixes: [createURL('/')],
        config: { initialRouteName: 'Tabs' },
      }}
    />
  );
}
