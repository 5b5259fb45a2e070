import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';

import { Icon } from './icon';

const DEFAULT_SIZE = 64;
const MAX_ICON_SIZE = 56;

interface ThumbnailProps {
  url: string | null;
  width?: number | '100%';
  height?: number;
  radius?: number;
  children?: ReactNode;
}

/** The placeholder stays beneath the image, so it also shows while loading and after a failure. */
export function Thumbnail({
  url,
  width = DEFAULT_SIZE,
  height = width === '100%' ? DEFAULT_SIZE : width,
  radius = radii.button,
  children,
}: ThumbnailProps) {
  return (
    <View style={{ width, height }}>
      <View
        className="flex-1 items-center justify-center overflow-hidden bg-primary-tint"
        style={{ borderRadius: radius }}
      >
        <Icon name="cube-outline" size={Math.min(height * 0.42, MAX_ICON_SIZE)} color="primary" />
        {url !== null && (
          <Image
            source={url}
            recyclingKey={url}
            alt=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}
