import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox, Text, Touchable } from '@/components';
import { formatDate } from '@/lib/dates';

import { type AttentionContext, getAttention } from '../attention';
import { formatDaysLeft } from '../labels';
import { getTourPills } from '../pills';
import type { Tour } from '../types';
import { useAttentionContext } from '../use-attention-context';
import { TermCountdown } from './term-countdown';
import { TourPills } from './tour-pills';
import { TourThumbnail } from './tour-thumbnail';

interface TourRowProps {
  tour: Tour;
  /** When defined, the row is a checkbox, and a press toggles it instead of opening the tour. */
  isSelected?: boolean;
  /** Called on a long press, and on a press of a checkbox row. */
  onToggle?: (tourId: string) => void;
  /** Replaces the countdown. `trailingLabel` says the same to a screen reader. */
  trailing?: ReactNode;
  trailingLabel?: string;
}

export const TourRow = memo(function TourRow(props: TourRowProps) {
  const { tour, isSelected, onToggle, trailing, trailingLabel } = props;
  const navigation = useNavigation();
  const context = useAttentionContext();
  const attention = getAttention(tour, context);
  const isCheckbox = isSelected !== undefined;
  const toggleSelection = onToggle && (() => onToggle(tour.id));
  const openTour = () => navigation.navigate('TourDetail', { tourId: tour.id });

  return (
    <Touchable
      testID="tour-row"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={describeTour(tour, context, trailingLabel)}
      onPress={isCheckbox ? toggleSelection : openTour}
      onLongPress={toggleSelection}
      className="flex-row items-center gap-3 border-b border-divider py-3"
    >
      {isCheckbox && <Checkbox isChecked={isSelected} />}
      <TourThumbnail tour={tour} hasHealthDot={attention.isMonitored} />
      <View className="flex-1 gap-1">
        <View>
          <Text preset="rowTitle" numberOfLines={2}>
            {tour.title}
          </Text>
          <Text preset="secondary" color="text-muted" numberOfLines={1}>
            {formatClientAndHost(tour, context)}
          </Text>
        </View>
        <TourPills tour={tour} />
      </View>
      {trailing ?? <TermCountdown tour={tour} attention={attention} />}
    </Touchable>
  );
});

function formatClientAndHost(tour: Tour, { hasPaidFeatures }: AttentionContext): string {
  if (tour.clientName === null && !hasPaidFeatures) return tour.hostName;
  return `${tour.clientName ?? 'No client'} • ${tour.hostName}`;
}

function describeTour(tour: Tour, context: AttentionContext, trailingLabel?: string): string {
  const { daysLeft, isMonitored } = getAttention(tour, context);
  const termLabel =
    isMonitored && daysLeft !== null
      ? formatDaysLeft(daysLeft)
      : tour.termEndDate && `Term end ${formatDate(tour.termEndDate)}`;
  const pillLabels = getTourPills(tour, context).map((pill) => pill.label);
  return [tour.title, tour.clientName, tour.hostName, trailingLabel ?? termLabel, ...pillLabels]
    .filter(Boolean)
    .join(', ');
}
