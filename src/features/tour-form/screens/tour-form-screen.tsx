import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { EditTourForm } from '../components/edit-tour-form';
import { NewTourForm } from '../components/new-tour-form';
import { TourLoader } from '../components/tour-loader';

const SKELETON_HEIGHTS = [82, 170, 114, 44];

type TourFormScreenProps = StaticScreenProps<{ tourId?: string; clientId?: string } | undefined>;

export function TourFormScreen({ route }: TourFormScreenProps) {
  const [tourId, setTourId] = useState(route.params?.tourId);
  if (tourId === undefined) return <NewTourForm clientId={route.params?.clientId} />;

  return (
    <TourLoader tourId={tourId} skeletonHeights={SKELETON_HEIGHTS}>
      {(tour) => <EditTourForm key={tour.id} tour={tour} onEditTour={setTourId} />}
    </TourLoader>
  );
}
