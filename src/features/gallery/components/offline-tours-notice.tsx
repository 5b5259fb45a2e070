import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { Notice } from '@/components';
import { getAttention } from '@/features/tours/attention';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';

import { useHideTours } from '../use-hide-tours';

export function OfflineToursNotice({ shownTours }: { shownTours: Tour[] }) {
  const context = useAttentionContext();
  const canEdit = useCanEditStudio();
  const hideTours = useHideTours();
  const offlineTours = shownTours.filter((tour) => getAttention(tour, context).isOffline);
  const [firstTour] = offlineTours;
  if (!firstTour) return null;

  const editableTourIds = offlineTours.filter((tour) => !tour.isReadOnly).map((tour) => tour.id);
  const canHide = canEdit && editableTourIds.length > 0;
  const subject =
    offlineTours.length === 1 ? `${firstTour.title} is` : `${offlineTours.length} shown tours are`;
  return (
    <Notice
      tone="danger"
      icon="cloud-offline-outline"
      message={`${subject} offline. Visitors will find a dead link.`}
      action={canHide ? { label: 'Hide', onPress: () => hideTours(editableTourIds) } : undefined}
    />
  );
}
