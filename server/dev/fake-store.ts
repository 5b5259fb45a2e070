import type { Clock } from '../src/lib/clock.ts';
import { rejectReceipt } from '../src/modules/billing/receipt-verifier.ts';

export function createFakeStore(_clock: Clock) {
  return { verifyReceipt: rejectReceipt };
}
