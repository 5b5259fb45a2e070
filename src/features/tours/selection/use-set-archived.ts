import type { MutationMeta } from '@tanstack/react-query';

import { playHaptic, showUndoToast } from '@/components';
import { formatCount } from '@/lib/pluralize';

import { useBulkUpdateTours } from '../queries';
import type { Tour } from '../types';

/** Archives or restores tours, and shows a toast with Undo on success. */
export function useSetArchived(isArchived: boolean, meta?: MutationMeta) {
  const { mutate, isPending, error, reset } = useBulkUpdateTours(meta);
  const undo = useBulkUpdateTours();

  function setArchived(tours: Tour[], onSuccess: () => void) {
    const tourIds = tours.map((tour) => tour.id);
    mutate(
      { tourIds, changes: { isArchived } },
      {
        onSuccess: () => {
          playHaptic();
          showUndoToast(
            `${formatCount(tourIds.length, 'tour')} ${isArchived ? 'archived' : 'restored'}`,
            () => undo.mutate({ tourIds, changes: { isArchived: !isArchived } }),
          );
          onSuccess();
        },
      },
    );
  }

  return { setArchived, isPending, error, reset };
}
