import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Text, TextButton, Touchable } from '@/components';
import { TourThumbnail } from '@/features/tours/components/tour-thumbnail';
import { formatShortMoney } from '@/lib/money';
import { useToday } from '@/lib/use-today';

import type { Charge } from '../charges';
import { describeChargeTerm } from '../describe-charge';

export function ChargeRow({ charge }: { charge: Charge }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const term = describeChargeTerm(charge, useToday());
  const { tour, price } = charge;

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
        className="min-h-11 flex-1 flex-row items-center gap-3"
      >
        <TourThumbnail tour={tour} size={40} radius={8} />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {tour.title}
          </Text>
          <Text preset="caption" color={term.color}>
            {term.text}
          </Text>
        </View>
        {price && <Text color="text-muted">{formatShortMoney(price)}</Text>}
      </Touchable>
      {!price && (
        <TextButton
          label="Add price"
          aria-label={`Add price for ${tour.title}`}
          disabled={isOffline || tour.isReadOnly}
          onPress={() => navigation.navigate('TourForm', { tourId: tour.id })}
        />
      )}
    </View>
  );
}
