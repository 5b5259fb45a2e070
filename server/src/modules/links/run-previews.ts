import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/client.ts';
import { isAnyOf, updateRows } from '../../db/queries.ts';
import { isPreviewMissing } from '../../db/schema/monitoring.ts';
import { thumbnails } from '../../db/schema/thumbnails.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/clock.ts';
import { fetchPreview, type Preview } from './fetch-preview.ts';
import { processDueTours, type ClaimedTour, type TourJob } from './process-due-tours.ts';

/** Each preview can hold an image of up to 10 MB. */
const MAX_CONCURRENT_PREVIEWS = 15;
const RETRY_DELAYS_MS = [15 * MINUTE_MS, 6 * HOUR_MS, DAY_MS, 7 * DAY_MS];

type TourPreview = ClaimedTour & Preview;

/** Fills in the missing thumbnails and pending titles, on every plan. */
export function runPreviews(dependencies: Dependencies, abortSignal?: AbortSignal) {
  const { db, clock, fetcher } = dependencies;
  const job: TourJob<TourPreview> = {
    dueField: 'nextPreviewAt',
    getCondition: () => isPreviewMissing,
    maxConcurrency: MAX_CONCURRENT_PREVIEWS,
    processTour: async (tour) => ({ ...tour, ...(await fetchPreview(fetcher, tour.url)) }),
    storeResults: (previews) => db.transaction((tx) => storePreviews(tx, previews, clock.now())),
  };
  return processDueTours(dependencies, job, abortSignal);
}

async function storePreviews(tx: Database, previews: TourPreview[], now: Date): Promise<void> {
  const previewsByTourId = new Map(previews.map((preview) => [preview.id, preview]));
  const lockedTours = await tx
    .select()
    .from(tours)
    .where(isAnyOf(tours.id, [...previewsByTourId.keys()]))
    .orderBy(tours.id)
    .for('no key update');

  const changes = lockedTours.flatMap((tour) => {
    const preview = previewsByTourId.get(tour.id);
    return preview?.url === tour.url ? [applyPreview(tour, preview, now)] : [];
  });
  const newThumbnails = changes.flatMap(({ thumbnail }) => thumbnail ?? []);
  if (newThumbnails.length > 0) await tx.insert(thumbnails).values(newThumbnails);
  await updateRows(
    tx,
    tours,
    changes.map(({ fields }) => fields),
  );
}

/** Fills only what is still missing: the user may have edited the tour during the request. */
function applyPreview(tour: TourRow, { title, images, isComplete }: Preview, now: Date) {
  const thumbnail =
    images && !tour.thumbnailId
      ? { id: randomUUID(), studioId: tour.studioId, ...images, createdAt: now }
      : undefined;
  const retryDelayMs = isComplete ? undefined : RETRY_DELAYS_MS[tour.previewAttemptCount];
  const fields = {
    id: tour.id,
    title: tour.isTitlePending && title ? title : tour.title,
    isTitlePending: tour.isTitlePending && !title,
    thumbnailId: thumbnail?.id ?? tour.thumbnailId,
    nextPreviewAt: retryDelayMs === undefined ? null : addMilliseconds(now, retryDelayMs),
    previewAttemptCount: tour.previewAttemptCount + 1,
  };
  return { thumbnail, fields };
}
