import { renderIllustration } from '../dev/illustrations.ts';
import { thumbnails } from '../src/db/schema/thumbnails.ts';
import { resizeImage } from '../src/modules/thumbnails/resize-image.ts';
import { context } from './context.ts';
import { createOwner } from './factories.ts';

export const GALLERY_PATH = '/g/north-lens';

export function createGalleryOwner(studioColumns = {}) {
  return createOwner({ slug: 'north-lens', galleryPublished: true, ...studioColumns });
}

export async function insertThumbnail(owner, illustrationName = 'loft') {
  const images = await resizeImage(await renderIllustration(illustrationName));
  const [thumbnail] = await context.db
    .insert(thumbnails)
    .values({ ...images, studioId: owner.studioId, createdAt: context.clock.now() })
    .returning();
  return thumbnail.id;
}
