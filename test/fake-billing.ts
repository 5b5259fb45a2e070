import {
  PurchaseError,
  type Billing,
  type Entitlement,
  type PlanId,
  type PurchaseFailure,
} from '@/services/billing';

import { FAKE_PRODUCTS } from '../dev/fake-billing';

type FakeBillingOptions = {
  purchaseFailure?: PurchaseFailure;
  restoredEntitlement?: Entitlement;
  currentEntitlement?: Entitlement;
};

/** The fake server reads the plan from the receipt, which is the plan's id. */
export function buildEntitlement(plan: PlanId): Entitlement {
  return { plan, receipt: plan, expiresAt: '2027-11-03T12:00:00.000Z' };
}

export function createFakeBilling(options: FakeBillingOptions = {}): Billing {
  return {
    products: async () => FAKE_PRODUCTS,
    async purchase(planId) {
      if (options.purchaseFailure) throw new PurchaseError(options.purchaseFailure);
      return buildEntitlement(planId);
    },
    restore: async () => options.restoredEntitlement ?? null,
    currentEntitlement: async () => options.currentEntitlement ?? null,
  };
}
