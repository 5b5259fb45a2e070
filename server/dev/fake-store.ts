import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, type Clock } from '../src/lib/clock.ts';
import { createRandomToken } from '../src/lib/tokens.ts';
import type { ReceiptVerifier, VerifiedReceipt } from '../src/modules/billing/receipt-verifier.ts';
import type { Plan } from '../src/modules/plans/plans.ts';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

type ReceiptDates = Partial<Pick<VerifiedReceipt, 'purchasedAt' | 'expiresAt'>>;

/** Issues receipts at no charge, and verifies only those that this process issued. */
export function createFakeStore(clock: Clock) {
  const transactionByReceipt = new Map<string, VerifiedReceipt>();

  function issueReceipt(plan: Plan, dates: ReceiptDates = {}) {
    const now = clock.now();
    const { purchasedAt = now, expiresAt = addMilliseconds(now, SUBSCRIPTION_PERIOD_MS) } = dates;
    const receipt = createRandomToken();
    transactionByReceipt.set(receipt, {
      transactionId: randomUUID(),
      plan,
      purchasedAt,
      expiresAt,
    });
    return { receipt, plan, expiresAt };
  }

  const verifyReceipt: ReceiptVerifier = (receipt) =>
    Promise.resolve(transactionByReceipt.get(receipt) ?? null);

  return { issueReceipt, verifyReceipt };
}
