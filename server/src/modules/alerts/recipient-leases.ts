import { and, eq, exists, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf, updateRows } from '../../db/queries.ts';
import {
  alertRecipients,
  alerts,
  pendingDeliveries,
  type AlertChannel,
} from '../../db/schema/alerts.ts';
import { studios } from '../../db/schema/studios.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.ts';

/** After this long, another worker takes over the recipients of one that died. */
export const DELIVERY_LEASE_MS = 5 * MINUTE_MS;
/** A batch is sent concurrently, and each e-mail takes an SMTP connection. */
const BATCH_SIZES: Record<AlertChannel, number> = { push: 50, email: 10 };

export type Recipient = Awaited<ReturnType<typeof leaseRecipients>>[number];

export interface DeliveryResult {
  recipientId: string;
  /** The alerts that were sent, or dropped because they are no longer true. */
  finishedAlertIds: string[];
  offlineHoldUntil: Date | null;
}

/** Matches the recipients that have a pending alert which is not on hold. */
export function matchDueRecipients(db: Database, now: Date) {
  const { offlineHoldUntil } = alertRecipients;
  return exists(
    db
      .select({ id: alerts.id })
      .from(pendingDeliveries)
      .innerJoin(alerts, eq(alerts.id, pendingDeliveries.alertId))
      .where(
        and(
          eq(pendingDeliveries.recipientId, alertRecipients.id),
          or(eq(alerts.kind, 'expiry'), isNull(offlineHoldUntil), lte(offlineHoldUntil, now)),
        ),
      ),
  );
}

/** Leases the next due recipients whose id follows afterId, and returns them in id order. */
export async function leaseRecipients(
  { db, clock }: Dependencies,
  channel: AlertChannel,
  afterId?: string,
) {
  const now = clock.now();
  const dueRecipients = db
    .select({ id: alertRecipients.id })
    .from(alertRecipients)
    .where(
      and(
        eq(alertRecipients.channel, channel),
        afterId ? gt(alertRecipients.id, afterId) : undefined,
        or(isNull(alertRecipients.leaseExpiresAt), lte(alertRecipients.leaseExpiresAt, now)),
        matchDueRecipients(db, now),
      ),
    )
    .orderBy(alertRecipients.id)
    .limit(BATCH_SIZES[channel])
    .for('no key update', { skipLocked: true });
  const leases = await db
    .update(alertRecipients)
    .set({ leaseExpiresAt: addMilliseconds(now, DELIVERY_LEASE_MS) })
    .where(sql`${alertRecipients.id} = any(array(${dueRecipients}))`)
    .returning({ id: alertRecipients.id });

  const pendingAlertIds = db
    .select({ id: pendingDeliveries.alertId })
    .from(pendingDeliveries)
    .where(eq(pendingDeliveries.recipientId, alertRecipients.id));
  return db
    .select({
      id: alertRecipients.id,
      channel: alertRecipients.channel,
      pushToken: alertRecipients.pushToken,
      isEnabled: alertRecipients.isEnabled,
      offlineHoldUntil: alertRecipients.offlineHoldUntil,
      email: users.email,
      studioId: studios.id,
      studioName: studios.name,
      pendingAlertIds: sql<string[]>`array(${pendingAlertIds})`,
    })
    .from(alertRecipients)
    .innerJoin(users, eq(users.id, alertRecipients.userId))
    .innerJoin(studios, eq(studios.id, users.studioId))
    .where(
      isAnyOf(
        alertRecipients.id,
        leases.map((lease) => lease.id),
      ),
    )
    .orderBy(alertRecipients.id);
}

/** Deletes the finished deliveries, stores the holds and ends the leases. */
export async function releaseRecipients(db: Database, results: DeliveryResult[]): Promise<void> {
  const finishedDeliveries = results.flatMap(({ recipientId, finishedAlertIds }) =>
    finishedAlertIds.map((alertId) => ({ recipient_id: recipientId, alert_id: alertId })),
  );
  await db.execute(sql`
    delete from ${pendingDeliveries}
    where (recipient_id, alert_id) in (
      select recipient_id, alert_id
      from json_populate_recordset(null::${pendingDeliveries}, ${JSON.stringify(finishedDeliveries)})
    )`);
  await updateRows(
    db,
    alertRecipients,
    results.map(({ recipientId, offlineHoldUntil }) => ({
      id: recipientId,
      offlineHoldUntil,
      leaseExpiresAt: null,
    })),
  );
}
