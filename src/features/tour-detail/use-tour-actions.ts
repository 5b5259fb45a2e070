import { useNavigation } from '@react-navigation/native';

import { showError } from '@/api/show-error';
import { openLink, playHaptic, showToast, showUndoToast } from '@/components';
import { useDeleteTour, useUpdateTour } from '@/features/tours/queries';
import type { Tour } from '@/features/tours/types';
import { useServices } from '@/services/services';

export function useTourActions(tour: Tour) {
  const navigation = useNavigation();
  const { shareText } = useServices();
  // These use mutateAsync, because the callbacks of mutate do not run after the screen has closed.
  const update = useUpdateTour({ isErrorHandled: true });
  const deletion = useDeleteTour({ isErrorHandled: true });

  async function saveIsArchived(isArchived: boolean) {
    await update.mutateAsync({ tourId: tour.id, changes: { isArchived } });
    playHaptic();
  }

  function restoreTour() {
    saveIsArchived(false).then(() => showToast('Tour restored'), showError);
  }

  function archiveTour() {
    saveIsArchived(true).then(() => showUndoToast('Tour archived', restoreTour), showError);
  }

  function deleteTour() {
    navigation.goBack();
    deletion.mutateAsync(tour.id).then(() => showToast('Tour deleted'), showError);
  }

  function openTour() {
    openLink(tour.url);
  }

  function shareTour() {
    shareText({ title: tour.title, message: tour.url }).catch(showError);
  }

  function editTour() {
    navigation.navigate('TourForm', { tourId: tour.id });
  }

  return {
    openTour,
    shareTour,
    editTour,
    archiveTour,
    restoreTour,
    deleteTour,
    isUpdating: update.isPending,
  };
}
