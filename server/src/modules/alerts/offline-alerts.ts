import type { Database } from '../../db/client.ts';
import { alerts, type AlertRow } from '../../db/schema/alerts.ts';
import { queueDeliveries } from './queue-deliveries.ts';

interface Outage extends Pick<AlertRow, 'studioId' | 'tourId' | 'httpStatus' | 'error'> {
  offlineSince: Date;
}

// PostgreSQL allows 65,535 parameters in one statement.
const INSERT_BATCH_SIZE = 5000;

/** Call it in the transaction that marks the tours offline. A known outage is ignored. */
export async function createOfflineAlerts(tx: Database, outages: Outage[]): Promise<void> {
  for (let startIndex = 0; startIndex < outages.length; startIndex += INSERT_BATCH_SIZE) {
    const rows = outages
      .slice(startIndex, startIndex + INSERT_BATCH_SIZE)
      .map((outage) => ({ ...outage, kind: 'offline' as const, createdAt: outage.offlineSince }));
    const newAlerts = await tx
      .insert(alerts)
      .values(rows)
      .onConflictDoNothing()
      .returning({ id: alerts.id });
    await queueDeliveries(
      tx,
      newAlerts.map((alert) => alert.id),
    );
  }
}
