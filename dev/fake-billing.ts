import {
  PurchaseError,
  type Billing,
  type Entitlement,
  type Product,
  type PurchaseFailure,
} from '@/services/billing';

import type { DevApi } from './dev-api';

export const FAKE_PRODUCTS: Product[] = [
  { planId: 'pro', price: '$12 a month' },
  { planId: 'studio', price: '$29 a month' },
];

// Bought long ago, so restoring it never lowers a Studio plan.
const RESTORED_PURCHASE = { plan: 'pro', purchasedAt: '2020-01-01T00:00:00Z' };

type StoreSettings = { purchaseOutcome: 'granted' | PurchaseFailure };

/** Grants purchases at once, unless `PUT /dev/store` has chosen another outcome. */
export function createFakeBilling({ http }: DevApi): Billing {
  let entitlement: Entitlement | null = null;

  async function fetchPurchaseOutcome() {
    return (await http.get<StoreSettings>('/store')).data.purchaseOutcome;
  }

  async function issueReceipt(purchase: { plan: string; purchasedAt?: string }) {
    entitlement = (await http.post<Entitlement>('/receipts', purchase)).data;
    return entitlement;
  }

  return {
    async products() {
      return (await fetchPurchaseOutcome()) === 'unavailable' ? [] : FAKE_PRODUCTS;
    },
    async purchase(planId) {
      const outcome = await fetchPurchaseOutcome();
      if (outcome !== 'granted') throw new PurchaseError(outcome);
      return issueReceipt({ plan: planId });
    },
    async restore() {
      return (await fetchPurchaseOutcome()) === 'unavailable'
        ? null
        : issueReceipt(RESTORED_PURCHASE);
    },
    currentEntitlement: () => Promise.resolve(entitlement),
  };
}
