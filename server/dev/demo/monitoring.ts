import { eq } from 'drizzle-orm';
import { insertRows, updateRows } from '../../src/db/queries.ts';
import { healthChecks } from '../../src/db/schema/health-checks.ts';
import { studios } from '../../src/db/schema/studios.ts';
import { tours, type TourRow } from '../../src/db/schema/tours.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/clock.ts';
import { classifyPage } from '../../src/modules/health-checks/classify-page.ts';
import {
  CHECK_INTERVAL_MS,
  createInitialHealthState,
  getNextHealthState,
  type CompletedCheck,
} from '../../src/modules/health-checks/health-state.ts';
import { HISTORY_LENGTH } from '../../src/modules/health-checks/store-checks.ts';
import { matchPaidStudios } from '../../src/modules/plans/plans.ts';
import { resizeImage } from '../../src/modules/thumbnails/resize-image.ts';
import { createThumbnail } from '../../src/modules/thumbnails/service.ts';
import { createPageResult, type UrlBehavior } from '../fake-fetcher.ts';
import { ILLUSTRATION_NAMES, renderIllustration, selectIllustration } from '../illustrations.ts';

/** Gives every demo tour a thumbnail, and a check history that leads to its health columns. */
export async function seedMonitoring(dependencies: Dependencies): Promise<void> {
  await seedThumbnails(dependencies);
  await seedCheckHistory(dependencies);
}

async function seedThumbnails(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const demoTours = await db.select().from(tours);
  const illustrations = await Promise.all(
    ILLUSTRATION_NAMES.map(async (name) => ({
      name,
      images: await resizeImage(await renderIllustration(name)),
    })),
  );

  const changes = [];
  for (const { id, studioId, title } of demoTours) {
    const images = illustrations.find(({ name }) => name === selectIllustration(title))?.images;
    if (!images) throw new Error(`No illustration could be rendered for the title "${title}"`);
    changes.push({ id, thumbnailId: await createThumbnail(dependencies, studioId, images) });
  }
  await updateRows(db, tours, changes);
}

async function seedCheckHistory({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const paidTours = await db
    .select({ tour: tours })
    .from(tours)
    .innerJoin(studios, eq(studios.id, tours.studioId))
    .where(matchPaidStudios(now))
    .orderBy(tours.sequenceNumber);
  const histories = paidTours.map(({ tour }, tourIndex) => ({
    id: tour.id,
    checks: createChecks(tour, tourIndex, now),
  }));

  await insertRows(
    db,
    healthChecks,
    histories
      .flatMap(({ checks }) => checks)
      .map(({ tourId, checkedAt, page }) => ({ tourId, checkedAt, ...classifyPage(page) })),
  );
  await updateRows(
    db,
    tours,
    histories.map(({ id, checks }) => ({
      id,
      ...checks.reduce(getNextHealthState, createInitialHealthState(now)),
    })),
  );
}

function createChecks(tour: TourRow, tourIndex: number, now: Date): CompletedCheck[] {
  const latestCheckAgeMs = (20 + 3 * tourIndex) * MINUTE_MS;
  return Array.from({ length: HISTORY_LENGTH }, (_, index) => {
    const laterCheckCount = HISTORY_LENGTH - 1 - index;
    return {
      tourId: tour.id,
      url: tour.url,
      checkedAt: addMilliseconds(now, -latestCheckAgeMs - laterCheckCount * CHECK_INTERVAL_MS),
      page: createPageResult(tour.url, selectBehavior(tour, tourIndex, laterCheckCount)),
    };
  });
}

function selectBehavior(tour: TourRow, tourIndex: number, laterCheckCount: number): UrlBehavior {
  if (tour.health === 'offline' && laterCheckCount < 3) return 'not_found';
  if (tour.isSoft404 && laterCheckCount < 3) return 'soft_404';
  if (tour.url.startsWith('https://challenge.example/') && laterCheckCount < 6) return 'challenge';
  return tourIndex % 7 === 0 && laterCheckCount === 6 ? 'timeout' : 'live';
}
