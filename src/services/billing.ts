import type { Schemas } from '@/api/types';

export type PlanId = Schemas['Plan'];

export type Product = {
  planId: PlanId;
  /** As the store words it, such as "$12 a month". */
  price: string;
};

/** What the store says was bought. It takes effect once the server has verified `receipt`. */
export type Entitlement = { plan: PlanId; expiresAt: string; receipt: string };

export type PurchaseFailure = 'cancelled' | 'failed' | 'unavailable';

export class PurchaseError extends Error {
  readonly name = 'PurchaseError';
  readonly reason: PurchaseFailure;

  constructor(reason: PurchaseFailure) {
    super(`Purchase did not complete: ${reason}`);
    this.reason = reason;
  }
}

export type Billing = {
  /** Empty when no store is connected. */
  products(): Promise<Product[]>;
  /** Rejects with PurchaseError when nothing was bought. */
  purchase(planId: PlanId): Promise<Entitlement>;
  /** Asks the store for a purchase made on any device. */
  restore(): Promise<Entitlement | null>;
  /** The purchase that this device knows of, without prompting the user. */
  currentEntitlement(): Promise<Entitlement | null>;
};

/** No store is connected: the server's operator sets plans. */
export function createBilling(): Billing {
  return {
    products: () => Promise.resolve([]),
    purchase: () => Promise.reject(new PurchaseError('unavailable')),
    restore: () => Promise.resolve(null),
    currentEntitlement: () => Promise.resolve(null),
  };
}
