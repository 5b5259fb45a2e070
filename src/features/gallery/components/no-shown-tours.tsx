import { useNavigation } from '@react-navigation/native';

import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { EmptyState } from '@/components';
import { useAddTour } from '@/features/tours/use-add-tour';

export function NoShownTours({ hasTours }: { hasTours: boolean }) {
  const navigation = useNavigation();
  const addTour = useAddTour();
  const disabled = !useCanEditStudio();
  const action = hasTours
    ? { label: 'Choose tours', onPress: () => navigation.navigate('GalleryTours') }
    : { label: 'Add tour', onPress: addTour };

  return (
    <EmptyState
      art={null}
      title="No tours shown yet"
      message="Show your best work from any host, behind one link."
      action={{ ...action, disabled }}
    />
  );
}
