import type { StaticScreenProps } from '@react-navigation/native';

import { TourLoader } from '@/features/tour-form/components/tour-loader';

import { TourDetail } from '../components/tour-detail';

const SKELETON_HEIGHTS = [150, 48, 126, 44, 90];

export function TourDetailScreen({ route }: StaticScreenProps<{ tourId: string }>) {
  return (
    <TourLoader tourId={route.params.tourId} skeletonHeights={SKELETON_HEIGHTS}>
      {(tour) => <TourDetail key={tour.id} tour={tour} />}
    </TourLoader>
  );
}
