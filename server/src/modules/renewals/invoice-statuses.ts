import { isAnyOf, updateRows } from '../../db/queries.ts';
import type { RenewalRow } from '../../db/schema/renewals.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { lockEditableTours } from '../tours/limits.ts';
import { getTours } from '../tours/queries.ts';
import type { UnsettledRenewal } from '../tours/schemas.ts';
import { getInvoiceTerm } from '../tours/terms.ts';
import type { InvoiceStatusChanges } from './schemas.ts';
import { createTermEndChangedError, loadRenewals } from './service.ts';
import {
  advanceUnsettledRenewals,
  isBilledForCurrentTerm,
  loadUnsettledRenewals,
  writeRenewalStatuses,
} from './unsettled-renewals.ts';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** A tour's bill for the current term and the renewal that it advanced are one invoice. */
function isSameInvoice(tour: TourRow, renewal: RenewalRow, unsettled: UnsettledRenewal[] = []) {
  const isLatest = renewal.id === unsettled.at(-1)?.id || renewal.newEnd === tour.termEndDate;
  return isLatest && isBilledForCurrentTerm(tour) && renewal.invoiceStatus === tour.invoiceStatus;
}

/** Also sets the status of each tour that has the same invoice as its changed renewal. */
async function setRenewalStatuses(
  { db }: StudioContext,
  previousTours: TourRow[],
  previousRenewals: RenewalRow[],
  changes: InvoiceStatusChanges['renewals'],
) {
  const changeById = indexById(changes);
  const tourById = indexById(previousTours);
  const unsettledByTourId = await loadUnsettledRenewals(db, [...tourById.keys()]);
  const updatedTours = previousRenewals.flatMap((renewal) => {
    const tour = tourById.get(renewal.tourId);
    const isShared = tour && isSameInvoice(tour, renewal, unsettledByTourId.get(tour.id));
    return isShared
      ? { id: tour.id, invoiceStatus: changeById.get(renewal.id)?.invoiceStatus }
      : [];
  });
  await updateRows(db, tours, updatedTours);
  await writeRenewalStatuses(db, changes);
}

/** Returns the renewals that these statuses advanced, as they were before. */
async function setTourStatuses(
  { db, studio }: StudioContext,
  previousTours: TourRow[],
  changes: InvoiceStatusChanges['tours'],
) {
  const changeById = indexById(changes);
  const updatedTours = previousTours.flatMap((tour) => {
    const change = changeById.get(tour.id);
    if (!change) return [];
    // After a renewal, the status would apply to the term that follows the intended one.
    if (change.termEndDate !== undefined && change.termEndDate !== tour.termEndDate) {
      throw createTermEndChangedError(tour);
    }
    const { invoiceStatus } = change;
    const invoiceTerm = change.invoiceTerm ?? getInvoiceTerm(studio, { ...tour, invoiceStatus });
    return { id: tour.id, invoiceStatus, invoiceTerm };
  });
  await updateRows(db, tours, updatedTours);

  const toursWithInferredTerm = updatedTours.filter(({ id }) => !changeById.get(id)?.invoiceTerm);
  return advanceUnsettledRenewals(db, toursWithInferredTerm);
}

function createUndo(
  previousTours: TourRow[],
  previousRenewals: UnsettledRenewal[],
): InvoiceStatusChanges {
  return {
    tours: previousTours.map(({ id, invoiceStatus, invoiceTerm, termEndDate }) => ({
      id,
      invoiceStatus,
      invoiceTerm,
      termEndDate,
    })),
    renewals: previousRenewals.map(({ id, invoiceStatus }) => ({ id, invoiceStatus })),
  };
}

/** Returns the affected tours, and the changes that restore every status that this call set. */
export async function setInvoiceStatuses(context: StudioContext, changes: InvoiceStatusChanges) {
  const renewalIds = changes.renewals.map((change) => change.id);
  const previousRenewals = await loadRenewals(context, renewalIds);
  const tourIds = [
    ...changes.tours.map((change) => change.id),
    ...previousRenewals.map((renewal) => renewal.tourId),
  ];
  const previousTours = await lockEditableTours(context, tourIds);

  await setRenewalStatuses(context, previousTours, previousRenewals, changes.renewals);
  const advancedRenewals = await setTourStatuses(context, previousTours, changes.tours);
  await context.db.update(tours).set({ updatedAt: context.now }).where(isAnyOf(tours.id, tourIds));

  // For a renewal that was both set and advanced, the entry of previousRenewals wins.
  const restoredRenewals = [...indexById([...advancedRenewals, ...previousRenewals]).values()];
  return {
    tours: await getTours(context, tourIds),
    undo: createUndo(previousTours, restoredRenewals),
  };
}
