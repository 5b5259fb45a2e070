import { and, eq } from 'drizzle-orm';
import { tours } from '../../db/schema/tours.ts';
import { ApiError } from '../../http/errors.ts';
import { hashToken } from '../../lib/tokens.ts';
import { getHostName, type TourLink } from '../links/parse-tour-link.ts';
import type { StudioContext } from '../studios/studio-context.ts';

export function createLinkColumns(link: TourLink, host = link.host) {
  const hostName = getHostName(link.url, host);
  return { url: link.url, urlKeyHash: hashToken(link.urlKey), host, hostName };
}

export async function findTourByLink({ db, studio }: StudioContext, link: TourLink) {
  const [tour] = await db
    .select({ id: tours.id, title: tours.title, isArchived: tours.isArchived })
    .from(tours)
    .where(and(eq(tours.studioId, studio.id), eq(tours.urlKeyHash, hashToken(link.urlKey))));
  return tour ?? null;
}

export async function assertLinkUnused(context: StudioContext, link: TourLink, ownTourId?: string) {
  const existingTour = await findTourByLink(context, link);
  if (!existingTour || existingTour.id === ownTourId) return;
  const location = existingTour.isArchived ? 'your archive' : 'your list';
  const detail = `This tour is already in ${location} as '${existingTour.title}'.`;
  throw new ApiError(409, 'duplicate_tour', detail, { existingTour });
}
