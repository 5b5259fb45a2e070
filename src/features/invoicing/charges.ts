import type { Attention, RankedTour } from '@/features/tours/attention';
import { getRecordedPrice, getRenewalPrice } from '@/features/tours/price';
import type { Tour, UnsettledRenewal } from '@/features/tours/types';
import { groupBy } from '@/lib/group-by';
import { type Money, sumByCurrency } from '@/lib/money';

/** One term of one tour. It is backed by `renewal`, or by the tour's own status if that is null. */
export type Charge = {
  id: string;
  tour: Tour;
  attention: Attention;
  renewal: UnsettledRenewal | null;
  price: Money | null;
};

/** The stages of a charge. Each charge is in at most one, so no total counts it twice. */
export type ChargeStage =
  'toInvoice' | 'unbilledRenewals' | 'staleStatuses' | 'unpaidInvoices' | 'paidNotRenewed';

export type Charges = Record<ChargeStage, Charge[]>;

export type ClientGroup = {
  key: string;
  clientId: string | null;
  clientName: string | null;
  isReadOnly: boolean;
  charges: Charge[];
  totals: Money[];
};

/** Sorts every open charge of `rankedTours` into its stage, keeping their order. */
export function collectCharges(rankedTours: Pick<RankedTour, 'tour' | 'attention'>[]): Charges {
  const charges: Charges = {
    toInvoice: [],
    unbilledRenewals: [],
    staleStatuses: [],
    unpaidInvoices: [],
    paidNotRenewed: [],
  };

  for (const { tour, attention } of rankedTours) {
    for (const renewal of tour.unsettledRenewals) {
      const stage = renewal.invoiceStatus === 'invoiced' ? 'unpaidInvoices' : 'unbilledRenewals';
      // A renewal that was logged without a price takes the price that the tour has now.
      const price = getRecordedPrice(renewal) ?? getRenewalPrice(tour);
      charges[stage].push({ id: renewal.id, tour, attention, renewal, price });
    }

    const stage = getTourStage(tour, attention);
    if (stage) {
      const price = getRenewalPrice(tour);
      charges[stage].push({ id: tour.id, tour, attention, renewal: null, price });
    }
  }
  return charges;
}

function getTourStage(tour: Tour, attention: Attention): ChargeStage | null {
  if (attention.isToInvoice) return 'toInvoice';
  if (attention.isInvoiceStatusStale) return 'staleStatuses';
  if (tour.invoiceStatus === 'paid') return attention.isDue ? 'paidNotRenewed' : null;
  if (tour.invoiceStatus === 'invoiced' && !isStatusOfRenewal(tour)) return 'unpaidInvoices';
  return null;
}

/** A status for the current term also advanced the latest unsettled renewal: it is one invoice. */
function isStatusOfRenewal(tour: Tour): boolean {
  return (
    tour.invoiceTerm === 'current' &&
    tour.unsettledRenewals.some((renewal) => renewal.invoiceStatus === 'invoiced')
  );
}

export function sumCharges(charges: Charge[]): Money[] {
  return sumByCurrency(charges.flatMap((charge) => charge.price ?? []));
}

/**
 * Keeps the order of each client's first charge. Charges without a client come last. A client's
 * read-only tours are a group of their own, because the server refuses a request that includes one.
 */
export function groupByClient(charges: Charge[]): ClientGroup[] {
  return [...groupBy(charges, ({ tour }) => `${tour.clientId}:${tour.isReadOnly}`)]
    .map(([key, groupCharges]) => {
      const { clientId, clientName, isReadOnly } = groupCharges[0].tour;
      const totals = sumCharges(groupCharges);
      return { key, clientId, clientName, isReadOnly, charges: groupCharges, totals };
    })
    .sort((a, b) => Number(a.clientId === null) - Number(b.clientId === null));
}

/** Returns the tours whose charge is for a term that is due and has not been renewed yet. */
export function getToursToRenew(charges: Charge[]): Tour[] {
  return charges
    .filter(({ renewal, attention }) => renewal === null && attention.isDue)
    .map((charge) => charge.tour);
}
