import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { thumbnails } from '../../db/schema/thumbnails.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../lib/clock.ts';
import type { ThumbnailImages } from './resize-image.ts';

/** A link preview stores its thumbnail before the user saves the tour. */
const UNUSED_RETENTION_MS = DAY_MS;

export async function createThumbnail(
  { db, clock }: Dependencies,
  studioId: string,
  images: ThumbnailImages,
): Promise<string> {
  const rows = await db
    .insert(thumbnails)
    .values({ studioId, ...images, createdAt: clock.now() })
    .returning({ id: thumbnails.id });
  return getOnlyRow(rows).id;
}

export async function findThumbnailImage(
  db: Database,
  thumbnailId: string,
  size: 'large' | 'small',
): Promise<Buffer | undefined> {
  const [thumbnail] = await db
    .select({ image: size === 'small' ? thumbnails.smallImage : thumbnails.largeImage })
    .from(thumbnails)
    .where(eq(thumbnails.id, thumbnailId));
  return thumbnail?.image;
}

export async function deleteUnusedThumbnails({ db, clock }: Dependencies): Promise<void> {
  const toursUsingThumbnail = db
    .select({ id: tours.id })
    .from(tours)
    .where(eq(tours.thumbnailId, thumbnails.id));
  await db
    .delete(thumbnails)
    .where(
      and(
        lt(thumbnails.createdAt, addMilliseconds(clock.now(), -UNUSED_RETENTION_MS)),
        notExists(toursUsingThumbnail),
      ),
    );
}
