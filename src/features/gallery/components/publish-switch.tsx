import { useMe } from '@/api/account';
import { SwitchRow } from '@/components';

import { type Gallery, useUpdateGallery } from '../queries';

export function PublishSwitch({ gallery, disabled }: { gallery: Gallery; disabled: boolean }) {
  const isOwner = useMe().data.role === 'owner';
  const updateGallery = useUpdateGallery();
  const isPublished = updateGallery.isPending
    ? updateGallery.variables.galleryPublished === true
    : gallery.galleryPublished;
  const visibility = isPublished ? 'Anyone with the link can see it' : 'Nobody can see it yet';

  return (
    <SwitchRow
      label="Published"
      description={isOwner ? visibility : `${visibility}. Only the owner can change this.`}
      value={isPublished}
      disabled={disabled || !isOwner}
      onValueChange={(galleryPublished) => updateGallery.mutate({ galleryPublished })}
    />
  );
}
