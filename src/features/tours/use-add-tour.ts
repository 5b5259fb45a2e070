import { useNavigation } from '@react-navigation/native';

import { useStudio } from '@/api/account';
import { describeTourLimit } from '@/features/plans/plan-reasons';

/** Returns a function that opens the tour form, or Plans when the studio is at its tour limit. */
export function useAddTour(clientId?: string): () => void {
  const navigation = useNavigation();
  const studio = useStudio().data;
  const isAtLimit = studio.tourLimit !== null && studio.tourCount >= studio.tourLimit;

  return () => {
    if (isAtLimit) navigation.navigate('Plans', { reason: describeTourLimit(studio) });
    else navigation.navigate('TourForm', { clientId });
  };
}
