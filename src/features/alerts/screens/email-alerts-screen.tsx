import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  Card,
  EmptyState,
  ErrorState,
  FactList,
  OfflineBanner,
  SectionHeader,
  Skeleton,
  SkeletonList,
  SwitchRow,
  type Fact,
} from '@/components';

import { PaidAlertsScreen } from '../components/paid-alerts-screen';
import { useEmailAlerts, useSetEmailAlerts } from '../settings-queries';

const EMAIL_FACTS: Fact[] = [
  {
    icon: 'alarm-outline',
    tone: 'warning',
    title: 'Renewals',
    text: 'At each lead time, with the client to invoice.',
  },
  {
    icon: 'cloud-offline-outline',
    tone: 'danger',
    title: 'Offline tours',
    text: 'Once for each outage, with its cause.',
  },
  {
    icon: 'layers-outline',
    title: 'A quiet inbox',
    text: 'Alerts that arrive together share one e-mail.',
  },
];

export function EmailAlertsScreen() {
  return (
    <PaidAlertsScreen title="E-mail alerts" feature="email">
      <EmailAlertsContent />
    </PaidAlertsScreen>
  );
}

function EmailAlertsContent() {
  const navigation = useNavigation();
  const query = useEmailAlerts();

  if (query.isPending) {
    return (
      <>
        <Skeleton height={76} radius={16} />
        <SkeletonList rowCount={3} leading="avatar" />
      </>
    );
  }
  if (!query.data) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  if (!query.data.isAvailable) {
    return (
      <EmptyState
        icon="mail-outline"
        title="E-mail alerts are unavailable"
        message="This server is not set up to send mail. Notifications and the calendar feed still work."
        action={{
          label: 'Use the calendar feed',
          onPress: () => navigation.navigate('CalendarFeed'),
        }}
      />
    );
  }
  return <EmailAlertsSettings isEnabled={query.data.isEnabled} />;
}

function EmailAlertsSettings({ isEnabled }: { isEnabled: boolean }) {
  const { data: me } = useMe();
  const isOffline = useIsOffline();
  const setEmailAlerts = useSetEmailAlerts();

  return (
    <>
      {isOffline && <OfflineBanner />}
      <Card>
        <SwitchRow
          label="Send me e-mail alerts"
          description={me.email}
          value={setEmailAlerts.isPending ? setEmailAlerts.variables : isEnabled}
          disabled={isOffline || setEmailAlerts.isPending}
          onValueChange={(value) => setEmailAlerts.mutate(value)}
        />
      </Card>
      <View>
        <SectionHeader
          title="What you get"
          subtitle="Your phone can delay notifications while the app is closed. E-mail does not wait."
          className="pb-1"
        />
        <FactList facts={EMAIL_FACTS} tone="primary" />
      </View>
    </>
  );
}
