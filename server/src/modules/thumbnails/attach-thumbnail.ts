import { and, eq } from 'drizzle-orm';
import { thumbnails } from '../../db/schema/thumbnails.ts';
import { tours } from '../../db/schema/tours.ts';
import type { StudioContext } from '../studios/studio-context.ts';

/** Ignores a thumbnail that was pruned or is another studio's: the tour then gets a new preview. */
export async function attachThumbnail(
  { db, studio }: StudioContext,
  tourId: string,
  thumbnailId: string,
): Promise<void> {
  const [thumbnail] = await db
    .select({ id: thumbnails.id })
    .from(thumbnails)
    .where(and(eq(thumbnails.id, thumbnailId), eq(thumbnails.studioId, studio.id)))
    .for('key share');
  if (thumbnail) await db.update(tours).set({ thumbnailId }).where(eq(tours.id, tourId));
}
