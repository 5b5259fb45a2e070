import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf } from '../../db/queries.ts';
import { alerts, pendingDeliveries } from '../../db/schema/alerts.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours } from '../../db/schema/tours.ts';
import { countDaysBetween } from '../../lib/calendar-date.ts';

export type PendingAlert = Awaited<ReturnType<typeof loadPendingAlerts>>[number];

/** The alert's term or outage is still the tour's, and no later reminder has replaced it. */
const isCurrentAlert = sql<boolean>`not ${tours.isArchived} and case ${alerts.kind}
  when 'offline' then ${alerts.offlineSince} is not distinct from ${tours.offlineSince}
  else ${alerts.termEndDate} is not distinct from ${tours.termEndDate} and not exists (
    select from ${alerts} as later
    where later.tour_id = ${alerts.tourId}
      and later.term_end_date = ${alerts.termEndDate}
      and later.days_left < ${alerts.daysLeft}
  ) end`;

/** Outages come first, then the nearest term end. daysLeft counts from `today`. */
export async function loadPendingAlerts(db: Database, recipientId: string, today: string) {
  const rows = await db
    .select({
      id: alerts.id,
      kind: alerts.kind,
      studioId: alerts.studioId,
      tourId: alerts.tourId,
      termEndDate: alerts.termEndDate,
      httpStatus: alerts.httpStatus,
      error: alerts.error,
      createdAt: alerts.createdAt,
      tourTitle: tours.title,
      tourUrl: tours.url,
      hostName: tours.hostName,
      clientName: clients.name,
      isCurrent: isCurrentAlert,
    })
    .from(pendingDeliveries)
    .innerJoin(alerts, eq(alerts.id, pendingDeliveries.alertId))
    .innerJoin(tours, eq(tours.id, alerts.tourId))
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .where(eq(pendingDeliveries.recipientId, recipientId))
    .orderBy(sql`${alerts.termEndDate} nulls first`, tours.title);

  return rows.map((row) => {
    const daysLeft = row.termEndDate === null ? null : countDaysBetween(today, row.termEndDate);
    const hasExpired = daysLeft !== null && daysLeft < 0;
    return { ...row, daysLeft, isCurrent: row.isCurrent && !hasExpired };
  });
}

export async function deletePendingAlerts(
  db: Database,
  recipientId: string,
  pendingAlerts: PendingAlert[],
): Promise<void> {
  if (pendingAlerts.length === 0) return;
  const alertIds = pendingAlerts.map((alert) => alert.id);
  await db
    .delete(pendingDeliveries)
    .where(
      and(
        eq(pendingDeliveries.recipientId, recipientId),
        isAnyOf(pendingDeliveries.alertId, alertIds),
      ),
    );
}
