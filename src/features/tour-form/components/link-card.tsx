import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  FieldMessage,
  IconCircle,
  Skeleton,
  Text,
  TextButton,
  Thumbnail,
} from '@/components';
import { useTour } from '@/features/tours/queries';
import type { Tour } from '@/features/tours/types';
import { radii } from '@/theme/tokens';

import type { LinkLookup } from '../use-link-lookup';

const IMAGE_SIZE = { width: 84, height: 60 };

interface LinkCardLayoutProps {
  image: ReactNode;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

function LinkCardLayout({ image, title, action, children }: LinkCardLayoutProps) {
  return (
    <Card isPadded={false} className="flex-row items-center gap-3 p-2.5">
      {image}
      <View className="flex-1 gap-0.5">
        <Text preset="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
      {action}
    </Card>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text preset="secondary" color="text-muted">
      {text}
    </Text>
  );
}

function DuplicateCard({ tourId, title }: { tourId: string; title: string }) {
  const navigation = useNavigation();
  const { data: tour } = useTour(tourId);
  return (
    <LinkCardLayout
      image={<Thumbnail url={tour?.thumbnailUrl ?? null} {...IMAGE_SIZE} />}
      title={title}
      action={
        <TextButton
          label="Open"
          aria-label={`Open ${title}`}
          className="pr-1"
          onPress={() => navigation.navigate('TourDetail', { tourId })}
        />
      }
    >
      <FieldMessage
        tone="warning"
        message={tour?.isArchived ? 'In your archive' : 'Already added'}
      />
    </LinkCardLayout>
  );
}

interface LinkCardProps {
  lookup: LinkLookup;
  editedTour?: Tour;
  /** Set only while the clipboard holds a link that can be offered. */
  onPaste?: () => void;
}

/** Always present and of one height, so that the fields below do not move while the user types. */
export function LinkCard({ lookup, editedTour, onPaste }: LinkCardProps) {
  const { link, preview, duplicate } = lookup;

  if (duplicate) return <DuplicateCard tourId={duplicate.id} title={duplicate.title} />;

  if (lookup.isPending) {
    return (
      <LinkCardLayout
        image={<Skeleton {...IMAGE_SIZE} radius={radii.button} />}
        title="Looking up the tour…"
      >
        <Caption text="You can fill in the rest meanwhile." />
      </LinkCardLayout>
    );
  }

  if (link && lookup.hasNewLink) {
    const isFound = Boolean(preview?.title ?? preview?.thumbnailUrl);
    return (
      <LinkCardLayout
        image={<Thumbnail url={preview?.thumbnailUrl ?? null} {...IMAGE_SIZE} />}
        title={preview?.title ?? link.hostName}
      >
        {isFound ? (
          <FieldMessage tone="success" message={`Found on ${link.hostName}`} />
        ) : (
          <Caption text="No preview. You can still save it." />
        )}
      </LinkCardLayout>
    );
  }

  if (onPaste) {
    return (
      <LinkCardLayout
        image={<IconCircle name="clipboard-outline" tone="primary" size={IMAGE_SIZE.height} />}
        title="You copied a link"
        action={
          <TextButton
            label="Paste"
            aria-label="Paste the copied link"
            className="pr-1"
            onPress={onPaste}
          />
        }
      >
        <Caption text="Use it for this tour?" />
      </LinkCardLayout>
    );
  }

  return (
    <LinkCardLayout
      image={<Thumbnail url={editedTour?.thumbnailUrl ?? null} {...IMAGE_SIZE} />}
      title={editedTour?.title ?? 'Start with the link'}
    >
      <Caption text={editedTour?.hostName ?? 'The title and picture fill in.'} />
    </LinkCardLayout>
  );
}
