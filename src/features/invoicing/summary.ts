import type { RankedTour } from '@/features/tours/attention';
import type { CalendarDate } from '@/lib/dates';
import { formatTotals, type Money } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import { type Charges, collectCharges, sumCharges } from './charges';
import { getForecasts } from './forecast';

type Summary = {
  /** Empty when tours are flagged and none of them has a price. */
  toInvoiceTotals: Money[];
  forecastTotals: Money[];
  /** Describes the open charges that "To invoice now" does not include. */
  followUp: string | null;
};

export function getSummary(rankedTours: RankedTour[], today: CalendarDate): Summary {
  const tours = rankedTours.map(({ tour }) => tour);
  const charges = collectCharges(rankedTours);
  const forecasts = getForecasts(tours, today);
  const currency = forecasts[0]?.total.currency ?? tours[0]?.currency;
  const zeroTotals = currency ? [{ amount: '0', currency }] : [];

  return {
    toInvoiceTotals: charges.toInvoice.length > 0 ? sumCharges(charges.toInvoice) : zeroTotals,
    forecastTotals:
      forecasts.length > 0
        ? forecasts.map(({ total }) => total).filter((total) => Number(total.amount) > 0)
        : zeroTotals,
    followUp: describeFollowUp(charges),
  };
}

function describeFollowUp({ unbilledRenewals, staleStatuses, unpaidInvoices }: Charges) {
  const checkCount = unbilledRenewals.length + staleStatuses.length;
  const unpaidTotal =
    formatTotals(sumCharges(unpaidInvoices)) || formatCount(unpaidInvoices.length, 'invoice');
  const parts = [
    unpaidInvoices.length > 0 && `${unpaidTotal} awaiting payment`,
    checkCount > 0 && `${checkCount} worth a check`,
  ];
  return parts.filter(Boolean).join(' • ') || null;
}
