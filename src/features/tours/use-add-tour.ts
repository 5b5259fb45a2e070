import { useNavigation } from '@react-navigation/native';

import { useStudio } from '@/api/account';

/** Returns a function that opens the tour form, or Plans when the studio is at its tour limit. */
export function useAddTour(clientId?: string): () => void {
  const navigation = useNavigation();
  const { tourCount, tourLimit } = useStudio().data;

  return () => {
    if (tourLimit === null || tourCount < tourLimit) navigation.navigate('TourForm', { clientId });
    else
      navigation.navigate('Plans', {
        reason: `Your plan holds ${tourLimit} tours. Upgrade to add more.`,
      });
  };
}
