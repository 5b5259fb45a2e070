import { clsx } from 'clsx';
import { View } from 'react-native';

import { Thumbnail } from '@/components';

import type { Tour } from '../types';

const HEALTH_DOT_CLASSES: Record<Tour['health'], string> = {
  online: 'bg-success-bright',
  offline: 'bg-danger-bright',
  unknown: 'bg-field-border',
};

interface TourThumbnailProps {
  tour: Tour;
  size?: number;
  radius?: number;
  hasHealthDot?: boolean;
}

export function TourThumbnail({ tour, size, radius, hasHealthDot = false }: TourThumbnailProps) {
  const url = tour.thumbnailUrl && `${tour.thumbnailUrl}?size=small`;
  return (
    <Thumbnail url={url} width={size} radius={radius}>
      {hasHealthDot && (
        <View
          className={clsx(
            'absolute -bottom-0.5 -right-0.5 size-4 rounded-full border-[2.5px] border-background',
            HEALTH_DOT_CLASSES[tour.health],
          )}
        />
      )}
    </Thumbnail>
  );
}
