import { getRenewalPrice } from '@/features/tours/price';
import type { Tour } from '@/features/tours/types';
import type { CalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';
import { type Money, scaleMoney, sumByCurrency } from '@/lib/money';

import type { Client } from './queries';

const MONTHS_PER_YEAR = 12;

export type ClientSummary = {
  client: Client;
  /** Archived tours are not counted, here or in `nextExpiry`. */
  tourCount: number;
  /** The earliest term end date, which may be in the past. */
  nextExpiry: CalendarDate | null;
};

export function summarizeClient(client: Client, clientTours: Tour[]): ClientSummary {
  const activeTours = clientTours.filter((tour) => !tour.isArchived);
  const [nextExpiry = null] = activeTours.flatMap((tour) => tour.termEndDate ?? []).sort();
  return { client, tourCount: activeTours.length, nextExpiry };
}

/** The client whose tour expires next comes first. Clients without a date keep their order, last. */
export function summarizeClients(clients: Client[], tours: Tour[]): ClientSummary[] {
  const toursByClientId = groupBy(tours, (tour) => tour.clientId);
  return clients
    .map((client) => summarizeClient(client, toursByClientId.get(client.id) ?? []))
    .sort((a, b) => {
      if (a.nextExpiry && b.nextExpiry) return a.nextExpiry.localeCompare(b.nextExpiry);
      return Number(a.nextExpiry === null) - Number(b.nextExpiry === null);
    });
}

/** What the tours bring in over 12 months, per currency. A tour needs a price and a term length. */
export function getYearlyTotals(tours: Tour[]): Money[] {
  return sumByCurrency(
    tours.flatMap((tour) => {
      const price = getRenewalPrice(tour);
      if (tour.isArchived || !price || !tour.termMonths) return [];
      return scaleMoney(price, MONTHS_PER_YEAR, tour.termMonths);
    }),
  );
}
