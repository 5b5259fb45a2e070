import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { EmptyState, ErrorState, ScreenHeader, ScrollScreen, Skeleton } from '@/components';
import { useTour } from '@/features/tours/queries';
import type { Tour } from '@/features/tours/types';
import { radii } from '@/theme/tokens';

interface TourLoaderProps {
  tourId: string;
  /** The heights of the blocks that the loaded screen consists of, from the top. */
  skeletonHeights: number[];
  children: (tour: Tour) => ReactNode;
}

/** Renders `children` once the tour is known, and the loading, error or missing state until then. */
export function TourLoader({ tourId, skeletonHeights, children }: TourLoaderProps) {
  const navigation = useNavigation();
  const { data: tour, error, isFetching, isFetchedAfterMount, refetch } = useTour(tourId);

  // A tour that a teammate has just added is missing from a list that still counts as fresh.
  useEffect(() => {
    if (tour === null) void refetch({ cancelRefetch: false });
  }, [tour, refetch]);

  if (tour) return children(tour);

  function renderState() {
    if (isFetching || !isFetchedAfterMount) {
      return (
        <View accessible role="progressbar" aria-label="Loading" className="gap-4">
          {skeletonHeights.map((height, index) => (
            <Skeleton key={index} height={height} radius={radii.card} />
          ))}
        </View>
      );
    }
    if (error) {
      return (
        <ErrorState
          title="Couldn't load this tour"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      );
    }
    return (
      <EmptyState
        icon="cube-outline"
        title="This tour is gone"
        message="It was deleted from your studio."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return <ScrollScreen header={<ScreenHeader />}>{renderState()}</ScrollScreen>;
}
