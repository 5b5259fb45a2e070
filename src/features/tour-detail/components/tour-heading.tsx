import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { TourPills } from '@/features/tours/components/tour-pills';
import type { Tour } from '@/features/tours/types';

const CLIENT_HIT_SLOP = { top: 12, bottom: 12 };

export function TourHeading({ tour }: { tour: Tour }) {
  const navigation = useNavigation();
  const { clientId, clientName } = tour;
  const isInGallery = tour.inGallery && !tour.isArchived;
  const details = isInGallery ? `${tour.hostName} • In gallery` : tour.hostName;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" preset="figure" className="max-w-full">
          {tour.title}
        </Text>
        <TourPills tour={tour} />
      </View>
      <View className="flex-row gap-1">
        {clientId !== null && (
          <Touchable
            role="link"
            hitSlop={CLIENT_HIT_SLOP}
            className="max-w-[50%]"
            onPress={() => navigation.navigate('ClientDetail', { clientId })}
          >
            <Text weight="medium" color="primary" numberOfLines={1}>
              {clientName}
            </Text>
          </Touchable>
        )}
        <Text color="text-muted" numberOfLines={1} className="shrink">
          {clientId === null ? details : `• ${details}`}
        </Text>
      </View>
    </View>
  );
}
