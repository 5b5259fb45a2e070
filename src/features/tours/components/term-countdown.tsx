import { View } from 'react-native';

import { Text } from '@/components';
import { formatDate } from '@/lib/dates';
import { formatNumber, pluralize } from '@/lib/pluralize';

import type { Attention } from '../attention';
import { EXPIRY_COLORS } from '../labels';
import type { Tour } from '../types';

/** The days left of a monitored tour, or the plain end date of any other. */
export function TermCountdown({ tour, attention }: { tour: Tour; attention: Attention }) {
  const { daysLeft, expiryState, isMonitored } = attention;
  if (tour.termEndDate === null || daysLeft === null) return null;

  if (!isMonitored) {
    return (
      <View className="items-end">
        <Text preset="caption" color="text-muted">
          {daysLeft < 0 ? 'Ended' : 'Ends'}
        </Text>
        <Text preset="secondary" weight="medium">
          {formatDate(tour.termEndDate)}
        </Text>
      </View>
    );
  }

  const dayCount = Math.abs(daysLeft);
  return (
    <View className="items-end">
      <Text preset="title" color={EXPIRY_COLORS[expiryState]}>
        {dayCount === 0 ? 'Today' : formatNumber(dayCount)}
      </Text>
      <Text preset="caption" color="text-muted">
        {dayCount === 0
          ? 'last day'
          : `${pluralize(dayCount, 'day')} ${daysLeft < 0 ? 'ago' : 'left'}`}
      </Text>
    </View>
  );
}
