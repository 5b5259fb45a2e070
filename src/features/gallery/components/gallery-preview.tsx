import { useState } from 'react';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { Card, copyText, IconButton, openLink, Text, Thumbnail, Touchable } from '@/components';
import type { Tour } from '@/features/tours/types';
import { radii } from '@/theme/tokens';

import type { Gallery } from '../queries';
import { GalleryBanner } from './gallery-banner';
import { QrCodeSheet } from './qr-code-sheet';

const PREVIEW_INDEXES = [0, 1, 2];
const THUMBNAIL_HEIGHT = 70;

export function GalleryPreview({ gallery, shownTours }: { gallery: Gallery; shownTours: Tour[] }) {
  const { galleryUrl } = useStudio().data;
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  return (
    <Card isPadded={false}>
      <Touchable
        role="link"
        aria-label="Open the public gallery"
        disabled={!gallery.galleryPublished}
        onPress={() => openLink(galleryUrl)}
      >
        <GalleryBanner gallery={gallery} />
        <View className="flex-row gap-2 p-3">
          {PREVIEW_INDEXES.map((index) => (
            <PreviewSlot key={index} tour={shownTours[index]} />
          ))}
        </View>
      </Touchable>
      <View className="flex-row items-center border-t border-divider pl-4 pr-1">
        <Text
          preset="secondary"
          color={gallery.galleryPublished ? 'text' : 'text-muted'}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="flex-1"
        >
          {galleryUrl.replace(/^https?:\/\//, '')}
        </Text>
        <IconButton
          icon="qr-code-outline"
          label="Show QR code"
          variant="plain"
          onPress={() => setIsQrCodeOpen(true)}
        />
        <IconButton
          icon="copy-outline"
          label="Copy address"
          variant="plain"
          onPress={() => copyText(galleryUrl, 'Address copied')}
        />
      </View>
      <QrCodeSheet
        isPublished={gallery.galleryPublished}
        isOpen={isQrCodeOpen}
        onClose={() => setIsQrCodeOpen(false)}
      />
    </Card>
  );
}

function PreviewSlot({ tour }: { tour?: Tour }) {
  return (
    <View className="flex-1 rounded-field bg-surface-muted" style={{ height: THUMBNAIL_HEIGHT }}>
      {tour && (
        <Thumbnail
          url={tour.thumbnailUrl}
          width="100%"
          height={THUMBNAIL_HEIGHT}
          radius={radii.field}
        />
      )}
    </View>
  );
}
