import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  FactList,
  Notice,
  OfflineBanner,
  SectionHeader,
  Skeleton,
  SkeletonList,
  type Fact,
} from '@/components';

import { CalendarLinkActions } from '../components/calendar-link-actions';
import { CalendarLinkCard } from '../components/calendar-link-card';
import { PaidAlertsScreen } from '../components/paid-alerts-screen';
import { useCalendarFeed, useCreateCalendarFeed } from '../settings-queries';

const SUBSCRIPTION_STEPS: Fact[] = [
  {
    icon: 'logo-apple',
    title: 'Apple Calendar',
    text: 'Add the link as a subscribed calendar, and choose to keep its alerts.',
  },
  {
    icon: 'globe-outline',
    title: 'Google Calendar or Outlook',
    text: 'On a computer, add a calendar from a web address. These may use their own alarms, and can take a day to update.',
  },
];

export function CalendarFeedScreen() {
  return (
    <PaidAlertsScreen title="Calendar feed" feature="calendar">
      <CalendarFeedContent />
    </PaidAlertsScreen>
  );
}

function CalendarFeedContent() {
  const query = useCalendarFeed();
  const isOffline = useIsOffline();

  if (query.isPending) {
    return (
      <>
        <Skeleton height={204} radius={16} />
        <SkeletonList rowCount={2} leading="avatar" />
      </>
    );
  }
  if (!query.data) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return (
    <>
      {isOffline && <OfflineBanner />}
      {query.data.url ? <ActiveFeed url={query.data.url} /> : <FeedIntroduction />}
    </>
  );
}

function FeedIntroduction() {
  const isOffline = useIsOffline();
  const creation = useCreateCalendarFeed();
  return (
    <>
      {creation.isError && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
      <EmptyState
        icon="calendar-outline"
        title="See renewals in your calendar"
        message="Subscribe once with a private link. Every term end date appears, with your lead times as alarms, and moves when you renew."
        action={{
          label: 'Create private link',
          disabled: isOffline || creation.isPending,
          onPress: () => creation.mutate(),
        }}
      />
    </>
  );
}

function ActiveFeed({ url }: { url: string }) {
  return (
    <>
      <CalendarLinkCard url={url} />
      <View>
        <SectionHeader title="How to subscribe" />
        <FactList facts={SUBSCRIPTION_STEPS} tone="neutral" />
      </View>
      <CalendarLinkActions />
    </>
  );
}
