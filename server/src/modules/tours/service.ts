import { eq } from 'drizzle-orm';
import { getOnlyRow, updateRows } from '../../db/queries.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import { NotFoundError } from '../../http/errors.ts';
import { assertClientAssignable } from '../clients/service.ts';
import { enqueueMonitoring } from '../health-checks/enqueue-monitoring.ts';
import { resetMonitoring } from '../health-checks/reset-monitoring.ts';
import { getHostName } from '../links/parse-tour-link.ts';
import { advanceUnsettledRenewals } from '../renewals/unsettled-renewals.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { attachThumbnail } from '../thumbnails/attach-thumbnail.ts';
import { assertTourSlotAvailable, lockEditableTours, matchStudioTours } from './limits.ts';
import { getTour, getTours } from './queries.ts';
import type { NewTour, TourChanges } from './schemas.ts';
import { applyTourChanges, EMPTY_TOUR_FIELDS, getNextGalleryOrder } from './tour-fields.ts';
import { assertLinkUnused, createLinkColumns } from './tour-links.ts';

export async function createTour(context: StudioContext, input: NewTour) {
  const { db, studio, now } = context;
  // The duplicate check comes first, so that a retry after a lost reply finds its own tour.
  await assertLinkUnused(context, input.url);
  await assertTourSlotAvailable(context);
  if (input.clientId) await assertClientAssignable(context, input.clientId);

  const galleryOrder = input.inGallery ? await getNextGalleryOrder(context) : 0;
  const { id } = await db
    .insert(tours)
    .values({
      ...createLinkColumns(input.url, input.host),
      ...applyTourChanges(context, EMPTY_TOUR_FIELDS, input, galleryOrder),
      studioId: studio.id,
      title: input.title,
      notes: input.notes,
      nextCheckAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .returning({ id: tours.id })
    .then(getOnlyRow);
  if (input.thumbnailId) await attachThumbnail(context, id, input.thumbnailId);
  await enqueueMonitoring(db);
  return getTour(context, id);
}

async function writeTourFields(context: StudioContext, rows: TourRow[], changes: TourChanges) {
  const { clientId } = changes;
  if (clientId && rows.some((tour) => tour.clientId !== clientId)) {
    await assertClientAssignable(context, clientId);
  }

  const firstGalleryOrder = changes.inGallery ? await getNextGalleryOrder(context) : 0;
  const updatedTours = rows
    .toSorted((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map((tour, index) => ({
      id: tour.id,
      ...applyTourChanges(context, tour, changes, firstGalleryOrder + index),
      updatedAt: context.now,
    }));
  await updateRows(context.db, tours, updatedTours);
  if (changes.invoiceStatus) await advanceUnsettledRenewals(context.db, updatedTours);
  if (changes.isArchived === false) await enqueueMonitoring(context.db);
}

export async function updateTour(context: StudioContext, tourId: string, changes: TourChanges) {
  const tour = getOnlyRow(await lockEditableTours(context, [tourId]));
  const { title = tour.title, notes, host = tour.host } = changes;
  const newLink = changes.url?.url === tour.url ? undefined : changes.url;
  if (newLink) await assertLinkUnused(context, newLink, tourId);

  await writeTourFields(context, [tour], changes);
  await context.db
    .update(tours)
    .set({
      title,
      notes,
      isTitlePending: tour.isTitlePending && title === tour.title,
      ...(newLink
        ? createLinkColumns(newLink, changes.host)
        : { host, hostName: getHostName(tour.url, host) }),
    })
    .where(eq(tours.id, tourId));
  if (newLink) await resetMonitoring(context, tourId);
  if (changes.thumbnailId) await attachThumbnail(context, tourId, changes.thumbnailId);
  return getTour(context, tourId);
}

export async function updateTours(context: StudioContext, tourIds: string[], changes: TourChanges) {
  await writeTourFields(context, await lockEditableTours(context, tourIds), changes);
  return getTours(context, tourIds);
}

/** Read-only tours can be deleted too. */
export async function deleteTours(context: StudioContext, tourIds: string[]): Promise<void> {
  const condition = matchStudioTours(context, tourIds);
  const lockedTours = await context.db
    .select({ id: tours.id })
    .from(tours)
    .where(condition)
    .orderBy(tours.id)
    .for('update');
  if (lockedTours.length < new Set(tourIds).size) throw new NotFoundError('tour');
  await context.db.delete(tours).where(condition);
}
