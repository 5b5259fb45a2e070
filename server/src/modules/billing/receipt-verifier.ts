import type { Plan } from '../plans/plans.ts';

export interface VerifiedReceipt {
  transactionId: string;
  plan: Plan;
  /** A restored receipt keeps the time of the original purchase. */
  purchasedAt: Date;
  expiresAt: Date;
}

/** Resolves to null for a receipt that the store did not issue. */
export type ReceiptVerifier = (receipt: string) => Promise<VerifiedReceipt | null>;

/** No store is connected, so no receipt is valid. */
export const rejectReceipt: ReceiptVerifier = () => Promise.resolve(null);
