import { View } from 'react-native';

import { Pill } from '@/components';

import { getTourPills } from '../pills';
import type { Tour } from '../types';
import { useAttentionContext } from '../use-attention-context';

export function TourPills({ tour }: { tour: Tour }) {
  const pills = getTourPills(tour, useAttentionContext());
  if (pills.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1">
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}
