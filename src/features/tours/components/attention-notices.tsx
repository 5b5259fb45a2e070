import { useNavigation } from '@react-navigation/native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { LockedNotice, Notice, OfflineBanner } from '@/components';
import { formatDateTime, formatTime, toCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/pluralize';
import { useToday } from '@/lib/use-today';

import type { RankedTour } from '../attention';
import type { AttentionList } from '../use-attention-list';

/** Says that the list is the cached one, and since when. */
export function ConnectionNotice({ list }: { list: AttentionList }) {
  const { isLoaded, error, dataUpdatedAt, refetch } = list;
  const isOffline = useIsOffline();
  const today = useToday();
  if (!isLoaded) return null;

  const isFromToday = toCalendarDate(dataUpdatedAt) === today;
  const listAge = `List from ${isFromToday ? formatTime(dataUpdatedAt) : formatDateTime(dataUpdatedAt, today)}.`;
  const retryLoad = () => void refetch();

  if (isOffline)
    return <OfflineBanner message={`${listAge} Editing is paused.`} onRetry={retryLoad} />;
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title="Couldn't refresh"
      message={`${listAge} ${getErrorMessage(error)}`}
      action={{ label: 'Retry', onPress: retryLoad }}
    />
  );
}

/** Explains read-only tours after a downgrade, or what the Free plan leaves out. */
export function PlanNotice({ rankedTours }: { rankedTours: RankedTour[] }) {
  const navigation = useNavigation();
  const { hasPaidFeatures, tourLimit, isReadOnly } = useStudio().data;
  const readOnlyCount = rankedTours.filter(({ tour }) => tour.isReadOnly).length;
  const openPlans = () => navigation.navigate('Plans');

  if (isReadOnly) {
    return (
      <Notice
        icon="lock-closed-outline"
        title="This studio is read-only for members"
        message="Ask the owner to return to the Studio plan."
      />
    );
  }
  if (readOnlyCount > 0) {
    return (
      <Notice
        icon="lock-closed-outline"
        title={`${formatCount(readOnlyCount, 'tour is', 'tours are')} read-only`}
        message={`Your plan holds ${tourLimit} tours. Upgrade or delete tours to edit them again.`}
        action={{ label: 'See plans', onPress: openPlans }}
      />
    );
  }
  if (hasPaidFeatures) return null;
  return (
    <LockedNotice
      message={`${rankedTours.length} of ${tourLimit} free tours. Pro adds renewal reminders and link checks.`}
      onSeePlans={openPlans}
    />
  );
}
