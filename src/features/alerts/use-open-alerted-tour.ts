import { useNavigation } from '@react-navigation/native';

import { useMarkTourAlertsRead } from './queries';

export function useOpenAlertedTour() {
  const navigation = useNavigation();
  const markRead = useMarkTourAlertsRead();
  return (tourId: string) => {
    markRead.mutate(tourId);
    navigation.navigate('TourDetail', { tourId });
  };
}
