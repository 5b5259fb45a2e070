import { and, inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf, updateRows } from '../../db/queries.ts';
import { renewals, type RenewalRow } from '../../db/schema/renewals.ts';
import type { TourRow } from '../../db/schema/tours.ts';
import type { UnsettledRenewal } from '../tours/schemas.ts';
import { isBilled } from '../tours/terms.ts';

type TourInvoice = Pick<TourRow, 'id' | 'invoiceStatus' | 'invoiceTerm'>;

export const renewalInvoiceColumns = {
  id: renewals.id,
  tourId: renewals.tourId,
  previousEnd: renewals.previousEnd,
  newEnd: renewals.newEnd,
  price: renewals.price,
  currency: renewals.currency,
  invoiceStatus: renewals.invoiceStatus,
};

export function isBilledForCurrentTerm(tour: TourInvoice): boolean {
  return isBilled(tour.invoiceStatus) && tour.invoiceTerm === 'current';
}

/** Each tour's renewals that are still to be invoiced or paid, oldest first. */
export async function loadUnsettledRenewals(db: Database, tourIds: string[]) {
  const rows = await db
    .select(renewalInvoiceColumns)
    .from(renewals)
    .where(
      and(
        isAnyOf(renewals.tourId, tourIds),
        inArray(renewals.invoiceStatus, ['to_invoice', 'invoiced']),
      ),
    )
    .orderBy(renewals.sequenceNumber);

  const renewalsByTourId = new Map<string, UnsettledRenewal[]>();
  for (const { tourId, ...renewal } of rows) {
    renewalsByTourId.set(tourId, [...(renewalsByTourId.get(tourId) ?? []), renewal]);
  }
  return renewalsByTourId;
}

/**
 * Undoing a renewal must not erase a bill that was recorded after it, or the term would be billed
 * twice. So the new status also becomes the one that the undo returns to the tour.
 */
export async function writeRenewalStatuses(
  db: Database,
  changes: Pick<RenewalRow, 'id' | 'invoiceStatus'>[],
) {
  const rows = changes.map(({ id, invoiceStatus }) => ({
    id,
    invoiceStatus,
    previousInvoiceStatus: invoiceStatus,
    previousInvoiceTerm: 'next' as const,
  }));
  await updateRows(db, renewals, rows);
}

/**
 * A bill for the current term is the bill of the renewal that began that term, so the latest
 * unsettled renewal takes the tour's status. Returns those renewals as they were before.
 */
export async function advanceUnsettledRenewals(db: Database, changedTours: TourInvoice[]) {
  const billedTours = changedTours.filter(isBilledForCurrentTerm);
  const renewalsByTourId = await loadUnsettledRenewals(
    db,
    billedTours.map((tour) => tour.id),
  );
  const advances = billedTours.flatMap(({ id, invoiceStatus }) => {
    const renewal = renewalsByTourId.get(id)?.at(-1);
    return renewal ? [{ renewal, invoiceStatus }] : [];
  });
  await writeRenewalStatuses(
    db,
    advances.map(({ renewal, invoiceStatus }) => ({ id: renewal.id, invoiceStatus })),
  );
  return advances.map(({ renewal }) => renewal);
}
