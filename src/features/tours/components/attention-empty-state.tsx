import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  type IconName,
  LockedState,
  NoResults,
  Skeleton,
  SkeletonList,
  TourListArt,
} from '@/components';

import { EXPIRING_THRESHOLD_DAYS } from '../attention';
import type { TourFilter } from '../filters';
import { useAddTour } from '../use-add-tour';
import type { AttentionList } from '../use-attention-list';

type StateContent = { icon: IconName; title: string; message: string };

const ALL_ARCHIVED_CONTENT: StateContent = {
  icon: 'archive-outline',
  title: 'No active tours',
  message: 'Your tours are all under Archived, where you can restore them.',
};

const EMPTY_FILTER_CONTENT: Partial<Record<TourFilter, StateContent>> = {
  expiring: {
    icon: 'calendar-clear-outline',
    title: 'Nothing is expiring',
    message: `A tour appears here ${EXPIRING_THRESHOLD_DAYS} days before its term ends.`,
  },
  offline: {
    icon: 'pulse-outline',
    title: 'No tour is offline',
    message: 'Panokeep checks each link every 6 hours, and tells you when one stops responding.',
  },
  to_invoice: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to invoice',
    message: 'Tours that are due for renewal appear here, grouped by client.',
  },
};

const LOCKED_FILTER_CONTENT: Partial<Record<TourFilter, StateContent>> = {
  expiring: {
    icon: 'alarm-outline',
    title: 'Know before a term ends',
    message: 'Pro flags expiring tours and reminds you in time to invoice.',
  },
  offline: {
    icon: 'pulse-outline',
    title: 'Know when a tour goes down',
    message: 'Pro checks each link every 6 hours and alerts you before your client notices.',
  },
  to_invoice: {
    icon: 'receipt-outline',
    title: 'See whom to invoice',
    message: 'Pro groups due renewals by client, writes the e-mail, and tracks each payment.',
  },
};

/** Shown in place of the rows whenever the list has none. */
export function AttentionEmptyState({ list }: { list: AttentionList }) {
  const navigation = useNavigation();
  const { isLoaded, error, refetch, rankedTours, filter, searchQuery, setSearchQuery } = list;
  const lockedContent = list.isLocked && LOCKED_FILTER_CONTENT[filter];

  if (!isLoaded && error) {
    return (
      <ErrorState
        title="Couldn't load your tours"
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  if (!isLoaded) return <AttentionSkeleton />;
  if (rankedTours.length === 0) return <NoToursYet />;
  if (lockedContent) {
    return <LockedState {...lockedContent} onSeePlans={() => navigation.navigate('Plans')} />;
  }
  if (searchQuery.trim() !== '') {
    return <NoResults query={searchQuery} onClear={() => setSearchQuery('')} />;
  }
  return <EmptyState {...(EMPTY_FILTER_CONTENT[filter] ?? ALL_ARCHIVED_CONTENT)} />;
}

function NoToursYet() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const addTour = useAddTour();

  return (
    <EmptyState
      art={<TourListArt />}
      title="No tours yet"
      message="Paste a link from Matterport, iGUIDE, Realsee, CloudPano or any other host."
      action={{ label: 'Add tour', icon: 'add', onPress: addTour, disabled: isOffline }}
      secondaryAction={{
        label: 'Import your existing library',
        onPress: () => navigation.navigate('Import'),
        disabled: isOffline,
      }}
    />
  );
}

function AttentionSkeleton() {
  return (
    <View className="gap-3 pt-3">
      <Skeleton height={72} radius={16} />
      <Skeleton height={44} radius={22} />
      <View className="flex-row gap-1.5">
        <Skeleton width={60} height={36} radius={18} />
        <Skeleton width={88} height={36} radius={18} />
        <Skeleton width={76} height={36} radius={18} />
      </View>
      <SkeletonList />
    </View>
  );
}
