import { View } from 'react-native';

import { Text } from '@/components';
import { TourRow } from '@/features/tours/components/tour-row';
import { getRenewalPrice } from '@/features/tours/price';
import { type CalendarDate, formatShortDate } from '@/lib/dates';
import { formatShortMoney } from '@/lib/money';

import type { ForecastRenewal } from '../forecast';

export function ForecastRow({ renewal, today }: { renewal: ForecastRenewal; today: CalendarDate }) {
  const { tour, isNextRenewal } = renewal;
  const price = getRenewalPrice(tour);
  const priceLabel = price ? formatShortMoney(price) : 'No price';
  const dateLabel =
    isNextRenewal && tour.termEndDate ? formatShortDate(tour.termEndDate, today) : 'Later term';

  return (
    <TourRow
      tour={tour}
      trailingLabel={`${priceLabel}, ${dateLabel}`}
      trailing={
        <View className="items-end">
          <Text preset={price ? 'section' : 'secondary'} color={price ? 'text' : 'warning'}>
            {priceLabel}
          </Text>
          <Text preset="caption" color="text-muted">
            {dateLabel}
          </Text>
        </View>
      }
    />
  );
}
