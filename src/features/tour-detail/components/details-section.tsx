import { View } from 'react-native';

import { copyText, DetailRow, IconButton, SectionHeader, Text } from '@/components';
import type { Tour } from '@/features/tours/types';
import { formatDate, toCalendarDate } from '@/lib/dates';

export function DetailsSection({ tour }: { tour: Tour }) {
  const addedOn = formatDate(toCalendarDate(tour.createdAt));

  return (
    <View>
      <SectionHeader title="Link" />
      <View className="mb-1 mt-2 flex-row items-center rounded-button bg-surface-muted pl-3.5">
        <Text preset="secondary" numberOfLines={2} className="flex-1 py-2">
          {tour.url}
        </Text>
        <IconButton
          icon="copy-outline"
          label="Copy link"
          variant="plain"
          onPress={() => copyText(tour.url, 'Link copied')}
        />
      </View>
      <DetailRow label="Gallery" value={tour.inGallery && !tour.isArchived ? 'Shown' : 'Hidden'} />
      <DetailRow
        label="Added"
        value={tour.source === 'extension' ? `${addedOn}, from the extension` : addedOn}
      />
    </View>
  );
}
