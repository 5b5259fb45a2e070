import { memo } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon, IconButton, Pill, playHaptic, Text, Touchable } from '@/components';
import { getAttention } from '@/features/tours/attention';
import { TourThumbnail } from '@/features/tours/components/tour-thumbnail';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { radii } from '@/theme/tokens';

export const DRAG_DELAY_MS = 500;

interface ShownTourRowProps {
  tour: Tour;
  canEdit: boolean;
  /** Opens the menu that moves the tour without dragging. */
  onMove: (tour: Tour) => void;
  onHide: (tourIds: string[]) => void;
}

export const ShownTourRow = memo(function ShownTourRow({
  tour,
  canEdit,
  onMove,
  onHide,
}: ShownTourRowProps) {
  const startDrag = useReorderableDrag();
  const { isOffline } = getAttention(tour, useAttentionContext());

  return (
    <View
      testID="shown-tour"
      className="flex-row items-center border-b border-divider bg-background"
    >
      <Touchable
        aria-label={`Move ${tour.title}${isOffline ? ', offline' : ''}`}
        disabled={!canEdit}
        delayLongPress={DRAG_DELAY_MS}
        onPress={() => onMove(tour)}
        onLongPress={() => {
          playHaptic();
          startDrag();
        }}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        <Icon name="reorder-two-outline" size={24} color={canEdit ? 'text-muted' : 'disabled'} />
        <TourThumbnail tour={tour} size={46} radius={radii.field} />
        <Text preset="rowTitle" numberOfLines={2} className="flex-1">
          {tour.title}
        </Text>
        {isOffline && <Pill label="Offline" tone="danger" />}
      </Touchable>
      <IconButton
        icon="remove-circle-outline"
        label={`Hide ${tour.title}`}
        variant="plain"
        color="text-muted"
        disabled={!canEdit || tour.isReadOnly}
        onPress={() => onHide([tour.id])}
      />
    </View>
  );
});
