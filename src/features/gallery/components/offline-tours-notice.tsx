import { Notice, showUndoToast } from '@/components';
import { getAttention } from '@/features/tours/attention';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { formatCount } from '@/lib/pluralize';

import { useSetInGallery } from '../queries';
import { useCanEditGallery } from '../use-can-edit-gallery';

export function OfflineToursNotice({ shownTours }: { shownTours: Tour[] }) {
  const context = useAttentionContext();
  const canEdit = useCanEditGallery();
  const setInGallery = useSetInGallery();
  const offlineTours = shownTours.filter((tour) => getAttention(tour, context).isOffline);
  const [firstTour] = offlineTours;
  if (!firstTour) return null;

  function hideTours() {
    const tourIds = offlineTours.map((tour) => tour.id);
    setInGallery.mutate({ tourIds, inGallery: false });
    showUndoToast(`${formatCount(tourIds.length, 'tour')} hidden`, () =>
      setInGallery.mutate({ tourIds, inGallery: true }),
    );
  }

  const subject =
    offlineTours.length === 1 ? `${firstTour.title} is` : `${offlineTours.length} shown tours are`;
  return (
    <Notice
      tone="danger"
      icon="cloud-offline-outline"
      message={`${subject} offline. Visitors will find a dead link.`}
      action={canEdit ? { label: 'Hide', onPress: hideTours } : undefined}
    />
  );
}
