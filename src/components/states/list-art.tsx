import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/tokens';

import { Card } from '../card';
import { IconCircle } from '../icon';
import { Illustration } from '../illustration';

const THUMBNAIL_STYLE = { width: 48, height: 48, borderRadius: radii.button };

function ArtRow({ opacity, children }: { opacity: number; children: ReactNode }) {
  return (
    <Card isPadded={false} style={{ opacity }} className="flex-row items-center gap-3 p-2.5">
      {children}
      <View className="flex-1 gap-2">
        <View className="h-2.5 w-4/5 rounded-full bg-skeleton" />
        <View className="h-2 w-1/2 rounded-full bg-divider" />
      </View>
      <View className="h-5 w-[52px] rounded-full bg-warning-tint" />
    </Card>
  );
}

export function TourListArt() {
  return (
    <View aria-hidden className="w-full gap-2.5 px-3.5">
      <ArtRow opacity={1}>
        <Illustration name="loft" style={THUMBNAIL_STYLE} />
      </ArtRow>
      <ArtRow opacity={0.6}>
        <Illustration name="villa" style={THUMBNAIL_STYLE} />
      </ArtRow>
      <ArtRow opacity={0.25}>
        <Illustration name="cafe" style={THUMBNAIL_STYLE} />
      </ArtRow>
    </View>
  );
}

export function ClientListArt() {
  return (
    <View aria-hidden className="w-full gap-2.5 px-3.5">
      <ArtRow opacity={1}>
        <IconCircle name="business-outline" tone="primary" size={48} />
      </ArtRow>
      <ArtRow opacity={0.6}>
        <IconCircle name="home-outline" tone="warning" size={48} />
      </ArtRow>
      <ArtRow opacity={0.25}>
        <IconCircle name="cafe-outline" tone="info" size={48} />
      </ArtRow>
    </View>
  );
}
