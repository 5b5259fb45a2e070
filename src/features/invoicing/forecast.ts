import type { Tour } from '@/features/tours/types';
import { addMonths, type CalendarDate, getDaysBetween, getMonthsBetween } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';
import { type Money, sumAmounts } from '@/lib/money';

const FORECAST_MONTH_COUNT = 12;

export type ForecastRenewal = {
  tour: Tour;
  /** 0 is the current month. */
  monthIndex: number;
  /** False for the second and later renewals of a tour. */
  isNextRenewal: boolean;
  /** The days left in the tour's current term. */
  daysLeft: number;
};

export type ForecastMonth = { date: CalendarDate; renewals: ForecastRenewal[]; total: Money };

export type Forecast = {
  total: Money;
  months: ForecastMonth[];
  renewalCount: number;
  unpricedTourCount: number;
};

/**
 * Returns one forecast per currency, the currency with the most renewals first. Each covers the
 * month of `today` and the 11 months after it.
 */
export function getForecasts(tours: Tour[], today: CalendarDate): Forecast[] {
  const renewals = tours.flatMap((tour) => getForecastRenewals(tour, today));
  return [...groupBy(renewals, ({ tour }) => tour.currency)]
    .map(([currency, currencyRenewals]) => createForecast(currencyRenewals, currency, today))
    .sort(
      (a, b) => b.renewalCount - a.renewalCount || a.total.currency.localeCompare(b.total.currency),
    );
}

function getForecastRenewals(tour: Tour, today: CalendarDate): ForecastRenewal[] {
  if (tour.isArchived || tour.termEndDate === null) return [];

  const endMonthIndex = getMonthsBetween(today, tour.termEndDate);
  if (endMonthIndex >= FORECAST_MONTH_COUNT) return [];

  // An expired tour is due now, once, however many terms it has missed.
  const nextMonthIndex = Math.max(endMonthIndex, 0);
  const daysLeft = getDaysBetween(today, tour.termEndDate);
  const renewals = [{ tour, daysLeft, monthIndex: nextMonthIndex, isNextRenewal: true }];
  if (tour.termMonths === null) return renewals;

  for (let monthIndex = nextMonthIndex + 1; monthIndex < FORECAST_MONTH_COUNT; monthIndex++) {
    if ((monthIndex - endMonthIndex) % tour.termMonths === 0) {
      renewals.push({ tour, daysLeft, monthIndex, isNextRenewal: false });
    }
  }
  return renewals;
}

function createForecast(
  renewals: ForecastRenewal[],
  currency: string,
  today: CalendarDate,
): Forecast {
  const renewalsByMonth = groupBy(renewals, (renewal) => renewal.monthIndex);
  const months = Array.from({ length: FORECAST_MONTH_COUNT }, (_, monthIndex) => {
    const monthRenewals = (renewalsByMonth.get(monthIndex) ?? []).sort(compareRenewals);
    return {
      date: addMonths(today, monthIndex),
      renewals: monthRenewals,
      total: sumRenewals(monthRenewals, currency),
    };
  });

  return {
    total: sumRenewals(renewals, currency),
    months,
    renewalCount: renewals.length,
    unpricedTourCount: renewals.filter(
      ({ tour, isNextRenewal }) => isNextRenewal && tour.renewalPrice === null,
    ).length,
  };
}

/** Next renewals come first, by end date, and later terms follow. */
function compareRenewals(a: ForecastRenewal, b: ForecastRenewal): number {
  return Number(b.isNextRenewal) - Number(a.isNextRenewal) || a.daysLeft - b.daysLeft;
}

function sumRenewals(renewals: ForecastRenewal[], currency: string): Money {
  return { amount: sumAmounts(renewals.flatMap(({ tour }) => tour.renewalPrice ?? [])), currency };
}
