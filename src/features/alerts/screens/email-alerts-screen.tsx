import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  Card,
  EmptyState,
  ErrorState,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  SkeletonList,
  SwitchRow,
} from '@/components';

import { ALERT_ICONS } from '../components/alert-row';
import { InfoRow } from '../components/info-row';
import { LockedAlerts } from '../components/locked-alerts';
import { useEmailAlerts, useSetEmailAlerts } from '../settings-queries';

export function EmailAlertsScreen() {
  const { data: studio } = useStudio();
  return (
    <ScrollScreen header={<ScreenHeader title="E-mail alerts" />} contentClassName="gap-5 pt-2">
      {studio.hasPaidFeatures ? <EmailAlertsContent /> : <LockedAlerts feature="email" />}
    </ScrollScreen>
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
        message="This Panokeep server is not set up to send e-mail. Notifications and the calendar feed still work."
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
        <InfoRow
          icon={ALERT_ICONS.expiry}
          title="Renewals"
          description="On each lead day, with the client to invoice."
        />
        <InfoRow
          icon={ALERT_ICONS.offline}
          title="Offline tours"
          description="Once for each outage, with its cause."
        />
        <InfoRow
          icon={{ name: 'layers-outline', tone: 'primary' }}
          title="One message at a time"
          description="Alerts that arrive together share one e-mail."
        />
      </View>
    </>
  );
}
