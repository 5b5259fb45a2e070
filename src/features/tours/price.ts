import type { Money } from '@/lib/money';

import type { Tour, UnsettledRenewal } from './types';

/** Returns the price of the tour's coming renewal. */
export function getRenewalPrice({ renewalPrice, currency }: Tour): Money | null {
  return renewalPrice === null ? null : { amount: renewalPrice, currency };
}

/** Returns the price that was recorded with a past renewal. */
export function getRecordedPrice({ price, currency }: UnsettledRenewal): Money | null {
  return price === null ? null : { amount: price, currency };
}
