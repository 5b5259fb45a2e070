import { desc, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { healthChecks } from '../../db/schema/health-checks.ts';
import { tours } from '../../db/schema/tours.ts';
import { ApiError } from '../../http/errors.ts';
import { assertPaidFeature } from '../plans/plans.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { lockEditableTours } from '../tours/limits.ts';
import { getTour } from '../tours/queries.ts';
import { checkTour } from './check-tour.ts';
import { classifyPage } from './classify-page.ts';
import { storeChecks } from './store-checks.ts';

const FEATURE_NAME = 'Link checks';

export async function listHealthChecks(context: StudioContext, tourId: string) {
  await getTour(context, tourId);
  assertPaidFeature(context.studio, FEATURE_NAME);
  const rows = await context.db
    .select()
    .from(healthChecks)
    .where(eq(healthChecks.tourId, tourId))
    .orderBy(desc(healthChecks.id));
  return rows.map((row) => ({ ...row, id: String(row.id), ok: row.result === 'ok' }));
}

export async function checkTourNow(context: StudioContext, tourId: string) {
  const tour = await getTour(context, tourId);
  assertPaidFeature(context.studio, FEATURE_NAME);
  if (tour.isArchived) {
    throw new ApiError(409, 'tour_archived', 'Archived tours are not checked. Restore it first.');
  }

  const check = await checkTour(context, tour);
  await storeChecks(context.db, [check]);
  return { ...classifyPage(check.page), tour: await getTour(context, tourId) };
}

/** "Looks fine": the page that raised the soft 404 becomes the one that checks compare with. */
export async function acceptCurrentPage(context: StudioContext, tourId: string) {
  const { suspectPage } = getOnlyRow(await lockEditableTours(context, [tourId]));
  assertPaidFeature(context.studio, FEATURE_NAME);
  await context.db
    .update(tours)
    .set({ acceptedPage: suspectPage ?? undefined, suspectPage: null, isSoft404: false })
    .where(eq(tours.id, tourId));
  return getTour(context, tourId);
}
