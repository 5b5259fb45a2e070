import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { Text } from '@/components';

import type { Gallery } from '../queries';

/** The top of the public page. Without a headline, the studio's name takes its place. */
export function GalleryBanner({ gallery }: { gallery: Gallery }) {
  const studioName = useStudio().data.name;
  const textStyle = { color: gallery.accentTextHex };
  return (
    <View
      className="min-h-[78px] justify-center p-4"
      style={{ backgroundColor: gallery.accentHex }}
    >
      {gallery.galleryHeadline !== '' && (
        <Text preset="caption" numberOfLines={1} style={textStyle}>
          {studioName}
        </Text>
      )}
      <Text preset="section" numberOfLines={3} style={textStyle}>
        {gallery.galleryHeadline || studioName}
      </Text>
    </View>
  );
}
