import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/tokens';

import { Card } from '../card';
import { IconCircle } from '../icon';
import { Illustration } from '../illustration';
import { useIsNarrow } from '../layout/use-is-narrow';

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

/** A small phone shows one row fewer, which keeps the empty state's action above the tab bar. */
function ListArt({ images }: { images: ReactNode[] }) {
  const opacities = useIsNarrow() ? [1, 0.45] : [1, 0.6, 0.25];
  return (
    <View aria-hidden className="w-full gap-2.5 px-3.5">
      {opacities.map((opacity, index) => (
        <ArtRow key={opacity} opacity={opacity}>
          {images[index]}
        </ArtRow>
      ))}
    </View>
  );
}

export function TourListArt() {
  const images = (['loft', 'villa', 'cafe'] as const).map((name) => (
    <Illustration key={name} name={name} style={THUMBNAIL_STYLE} />
  ));
  return <ListArt images={images} />;
}

export function ClientListArt() {
  const images = [
    <IconCircle key="business" name="business-outline" tone="primary" size={48} />,
    <IconCircle key="home" name="home-outline" tone="warning" size={48} />,
    <IconCircle key="cafe" name="cafe-outline" tone="info" size={48} />,
  ];
  return <ListArt images={images} />;
}
