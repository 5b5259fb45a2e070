import { useState } from 'react';

import { Card, FieldGroup, PressableField } from '@/components';

import type { Gallery } from '../queries';
import { GalleryBanner } from './gallery-banner';
import { GalleryTextSheet } from './gallery-text-sheet';

export function HeadlineField({ gallery, disabled }: { gallery: Gallery; disabled: boolean }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FieldGroup>
        <PressableField
          label="Headline"
          value={gallery.galleryHeadline || null}
          placeholder="Add a headline"
          icon="create-outline"
          disabled={disabled}
          onPress={() => setIsEditing(true)}
        />
      </FieldGroup>
      <GalleryTextSheet
        gallery={gallery}
        name="galleryHeadline"
        title="Gallery headline"
        subtitle="The first thing that visitors read."
        fieldProps={{ label: 'Headline text', placeholder: 'Spaces you can walk through' }}
        renderPreview={(text) => (
          <Card isPadded={false}>
            <GalleryBanner gallery={{ ...gallery, galleryHeadline: text.trim() }} />
          </Card>
        )}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
