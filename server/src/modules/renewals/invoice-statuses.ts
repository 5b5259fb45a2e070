import { updateRows } from '../../db/queries.ts';
import { renewals } from '../../db/schema/renewals.ts';
import { tours } from '../../db/schema/tours.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { lockEditableTours } from '../tours/limits.ts';
import { getTours } from '../tours/queries.ts';
import type { UnsettledRenewal } from '../tours/schemas.ts';
import { getInvoiceTerm } from '../tours/terms.ts';
import type { InvoiceStatusChanges } from './schemas.ts';
import { loadRenewals } from './service.ts';
import {
  advanceUnsettledRenewals,
  isBilledForCurrentTerm,
  loadUnsettledRenewals,
  type TourInvoice,
} from './unsettled-renewals.ts';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** A tour that was invoiced for the current term shares that invoice with its latest renewal. */
function sharesInvoice(tour: TourInvoice, renewal?: UnsettledRenewal): renewal is UnsettledRenewal {
  return isBilledForCurrentTerm(tour) && renewal?.invoiceStatus === tour.invoiceStatus;
}

/** Returns the affected tours, and the changes that restore every status that this call set. */
export async function setInvoiceStatuses(context: StudioContext, changes: InvoiceStatusChanges) {
  const { db, studio, now } = context;
  const tourChangeById = indexById(changes.tours);
  const renewalChangeById = indexById(changes.renewals);
  const previousRenewals = await loadRenewals(context, [...renewalChangeById.keys()]);
  const tourIds = [...tourChangeById.keys(), ...previousRenewals.map(({ tourId }) => tourId)];
  const previousTours = await lockEditableTours(context, tourIds);
  const unsettledByTourId = await loadUnsettledRenewals(db, tourIds);

  const updatedTours = previousTours.map((tour) => {
    const latestRenewal = unsettledByTourId.get(tour.id)?.at(-1);
    const sharedChange = sharesInvoice(tour, latestRenewal)
      ? renewalChangeById.get(latestRenewal.id)
      : undefined;
    const ownChange = tourChangeById.get(tour.id);
    const { invoiceStatus } = ownChange ?? sharedChange ?? tour;
    const invoiceTerm = ownChange
      ? (ownChange.invoiceTerm ?? getInvoiceTerm(studio, { ...tour, invoiceStatus }))
      : tour.invoiceTerm;
    return { id: tour.id, invoiceStatus, invoiceTerm, updatedAt: now };
  });
  await updateRows(db, tours, updatedTours);
  const advancedRenewals = await advanceUnsettledRenewals(
    db,
    updatedTours.filter(({ id }) => tourChangeById.has(id) && !tourChangeById.get(id)?.invoiceTerm),
  );
  await updateRows(db, renewals, [...renewalChangeById.values()]);

  const undo: InvoiceStatusChanges = {
    tours: previousTours.map(({ id, invoiceStatus, invoiceTerm }) => ({
      id,
      invoiceStatus,
      invoiceTerm,
    })),
    renewals: [...previousRenewals, ...advancedRenewals].map(({ id, invoiceStatus }) => ({
      id,
      invoiceStatus,
    })),
  };
  return { tours: await getTours(context, tourIds), undo };
}
