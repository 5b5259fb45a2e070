import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  LockedNotice,
  Notice,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
  Text,
  TextButton,
  useListProps,
} from '@/components';
import { formatNumber } from '@/lib/pluralize';
import { useToday } from '@/lib/use-today';

import { createAlertListItems } from '../alert-sections';
import { AlertRow } from '../components/alert-row';
import { LockedAlerts } from '../components/locked-alerts';
import { NotificationNotice } from '../components/reminder-settings';
import { useAlerts, useDiscardOlderPagesOnUnmount, useMarkAlertsReadThrough } from '../queries';
import { useOpenAlertedTour } from '../use-open-alerted-tour';

type AlertsProps = { query: ReturnType<typeof useAlerts> };

export function AlertsScreen() {
  const query = useAlerts();
  const today = useToday();
  const openTour = useOpenAlertedTour();
  const listProps = useListProps(query.refetch);
  useDiscardOlderPagesOnUnmount();

  return (
    <Screen header={<AlertsHeader query={query} />}>
      <FlashList
        {...listProps}
        data={createAlertListItems(query.data?.items ?? [], today)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        // A new alert must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <PeriodHeading label={item} isFirst={index === 0} />
          ) : (
            <AlertRow alert={item} today={today} onPress={() => openTour(item.tourId)} />
          )
        }
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        ListHeaderComponent={<AlertsNotice query={query} />}
        ListEmptyComponent={<AlertsPlaceholder query={query} />}
        ListFooterComponent={<NextPageStatus query={query} />}
      />
    </Screen>
  );
}

function AlertsHeader({ query }: AlertsProps) {
  const isOffline = useIsOffline();
  const markRead = useMarkAlertsReadThrough();
  const newestAlert = query.data?.items[0];
  const unreadCount = query.data?.unreadCount ?? 0;
  if (!newestAlert) return <ScreenHeader title="Alerts" />;
  if (unreadCount === 0) return <ScreenHeader title="Alerts" subtitle="All read" />;

  return (
    <ScreenHeader
      title="Alerts"
      subtitle={`${formatNumber(unreadCount)} unread`}
      actions={
        <TextButton
          label="Mark all read"
          isLoading={markRead.isPending}
          disabled={isOffline}
          onPress={() => markRead.mutate(newestAlert.id)}
        />
      }
    />
  );
}

function PeriodHeading({ label, isFirst }: { label: string; isFirst: boolean }) {
  return (
    <Text
      role="heading"
      preset="secondary"
      weight="medium"
      color="text-muted"
      className={isFirst ? 'pt-2' : 'pt-5'}
    >
      {label}
    </Text>
  );
}

function AlertsNotice({ query }: AlertsProps) {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  const isOffline = useIsOffline();
  if (!query.data) return null;

  if (isOffline) return <OfflineBanner message="Showing saved alerts." onRetry={query.refetch} />;
  if (query.isRefetchError) {
    const action = { label: 'Retry', onPress: query.refetch };
    return <Notice tone="danger" message={getErrorMessage(query.error)} action={action} />;
  }
  if (studio.hasPaidFeatures) return <NotificationNotice />;
  if (query.data.items.length === 0) return null;
  return (
    <LockedNotice
      message="New alerts come with Pro and Studio."
      onSeePlans={() => navigation.navigate('Plans')}
    />
  );
}

function AlertsPlaceholder({ query }: AlertsProps) {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  if (query.isPending) return <SkeletonList leading="avatar" />;
  if (!query.data) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  if (!studio.hasPaidFeatures) return <LockedAlerts feature="alerts" />;
  return (
    <EmptyState
      icon="notifications-outline"
      title="No alerts yet"
      message="We will tell you here when a term is about to end or a tour goes offline."
      action={{ label: 'Choose lead times', onPress: () => navigation.navigate('LeadTimes') }}
    />
  );
}

function NextPageStatus({ query }: AlertsProps) {
  if (query.isFetchingNextPage) return <SkeletonList rowCount={2} leading="avatar" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="pt-3">
      <Notice
        tone="danger"
        message="Older alerts could not be loaded."
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    </View>
  );
}
