import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { insertRows, isAnyOf, updateRows } from '../../db/queries.ts';
import { renewals, type RenewalRow } from '../../db/schema/renewals.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError, createFieldError, NotFoundError } from '../../http/errors.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { lockEditableTours } from '../tours/limits.ts';
import { getTour } from '../tours/queries.ts';
import { getNextTermEndDate, getRenewalInvoiceStatus } from '../tours/terms.ts';
import type { Renewal, RenewalRequest } from './schemas.ts';
import { renewalInvoiceColumns } from './unsettled-renewals.ts';

function selectRenewals({ db }: StudioContext, condition: SQL): Promise<Renewal[]> {
  return db
    .select({
      ...renewalInvoiceColumns,
      createdBy: renewals.createdBy,
      createdByName: users.displayName,
      createdAt: renewals.createdAt,
    })
    .from(renewals)
    .leftJoin(users, eq(users.id, renewals.createdBy))
    .where(condition)
    .orderBy(desc(renewals.sequenceNumber));
}

export async function listRenewals(context: StudioContext, tourId: string) {
  const tour = await getTour(context, tourId);
  return selectRenewals(context, eq(renewals.tourId, tour.id));
}

/** Refuses with 404 unless every id is a renewal of the studio. */
export async function loadRenewals({ db, studio }: StudioContext, renewalIds: string[]) {
  const rows = await db
    .select(getTableColumns(renewals))
    .from(renewals)
    .innerJoin(tours, eq(tours.id, renewals.tourId))
    .where(and(eq(tours.studioId, studio.id), isAnyOf(renewals.id, renewalIds)));
  if (rows.length < new Set(renewalIds).size) throw new NotFoundError('renewal');
  return rows;
}

export function createTermEndChangedError({ title }: TourRow): ApiError {
  const detail = `'${title}' has already been renewed, or its end date has changed.`;
  return new ApiError(409, 'term_end_changed', detail);
}

function planRenewal(context: StudioContext, tour: TourRow, request?: RenewalRequest) {
  // A second tap, or a teammate's, carries an end date that the first has already replaced.
  if (tour.termEndDate !== request?.previousEnd) throw createTermEndChangedError(tour);
  const termMonths = request.termMonths ?? tour.termMonths;
  const newEnd = getNextTermEndDate({ ...tour, termMonths });
  if (!newEnd) throw createFieldError('termMonths', `'${tour.title}' needs a term length.`);

  const renewal = {
    id: randomUUID(),
    tourId: tour.id,
    previousEnd: request.previousEnd,
    newEnd,
    price: tour.renewalPrice,
    currency: tour.currency,
    invoiceStatus: request.invoiceStatus ?? getRenewalInvoiceStatus(tour),
    previousInvoiceStatus: tour.invoiceStatus,
    previousInvoiceTerm: tour.invoiceTerm,
    previousTermEndSetOn: tour.termEndSetOn,
    createdBy: context.member.userId,
    createdAt: context.now,
  };
  const renewedTour = {
    id: tour.id,
    termEndDate: newEnd,
    termEndSetOn: context.studio.today,
    termMonths,
    invoiceStatus: 'to_invoice',
    invoiceTerm: 'next',
    updatedAt: context.now,
  } as const;
  return { renewal, renewedTour };
}

export async function renewTours(context: StudioContext, requests: RenewalRequest[]) {
  const requestByTourId = new Map(requests.map((request) => [request.tourId, request]));
  const lockedTours = await lockEditableTours(context, [...requestByTourId.keys()]);
  const plans = lockedTours.map((tour) => planRenewal(context, tour, requestByTourId.get(tour.id)));
  const newRenewals = plans.map((plan) => plan.renewal);
  const renewedTours = plans.map((plan) => plan.renewedTour);

  await insertRows(context.db, renewals, newRenewals);
  await updateRows(context.db, tours, renewedTours);
  const renewalIds = newRenewals.map((renewal) => renewal.id);
  return selectRenewals(context, isAnyOf(renewals.id, renewalIds));
}

async function assertUndoable(context: StudioContext, undoneRenewals: RenewalRow[]) {
  const tourIds = undoneRenewals.map((renewal) => renewal.tourId);
  const lockedTours = await lockEditableTours(context, tourIds);
  const termEndByTourId = new Map(lockedTours.map((tour) => [tour.id, tour.termEndDate]));
  const latestRenewals = await context.db
    .selectDistinctOn([renewals.tourId], { id: renewals.id })
    .from(renewals)
    .where(isAnyOf(renewals.tourId, tourIds))
    .orderBy(renewals.tourId, desc(renewals.sequenceNumber));
  const latestRenewalIds = new Set(latestRenewals.map((renewal) => renewal.id));

  for (const { id, tourId, newEnd } of undoneRenewals) {
    if (!latestRenewalIds.has(id) || termEndByTourId.get(tourId) !== newEnd) {
      const detail = 'The end date has changed since this renewal, so it cannot be undone.';
      throw new ApiError(409, 'term_end_changed', detail);
    }
  }
}

/** Returns the ids of the restored tours. */
export async function undoRenewals(context: StudioContext, renewalIds: string[]) {
  const undoneRenewals = await loadRenewals(context, renewalIds);
  await assertUndoable(context, undoneRenewals);

  const restoredTours = undoneRenewals.map((renewal) => ({
    id: renewal.tourId,
    termEndDate: renewal.previousEnd,
    termEndSetOn: renewal.previousTermEndSetOn,
    invoiceStatus: renewal.previousInvoiceStatus,
    invoiceTerm: renewal.previousInvoiceTerm,
    updatedAt: context.now,
  }));
  await updateRows(context.db, tours, restoredTours);
  await context.db.delete(renewals).where(isAnyOf(renewals.id, renewalIds));
  return restoredTours.map((tour) => tour.id);
}
