import { and, eq } from 'drizzle-orm';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { slugSchema } from '../studios/schemas.ts';
import { getGalleryUrl } from '../studios/service.ts';

const TOURS_PER_PAGE = 120;

/** The only data that the public page can show. Null unless the page exists and is published. */
export async function findPublicGallery({ db, config }: Dependencies, slug: string, page: number) {
  if (!slugSchema.safeParse(slug).success) return null;
  const [studio] = await db
    .select({
      id: studios.id,
      name: studios.name,
      headline: studios.galleryHeadline,
      accentHex: studios.accentHex,
    })
    .from(studios)
    .where(and(eq(studios.slug, slug), eq(studios.galleryPublished, true)));
  if (!studio) return null;

  const isShown = and(
    eq(tours.studioId, studio.id),
    eq(tours.inGallery, true),
    eq(tours.isArchived, false),
  );
  const tourCount = await db.$count(tours, isShown);
  const pageCount = Math.max(1, Math.ceil(tourCount / TOURS_PER_PAGE));
  if (page > pageCount) return null;

  return {
    studioName: studio.name,
    headline: studio.headline,
    accentHex: studio.accentHex,
    url: getGalleryUrl(config, slug),
    tourCount,
    page,
    pageCount,
    tours: await db
      .select({
        title: tours.title,
        hostName: tours.hostName,
        url: tours.url,
        thumbnailId: tours.thumbnailId,
      })
      .from(tours)
      .where(isShown)
      .orderBy(tours.galleryOrder, tours.sequenceNumber)
      .limit(TOURS_PER_PAGE)
      .offset((page - 1) * TOURS_PER_PAGE),
  };
}

export type PublicGallery = NonNullable<Awaited<ReturnType<typeof findPublicGallery>>>;
