import { setTimeout as sleep } from 'node:timers/promises';
import { alertRecipients } from '../src/db/schema/alerts.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { deliverAlerts } from '../src/modules/alerts/deliver-alerts.ts';
import { matchDueRecipients } from '../src/modules/alerts/recipient-leases.ts';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 10_000;

/** Resolves when nothing is due, also for recipients that the background worker has leased. */
export async function deliverAllAlerts(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    await deliverAlerts(dependencies, 'push');
    await deliverAlerts(dependencies, 'email');
    if ((await db.$count(alertRecipients, matchDueRecipients(db, clock.now()))) === 0) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Alert deliveries were still pending after ${TIMEOUT_MS} ms`);
}
