import { useMemo } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState, Screen, ScrollScreen, Skeleton, SkeletonList, TabHeader } from '@/components';
import { useTours } from '@/features/tours/queries';
import { radii } from '@/theme/tokens';

import { GalleryHeader } from '../components/gallery-header';
import { ShownTourList } from '../components/shown-tour-list';
import { getShownTours } from '../gallery-tours';
import { useGallery } from '../queries';

export function GalleryScreen() {
  const { data: gallery, error: galleryError, refetch: refetchGallery } = useGallery();
  const { data: tours, error: toursError, refetch: refetchTours } = useTours();
  const shownTours = useMemo(() => getShownTours(tours ?? []), [tours]);
  const refetchScreen = () => Promise.all([refetchGallery(), refetchTours()]);

  if (!gallery || !tours) {
    const error = galleryError ?? toursError;
    return (
      <ScrollScreen>
        <TabHeader title="Gallery" />
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetchScreen} />
        ) : (
          <GallerySkeleton />
        )}
      </ScrollScreen>
    );
  }

  const activeTourCount = tours.filter((tour) => !tour.isArchived).length;
  return (
    <Screen>
      <ShownTourList
        shownTours={shownTours}
        hasTours={activeTourCount > 0}
        onRefresh={refetchScreen}
        header={
          <GalleryHeader
            gallery={gallery}
            shownTours={shownTours}
            activeTourCount={activeTourCount}
            onRetry={refetchScreen}
          />
        }
      />
    </Screen>
  );
}

function GallerySkeleton() {
  return (
    <>
      <Skeleton height={218} radius={radii.card} />
      <Skeleton height={44} />
      <Skeleton height={56} radius={radii.field} />
      <SkeletonList rowCount={3} />
    </>
  );
}
