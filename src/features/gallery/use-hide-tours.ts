import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { showUndoToast } from '@/components';
import { TOURS_KEY } from '@/features/tours/tour-cache';
import type { Tour } from '@/features/tours/types';
import { formatCount } from '@/lib/pluralize';

import { getShownTours } from './gallery-tours';
import { useReorderGallery, useSetInGallery } from './queries';

/** Returns a stable function that hides tours. Its Undo also restores the gallery's order. */
export function useHideTours() {
  const queryClient = useQueryClient();
  const { mutate: setInGallery } = useSetInGallery();
  const { mutate: reorderGallery } = useReorderGallery();

  return useCallback(
    (tourIds: string[]) => {
      const shownTours = getShownTours(queryClient.getQueryData<Tour[]>(TOURS_KEY) ?? []);
      const restoreTours = () => {
        setInGallery({ tourIds, inGallery: true });
        reorderGallery(shownTours.map((tour) => tour.id));
      };
      const onSuccess = () =>
        showUndoToast(`${formatCount(tourIds.length, 'tour')} hidden`, restoreTours);
      setInGallery({ tourIds, inGallery: false }, { onSuccess });
    },
    [queryClient, setInGallery, reorderGallery],
  );
}
