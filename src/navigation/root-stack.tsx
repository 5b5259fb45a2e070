import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { usePushNotifications } from '@/features/alerts/use-push-notifications';
import { AlertsScreen } from '@/features/alerts/screens/alerts-screen';
import { CalendarFeedScreen } from '@/features/alerts/screens/calendar-feed-screen';
import { EmailAlertsScreen } from '@/features/alerts/screens/email-alerts-screen';
import { LeadTimesScreen } from '@/features/alerts/screens/lead-times-screen';
import { ClientDetailScreen } from '@/features/clients/screens/client-detail-screen';
import { ClientFormScreen } from '@/features/clients/screens/client-form-screen';
import { ClientsScreen } from '@/features/clients/screens/clients-screen';
import { ExportScreen } from '@/features/export/screens/export-screen';
import { ExtensionScreen } from '@/features/extension/screens/extension-screen';
import { GalleryScreen } from '@/features/gallery/screens/gallery-screen';
import { GalleryToursScreen } from '@/features/gallery/screens/gallery-tours-screen';
import { ImportScreen } from '@/features/import/screens/import-screen';
import { ForecastScreen } from '@/features/invoicing/screens/forecast-screen';
import { MembersScreen } from '@/features/members/screens/members-screen';
import { useEntitlementSync } from '@/features/plans/queries';
import { PlansScreen } from '@/features/plans/screens/plans-screen';
import { DeleteAccountScreen } from '@/features/settings/screens/delete-account-screen';
import { PrivacyScreen } from '@/features/settings/screens/privacy-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { StudioSettingsScreen } from '@/features/settings/screens/studio-settings-screen';
import { TourDetailScreen } from '@/features/tour-detail/screens/tour-detail-screen';
import { TourFormScreen } from '@/features/tour-form/screens/tour-form-screen';
import { AttentionScreen } from '@/features/tours/screens/attention-screen';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Attention: AttentionScreen,
    Clients: ClientsScreen,
    Gallery: GalleryScreen,
    Settings: SettingsScreen,
  },
});

function BackgroundSync({ children }: { children: ReactNode }) {
  usePushNotifications();
  useEntitlementSync();
  return children;
}

/** A screen without `linking` is linked by its name in kebab case, as in panokeep://lead-times. */
export const RootStack = createStackNavigator({
  initialRouteName: 'Tabs',
  layout: ({ children }) => <BackgroundSync>{children}</BackgroundSync>,
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs,
    TourDetail: { screen: TourDetailScreen, linking: 'tours/:tourId' },
    TourForm: TourFormScreen,
    Forecast: ForecastScreen,
    ClientDetail: { screen: ClientDetailScreen, linking: 'clients/:clientId' },
    ClientForm: ClientFormScreen,
    GalleryTours: GalleryToursScreen,
    Alerts: AlertsScreen,
    LeadTimes: LeadTimesScreen,
    EmailAlerts: EmailAlertsScreen,
    CalendarFeed: CalendarFeedScreen,
    // `reason` is shown as the app's own text, so a link must not be able to set it.
    Plans: { screen: PlansScreen, linking: { path: 'plans', parse: { reason: () => undefined } } },
    Import: ImportScreen,
    Export: ExportScreen,
    Extension: ExtensionScreen,
    StudioSettings: StudioSettingsScreen,
    Members: MembersScreen,
    Privacy: PrivacyScreen,
    DeleteAccount: DeleteAccountScreen,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the declarations
    interface RootParamList extends RootStackParamList {}
  }
}
