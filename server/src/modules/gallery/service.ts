import { and, eq } from 'drizzle-orm';
import { updateRows } from '../../db/queries.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { getGalleryUrl } from '../studios/service.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { matchStudioTours } from '../tours/limits.ts';
import { getAccentTextHex } from './accent.ts';
import type { Gallery, GalleryChanges } from './schemas.ts';

export function getGallery({ config, studio }: StudioContext): Gallery {
  return {
    galleryPublished: studio.galleryPublished,
    galleryHeadline: studio.galleryHeadline,
    accentHex: studio.accentHex,
    accentTextHex: getAccentTextHex(studio.accentHex),
    galleryUrl: getGalleryUrl(config, studio.slug),
  };
}

export async function updateGallery(context: StudioContext, changes: GalleryChanges) {
  const { db, studio, member } = context;
  const { galleryPublished = studio.galleryPublished } = changes;
  if (galleryPublished !== studio.galleryPublished && member.role !== 'owner') {
    throw new ForbiddenError("Only the studio's owner can publish or unpublish the gallery.");
  }
  await db
    .update(studios)
    .set({ ...changes, galleryPublished })
    .where(eq(studios.id, studio.id));
  return getGallery({ ...context, studio: { ...studio, ...changes } });
}

/** Gallery tours that tourIds omits, such as one that a teammate just added, follow in their order. */
export async function reorderGallery(context: StudioContext, tourIds: string[]): Promise<void> {
  const { db, studio } = context;
  const tourCount = await db.$count(tours, matchStudioTours(context, tourIds));
  if (tourCount < new Set(tourIds).size) throw new NotFoundError('tour');

  const galleryTours = await db
    .select({ id: tours.id, galleryOrder: tours.galleryOrder })
    .from(tours)
    .where(and(eq(tours.studioId, studio.id), eq(tours.inGallery, true)))
    .orderBy(tours.id)
    .for('no key update');
  const indexByTourId = new Map(tourIds.map((tourId, index) => [tourId, index]));
  const getIndex = (tourId: string) => indexByTourId.get(tourId) ?? tourIds.length;

  const movedTours = galleryTours
    .sort((a, b) => getIndex(a.id) - getIndex(b.id) || a.galleryOrder - b.galleryOrder)
    .flatMap(({ id, galleryOrder }, index) =>
      galleryOrder === index ? [] : [{ id, galleryOrder: index }],
    );
  await updateRows(db, tours, movedTours);
}
