import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../db/queries.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import { NotFoundError } from '../../http/errors.ts';
import { PlanLimitError } from '../plans/plans.ts';
import type { StudioContext } from '../studios/studio-context.ts';

export async function countAvailableTourSlots({ db, studio }: StudioContext): Promise<number> {
  if (studio.tourLimit === null) return Infinity;
  return Math.max(0, studio.tourLimit - (await db.$count(tours, eq(tours.studioId, studio.id))));
}

export async function assertTourSlotAvailable(context: StudioContext): Promise<void> {
  if ((await countAvailableTourSlots(context)) > 0) return;
  const { plan, tourLimit } = context.studio;
  const planName = plan === 'free' ? 'free' : 'Pro';
  throw new PlanLimitError('tour_limit', `You have used all ${tourLimit} ${planName} tours.`);
}

/** Tours up to the plan's limit stay editable: active before archived, then oldest first. */
export async function loadReadOnlyPredicate({ db, studio }: StudioContext) {
  if (studio.isReadOnly || studio.tourLimit === null) return () => studio.isReadOnly;
  const editableTours = await db
    .select({ id: tours.id })
    .from(tours)
    .where(eq(tours.studioId, studio.id))
    .orderBy(tours.isArchived, tours.sequenceNumber)
    .limit(studio.tourLimit);
  const editableTourIds = new Set(editableTours.map((tour) => tour.id));
  return (tourId: string) => !editableTourIds.has(tourId);
}

export function matchStudioTours({ studio }: StudioContext, tourIds: string[]) {
  return and(eq(tours.studioId, studio.id), isAnyOf(tours.id, tourIds));
}

/** Refuses with 404 unless every id is a tour of the studio, and with 402 if any is read-only. */
export async function lockEditableTours(
  context: StudioContext,
  tourIds: string[],
): Promise<TourRow[]> {
  // Every writer of several tours locks them in id order, so that none can deadlock.
  const rows = await context.db
    .select()
    .from(tours)
    .where(matchStudioTours(context, tourIds))
    .orderBy(tours.id)
    .for('no key update');
  if (rows.length < new Set(tourIds).size) throw new NotFoundError('tour');

  const isReadOnly = await loadReadOnlyPredicate(context);
  const readOnlyTour = rows.find((tour) => isReadOnly(tour.id));
  if (readOnlyTour) {
    const detail = `'${readOnlyTour.title}' is over your plan's tour limit, so it is read-only.`;
    throw new PlanLimitError('tour_read_only', detail);
  }
  return rows;
}
